import {weakMapMemoize} from '@reduxjs/toolkit';
import {chunk} from 'es-toolkit';
import type {DoseEvent} from '../../shared/api/types';
import {listDateEvents} from '../entities/doseEventTable';
import type {MemberData} from '../entities/memberData';

const DATES_PER_BATCH = 32;

type AnswersByMedicineId = Record<string, DoseEvent[]>;

export const getAnswerTime = (answer: DoseEvent): number =>
  answer.takenAt ?? answer.actedAt;

export const isTakenAnswer = (answer: DoseEvent): boolean =>
  answer.status === 'taken';

const compareByPrecedence = (first: DoseEvent, second: DoseEvent): number =>
  Number(isTakenAnswer(second)) - Number(isTakenAnswer(first)) ||
  getAnswerTime(first) - getAnswerTime(second) ||
  (first.id < second.id ? -1 : 1);

/** Keeps one event per dose: its earliest Taken, otherwise its earliest Skip. */
export const groupEffectiveAnswers = weakMapMemoize(
  (...eventLists: DoseEvent[][]): AnswersByMedicineId => {
    const answerByDoseId = new Map<string, DoseEvent>();
    for (const event of eventLists.flat()) {
      const answer = answerByDoseId.get(event.doseId);
      if (!answer || compareByPrecedence(event, answer) < 0) {
        answerByDoseId.set(event.doseId, event);
      }
    }
    const answersByMedicineId: AnswersByMedicineId = {};
    for (const answer of answerByDoseId.values()) {
      (answersByMedicineId[answer.medicineId] ??= []).push(answer);
    }
    return answersByMedicineId;
  },
);

/**
 * Returns every effective answer in batches of consecutive dates, oldest first. An answer replaces
 * only its own date's array, so the other batches keep their identity and their memoized results.
 */
export const listAnswerBatches = weakMapMemoize(
  (table: MemberData['doseEventsByDate']): AnswersByMedicineId[] =>
    chunk(listDateEvents(table), DATES_PER_BATCH).map(eventLists =>
      groupEffectiveAnswers(...eventLists),
    ),
);
