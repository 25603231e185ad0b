import {listMedicineStates, type MedicineState} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import {getStockSummary, type StockSummary} from './stockSummary';

export type MedicineOverview = MedicineState & {stock: StockSummary | null};

/** Sorted by name. */
export const listMedicineOverviews = (
  data: MemberData,
  now: number,
): MedicineOverview[] =>
  listMedicineStates(data, now).map(state => ({
    ...state,
    stock: getStockSummary(data, state, now),
  }));
