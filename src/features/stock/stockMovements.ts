import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy, sortBy} from 'es-toolkit';
import type {DoseEvent, StockEntry} from '../../shared/api/types';
import {listEffectiveAnswers} from '../doses/listEffectiveAnswers';
import type {MemberData} from '../entities/memberData';
import {convertToThousandths} from '../medicines/quantity';

/** A stored stock entry, or the deduction derived from a taken dose. */
export type StockMovement = {
  id: string;
  medicineId: string;
  reason: StockEntry['reason'] | 'dose';
  thousandths: number;
  at: number;
  /** True for the count that comes with a change planned for a later date. */
  isPlanned: boolean;
};

const convertEntry = (entry: StockEntry): StockMovement => ({
  id: entry.id,
  medicineId: entry.medicineId,
  reason: entry.reason,
  thousandths: convertToThousandths(entry.quantity),
  at: entry.at,
  isPlanned: entry.at > entry.createdAt,
});

// An answer replaces only its own date's array, so every other date is a cache hit.
const listDateDeductions = weakMapMemoize(
  (dateEvents: DoseEvent[]): StockMovement[] =>
    listEffectiveAnswers(dateEvents)
      .filter(answer => answer.status === 'taken')
      .map(answer => ({
        id: answer.doseId,
        medicineId: answer.medicineId,
        reason: 'dose',
        thousandths: convertToThousandths(answer.doseQty),
        at: answer.takenAt ?? answer.actedAt,
        isPlanned: false,
      })),
);

const groupMovementsByMedicine = weakMapMemoize(
  (
    stockEntries: MemberData['stockEntries'],
    doseEventsByDate: MemberData['doseEventsByDate'],
  ): Record<string, StockMovement[]> => {
    // The sort is stable, so an entry precedes a dose taken at the same instant.
    const movements = sortBy(Object.values(stockEntries), ['createdAt', 'id'])
      .map(convertEntry)
      .concat(
        ...Object.values(doseEventsByDate).map(dateEvents =>
          listDateDeductions(dateEvents),
        ),
      );
    const groups = groupBy(movements, movement => movement.medicineId);
    for (const group of Object.values(groups)) {
      group.sort((first, second) => first.at - second.at);
    }
    return groups;
  },
);

/** Returns the medicine's movements in time order, without planned ones that are later than `now`. */
export const listStockMovements = (
  data: MemberData,
  medicineId: string,
  now: number,
): StockMovement[] => {
  const movements =
    groupMovementsByMedicine(data.stockEntries, data.doseEventsByDate)[
      medicineId
    ] ?? [];
  return movements.filter(
    movement => !movement.isPlanned || movement.at <= now,
  );
};
