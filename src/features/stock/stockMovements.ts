import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy, sortBy} from 'es-toolkit';
import type {DoseEvent, StockEntry} from '../../shared/api/types';
import {
  getAnswerTime,
  isTakenAnswer,
  listAnswerBatches,
} from '../doses/effectiveAnswers';
import type {MemberData} from '../entities/memberData';
import {convertToThousandths} from '../medicines/quantity';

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

const createEmptyDeduction = (startedAt: number): StockMovement => ({
  id: `doses/${startedAt}`,
  reason: 'dose',
  thousandths: 0,
  doseCount: 0,
  startedAt,
  at: startedAt,
});

const compareByTime = (first: DoseEvent, second: DoseEvent): number =>
  getAnswerTime(first) - getAnswerTime(second);

const groupEntriesByMedicine = weakMapMemoize(
  (table: MemberData['stockEntries']) =>
    groupBy(
      sortBy(Object.values(table), ['at', 'createdAt', 'id']),
      entry => entry.medicineId,
    ),
);

/** Sums the taken doses between each two entries. */
const listDeductions = weakMapMemoize(
  (answers: DoseEvent[], sortedEntries: StockEntry[]): StockMovement[] => {
    const deductions: StockMovement[] = [];
    let nextEntryAt = -Infinity;
    for (const answer of answers.filter(isTakenAnswer).sort(compareByTime)) {
      const at = getAnswerTime(answer);
      let deduction = deductions.at(-1);
      if (!deduction || at >= nextEntryAt) {
        deduction = createEmptyDeduction(at);
        deductions.push(deduction);
        nextEntryAt =
          sortedEntries.find(entry => entry.at > at)?.at ?? Infinity;
      }
      deduction.thousandths += convertToThousandths(answer.doseQty);
      deduction.doseCount += 1;
      deduction.at = at;
    }
    return deductions;
  },
);

/** Returns the medicine's movements in time order. */
export const listStockMovements = (
  data: MemberData,
  medicineId: string,
  now: number,
): StockMovement[] => {
  const entries = groupEntriesByMedicine(data.stockEntries)[medicineId] ?? [];
  const deductions = listAnswerBatches(data.doseEventsByDate).flatMap(batch => {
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
