import type {DoseUnit} from '../../shared/api/types';
import {isPastMedicine, type MedicineState} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import {convertFromThousandths} from '../medicines/quantity';
import {applyMovement} from './calculateStock';
import {forecastStock, type StockForecast} from './stockForecast';
import {listStockMovements} from './stockMovements';

export type StockSummary = {
  quantity: number;
  doseUnit: DoseUnit;
  /** At or below the threshold, unless the medicine is past or the stock covers its course. */
  isLow: boolean;
  forecast: StockForecast;
  /** The latest refill or count. */
  latestEntryId: string | null;
  quantityAfterLatestEntry: number;
};

/** Returns null for a medicine whose stock is not tracked. */
export const getStockSummary = (
  data: MemberData,
  state: MedicineState,
  now: number,
): StockSummary | null => {
  const {medicine, version} = state;
  if (!medicine.isStockTracked) {
    return null;
  }
  let balance = 0;
  let balanceAfterLatestEntry = 0;
  let latestEntryId: string | null = null;
  for (const movement of listStockMovements(data, medicine.id, now)) {
    balance = applyMovement(balance, movement);
    if (movement.reason !== 'dose') {
      balanceAfterLatestEntry = balance;
      latestEntryId = movement.id;
    }
  }
  const quantity = convertFromThousandths(balance);
  const forecast = forecastStock(data, state, quantity, now);
  return {
    quantity,
    doseUnit: version.doseUnit,
    isLow:
      quantity <= medicine.refillThreshold &&
      forecast.kind !== 'wholeCourse' &&
      !isPastMedicine(state),
    forecast,
    latestEntryId,
    quantityAfterLatestEntry: convertFromThousandths(balanceAfterLatestEntry),
  };
};
