import {sortBy} from 'es-toolkit';
import type {MedicineState} from '../doses/medicineState';
import type {MedicineOverview} from '../stock/medicineOverviews';
import type {StockSummary} from '../stock/stockSummary';

const UPCOMING_DAY_COUNT = 180;

export type StockedMedicine = MedicineState & {stock: StockSummary};

/** Returns Infinity for a stock without a run-out date. */
export const getDaysLeft = ({stock: {forecast}}: StockedMedicine): number =>
  'daysLeft' in forecast ? forecast.daysLeft : Infinity;

/** Both lists start with the medicine that runs out first, and share no medicine. */
export const listRefills = (
  overviews: readonly MedicineOverview[],
): {low: StockedMedicine[]; upcoming: StockedMedicine[]} => {
  const medicines = sortBy(
    overviews.flatMap(({stock, ...state}) =>
      stock ? [{...state, stock}] : [],
    ),
    [getDaysLeft],
  );
  return {
    low: medicines.filter(({stock}) => stock.isLow),
    upcoming: medicines.filter(
      medicine =>
        !medicine.stock.isLow && getDaysLeft(medicine) <= UPCOMING_DAY_COUNT,
    ),
  };
};
