import {weakMapMemoize} from '@reduxjs/toolkit';
import {chunk, groupBy, sortBy, sumBy} from 'es-toolkit';
import type {DoseEvent, StockEntry} from '../../shared/api/types';
import {listEffectiveAnswers} from '../doses/listEffectiveAnswers';
import type {MemberData} from '../entities/memberData';
import {convertToThousandths} from '../medicines/quantity';

// Deductions are summed and memoized per batch of dates. An answer replaces only its own date's
// array, so one batch is recomputed however many years of answers there are.
const DATES_PER_BATCH = 64;

/** A stored stock entry, or the deduction for taken doses that no entry separates. */
export type StockMovement = {
  id: string;
  reason: StockEntry['reason'] | 'dose';
  thousandths: number;
  doseCount: number;
  startedAt: number;
  at: number;
};

const convertEntry = (entry: StockEntry): StockMovement => ({
  id: entry.id,
  reason: entry.reason,
  thousandths: convertToThousandths(entry.quantity),
  doseCount: 0,
  startedAt: entry.at,
  at: entry.at,
});

/** The count that comes with a change planned for a later date applies from that date. */
const isPendingEntry = ({at, createdAt}: StockEntry, now: number): boolean =>
  at > createdAt && at > now;

const getTakenAt = (answer: DoseEvent): number =>
  answer.takenAt ?? answer.actedAt;

const createDeduction = (answers: DoseEvent[]): StockMovement => {
  const instants = answers.map(getTakenAt);
  const startedAt = Math.min(...instants);
  return {
    id: `doses/${startedAt}`,
    reason: 'dose',
    thousandths: sumBy(answers, ({doseQty}) => convertToThousandths(doseQty)),
    doseCount: answers.length,
    startedAt,
    at: Math.max(...instants),
  };
};

const groupEntriesByMedicine = weakMapMemoize(
  (table: MemberData['stockEntries']) =>
    groupBy(
      sortBy(Object.values(table), ['at', 'createdAt', 'id']),
      entry => entry.medicineId,
    ),
);

const groupTakenAnswersByMedicine = weakMapMemoize((...batch: DoseEvent[][]) =>
  groupBy(
    batch
      .flatMap(dateEvents => listEffectiveAnswers(dateEvents))
      .filter(answer => answer.status === 'taken'),
    answer => answer.medicineId,
  ),
);

const listBatches = weakMapMemoize((table: MemberData['doseEventsByDate']) =>
  chunk(Object.values(table), DATES_PER_BATCH).map(batch =>
    groupTakenAnswersByMedicine(...batch),
  ),
);

const listDeductions = weakMapMemoize(
  (answers: DoseEvent[], sortedEntries: StockEntry[]): StockMovement[] => {
    const startedAt = Math.min(...answers.map(getTakenAt));
    const laterEntries = sortedEntries.filter(entry => entry.at > startedAt);
    const answersByNextEntry = groupBy(answers, answer =>
      laterEntries.findIndex(entry => entry.at > getTakenAt(answer)),
    );
    return Object.values(answersByNextEntry).map(createDeduction);
  },
);

/** Returns the medicine's movements in time order. */
export const listStockMovements = (
  data: MemberData,
  medicineId: string,
  now: number,
): StockMovement[] => {
  const entries = groupEntriesByMedicine(data.stockEntries)[medicineId] ?? [];
  const deductions = listBatches(data.doseEventsByDate).flatMap(batch => {
    const answers = batch[medicineId];
    return answers ? listDeductions(answers, entries) : [];
  });
  // The sort is stable, so an entry precedes a dose taken at the same instant.
  return entries
    .filter(entry => !isPendingEntry(entry, now))
    .map(convertEntry)
    .concat(deductions)
    .sort((first, second) => first.at - second.at);
};
