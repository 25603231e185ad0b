import {weakMapMemoize} from '@reduxjs/toolkit';
import {truncateToMinute} from '../../shared/time';
import {listMedicineStates, type MedicineState} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import {getStockSummary, type StockSummary} from './stockSummary';

export type MedicineOverview = MedicineState & {stock: StockSummary | null};

const listOverviewsAtMinute = weakMapMemoize(
  (data: MemberData, startOfMinute: number): MedicineOverview[] =>
    listMedicineStates(data, startOfMinute).map(state => ({
      ...state,
      stock: getStockSummary(data, state, startOfMinute),
    })),
);

/** Sorted by name. Screens and notifications share one result per minute. */
export const listMedicineOverviews = (
  data: MemberData,
  now: number,
): readonly MedicineOverview[] =>
  listOverviewsAtMinute(data, truncateToMinute(now));
