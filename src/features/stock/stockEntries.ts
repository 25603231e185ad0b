import {v4 as createUuid} from 'uuid';
import type {Mutation, Schemas, StockEntry} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {
  convertToInstant,
  convertToLocalTime,
  type LocalDate,
} from '../../shared/time';
import {commitMutations} from '../entities/commitMutations';
import type {MemberData} from '../entities/memberData';
import {upsertRows} from '../entities/upsertRows';
import {calculateStock} from './calculateStock';
import {listStockMovements} from './stockMovements';

export type Refill = {medicineId: string; quantity: number; date: LocalDate};

export type RefillPreview = {
  currentQuantity: number;
  total: number;
  /** The date of a later count, which already includes the refill. */
  laterCountDate: LocalDate | null;
};

type StockCount = {
  medicineId: string;
  /** Null keeps the current quantity. */
  quantity: number | null;
  refillThreshold: number;
};

/** The entry follows every known movement, including one from a phone whose clock is ahead. */
const createCurrentEntry = (
  data: MemberData,
  fields: Pick<StockEntry, 'medicineId' | 'reason' | 'quantity'>,
  now: number,
): StockEntry => {
  const latest = listStockMovements(data, fields.medicineId, now).at(-1);
  const at = Math.max(now, (latest?.at ?? 0) + 1);
  return {...fields, id: createUuid(), at, createdAt: at};
};

const createRefillEntry = (
  data: MemberData,
  {medicineId, quantity, date}: Refill,
  now: number,
): StockEntry => {
  const {timeZone} = data.member;
  const entry = createCurrentEntry(
    data,
    {medicineId, reason: 'refill', quantity},
    now,
  );
  return date < convertToLocalTime(now, timeZone).localDate
    ? {...entry, at: convertToInstant(date, '00:00', timeZone)}
    : entry;
};

const createEntryMutation = (row: StockEntry): Mutation => ({
  operation: 'create',
  entityType: 'stockEntries',
  row,
});

const createMedicineUpdate = (
  id: string,
  fields: Schemas['MedicineFields'],
): Mutation => ({operation: 'update', entityType: 'medicines', id, fields});

export const previewRefill = (
  data: MemberData,
  refill: Refill,
  now: number,
): RefillPreview => {
  const entry = createRefillEntry(data, refill, now);
  const refilledData = upsertRows(data, {stockEntries: [entry]});
  const laterCount = listStockMovements(data, refill.medicineId, now)
    .filter(({reason, at}) => reason === 'correction' && at > entry.at)
    .at(-1);
  return {
    currentQuantity: calculateStock(data, refill.medicineId, now),
    total: calculateStock(refilledData, refill.medicineId, now),
    laterCountDate: laterCount
      ? convertToLocalTime(laterCount.at, data.member.timeZone).localDate
      : null,
  };
};

export const addRefill = (memberId: string, refill: Refill): AppThunk =>
  commitMutations(memberId, ({data, now}) => [
    createEntryMutation(createRefillEntry(data, refill, now)),
  ]);

/** Also starts tracking the stock. */
export const saveStockCount = (
  memberId: string,
  {medicineId, quantity, refillThreshold}: StockCount,
): AppThunk =>
  commitMutations(memberId, ({data, now}) => {
    const update = createMedicineUpdate(medicineId, {
      isStockTracked: true,
      refillThreshold,
    });
    if (quantity === null) {
      return [update];
    }
    const fields = {medicineId, reason: 'correction', quantity} as const;
    return [createEntryMutation(createCurrentEntry(data, fields, now)), update];
  });

export const stopTrackingStock = (
  memberId: string,
  medicineId: string,
): AppThunk =>
  commitMutations(memberId, () => [
    createMedicineUpdate(medicineId, {isStockTracked: false}),
  ]);
