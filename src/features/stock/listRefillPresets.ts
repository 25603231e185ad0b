import {compact, maxBy, uniq} from 'es-toolkit';
import type {DoseUnit} from '../../shared/api/types';
import type {MemberData} from '../entities/memberData';

const MAX_PRESET_COUNT = 3;
const COMMON_PACK_SIZES = [28, 30, 90];

/** Returns the latest refill's quantity, then common pack sizes for tablets and capsules. */
export const listRefillPresets = (
  data: MemberData,
  medicineId: string,
  doseUnit: DoseUnit,
): number[] => {
  const refills = Object.values(data.stockEntries).filter(
    entry => entry.medicineId === medicineId && entry.reason === 'refill',
  );
  const latestQuantity = maxBy(refills, entry => entry.createdAt)?.quantity;
  const packSizes =
    doseUnit === 'tablet' || doseUnit === 'capsule' ? COMMON_PACK_SIZES : [];
  return uniq(compact([latestQuantity, ...packSizes])).slice(
    0,
    MAX_PRESET_COUNT,
  );
};
