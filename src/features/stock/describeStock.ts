import {compact} from 'es-toolkit';
import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter} from '../../shared/time';
import {formatDose} from '../medicines/formatDose';
import type {StockSummary} from './stockSummary';

const t = i18n.getFixedT(null, 'stock');

/** "46 left" or "120 mL left". A count of tablets or capsules needs no unit. */
export const describeQuantityLeft = ({
  quantity,
  doseUnit,
}: Pick<StockSummary, 'quantity' | 'doseUnit'>): string =>
  t('quantityLeft', {
    quantity:
      doseUnit === 'tablet' || doseUnit === 'capsule'
        ? String(quantity)
        : formatDose(quantity, doseUnit),
  });

/** "enough for 23 days", "runs out on 12 Feb" or "enough for the whole course". */
export const describeForecast = (
  {forecast, quantity}: StockSummary,
  {formatDate}: DateTimeFormatter,
): string | null => {
  switch (forecast.kind) {
    case 'daysLeft':
      return quantity === 0
        ? null
        : t('forecast.daysLeft', {count: forecast.daysLeft});
    case 'runOutDate':
      return forecast.daysLeft === 0
        ? t('forecast.runsOutToday')
        : t('forecast.runOutDate', {
            date: formatDate(forecast.runOutDate, 'short'),
          });
    case 'wholeCourse':
      return t('forecast.wholeCourse');
    case 'unknown':
      return null;
  }
};

/** "46 left, enough for 23 days". */
export const describeStock = (
  stock: StockSummary,
  formatter: DateTimeFormatter,
): string =>
  compact([
    describeQuantityLeft(stock),
    describeForecast(stock, formatter),
  ]).join(', ');
