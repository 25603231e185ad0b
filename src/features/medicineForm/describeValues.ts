import {compact, uniq, upperFirst} from 'es-toolkit';
import {i18n} from '../../shared/i18n';
import type {DateTimeFormatter} from '../../shared/time';
import {formatTimes} from '../medicines/describeSchedule';
import {formatDose, formatMedicineName} from '../medicines/formatDose';
import {parseQuantity} from '../medicines/quantity';
import {calculateStock} from '../stock/calculateStock';
import type {Dosage} from '../medicineChanges/dosage';
import type {DosageValues, MedicineFormValues} from './formValues';
import {normalizeText, requireValue} from './readValues';
import type {Review} from './review';
import {isStockTracked} from './stockValues';

const t = i18n.getFixedT(null, 'medicineForm');

export const describeEnteredName = ({
  name,
  strength,
}: Pick<MedicineFormValues, 'name' | 'strength'>): string =>
  formatMedicineName(normalizeText(name), normalizeText(strength));

/** "Once a day", "Twice a day" or "5 times a day". */
export const describeDailyDoseCount = (count: number): string =>
  count === 2 ? t('frequency.twiceDaily') : t('frequency.daily', {count});

export const describeFrequency = (values: DosageValues): string => {
  const frequency = requireValue(values.frequency, 'frequency');
  return frequency === 'daily'
    ? describeDailyDoseCount(values.doseTimes.length)
    : t(`frequency.${frequency}`);
};

/** "1 tablet, 8:00 AM and 8:00 PM". */
export const describeAmountAndTimes = (
  {schedules, asNeededDoseQty, doseUnit}: Dosage,
  formatter: DateTimeFormatter,
): string => {
  const [quantity, ...otherQuantities] = uniq(
    compact([asNeededDoseQty, ...schedules.map(({doseQty}) => doseQty)]),
  );
  const amount =
    quantity && otherQuantities.length === 0
      ? upperFirst(formatDose(quantity, doseUnit))
      : t('review.varyingAmount');
  return compact([amount, formatTimes(schedules, formatter)]).join(', ');
};

/** "60 tablets, refill at 5". */
export const describeEnteredStock = ({
  draft: {data, now, origin, values},
  needsStockCount,
}: Review): string => {
  if (!isStockTracked(origin, values)) {
    return t('review.stockNotCounted');
  }
  const enteredQuantity = parseQuantity(values.stockQuantity);
  if (enteredQuantity === null && needsStockCount) {
    return t('review.stockToCount');
  }
  return t('review.stockValue', {
    quantity: formatDose(
      enteredQuantity ?? calculateStock(data, origin.medicineId, now),
      values.doseUnit,
    ),
    threshold: parseQuantity(values.refillThreshold),
  });
};
