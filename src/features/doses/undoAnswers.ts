import {compact} from 'es-toolkit';
import type {DoseEvent} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {DAY_MS} from '../../shared/time';
import {commitMutations} from '../entities/commitMutations';
import type {Dose} from './dose';

const UNDO_PERIOD_MS = DAY_MS;

const canUndoAnswer = (answer: DoseEvent, now: number): boolean =>
  now < answer.actedAt + UNDO_PERIOD_MS;

/** Returns the answers that the latest tap gave to `doses`, unless its 24 hours are over. */
export const listUndoableAnswers = (
  doses: Dose[],
  now: number,
): DoseEvent[] => {
  const answers = compact(doses.map(dose => dose.answer));
  const latestActedAt = Math.max(...answers.map(answer => answer.actedAt));
  return answers.filter(
    answer => answer.actedAt === latestActedAt && canUndoAnswer(answer, now),
  );
};

/** Deletes every stored answer to the same doses, since two phones can answer one dose. */
export const undoAnswers = (memberId: string, answers: DoseEvent[]): AppThunk =>
  commitMutations(memberId, ({data, now}) =>
    answers
      .filter(answer => canUndoAnswer(answer, now))
      .flatMap(({localDate, doseId}) =>
        (data.doseEventsByDate[localDate] ?? []).filter(
          event => event.doseId === doseId,
        ),
      )
      .map(({id}) => ({operation: 'delete', entityType: 'doseEvents', id})),
  );
