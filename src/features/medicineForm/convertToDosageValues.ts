import {isEqual, pick, sortBy, uniq, uniqBy, uniqWith} from 'es-toolkit';
import type {Schedule} from '../../shared/api/types';
import {countDaysBetween} from '../../shared/time';
import {formatQuantityInput} from '../medicines/quantity';
import {isAsNeeded, isTaper} from '../medicines/regimen';
import type {Dosage} from '../medicineChanges/dosage';
import {
  ALL_TIMES_KEY,
  createEmptyAmounts,
  createEmptyDosageValues,
  ISO_WEEKDAYS,
  type Amounts,
  type DoseTimeValues,
  type DosageValues,
} from './formValues';

type PartialValues = Partial<DosageValues>;

const listWeekdaySchedules = (
  schedules: Schedule[],
  weekday: number,
): Schedule[] =>
  schedules.filter(
    ({recurrence}) =>
      recurrence.pattern !== 'weekdays' ||
      recurrence.weekdays.includes(weekday),
  );

const getFrequencyValues = (schedules: Schedule[]): PartialValues => {
  const recurrence = schedules[0]?.recurrence;
  switch (recurrence?.pattern) {
    case 'every_n_days':
      return {
        frequency: 'everyNDays',
        intervalDays: String(recurrence.intervalDays),
      };
    case 'monthly':
      return {frequency: 'monthly', dayOfMonth: String(recurrence.dayOfMonth)};
    case 'cyclic':
      return {
        frequency: 'cyclic',
        daysOn: String(recurrence.daysOn),
        daysOff: String(recurrence.daysOff),
      };
  }
  const weekdays = ISO_WEEKDAYS.filter(
    weekday => listWeekdaySchedules(schedules, weekday).length > 0,
  );
  if (weekdays.length === ISO_WEEKDAYS.length) {
    return {frequency: 'daily'};
  }
  return {frequency: weekdays.length === 1 ? 'weekly' : 'weekdays', weekdays};
};

/** `daySchedules` apply on the same day. The shared amount is empty when their amounts differ. */
const createAmounts = (
  daySchedules: Schedule[],
  doseTimes: DoseTimeValues[],
): Amounts => {
  if (daySchedules.length === 0) {
    return createEmptyAmounts();
  }
  const amountsByTime = Object.fromEntries(
    doseTimes.map(({doseTimeId}) => [
      doseTimeId,
      formatQuantityInput(
        daySchedules.find(schedule => schedule.doseTimeId === doseTimeId)
          ?.doseQty ?? 0,
      ),
    ]),
  );
  const [firstAmount = '', ...otherAmounts] = uniq(
    Object.values(amountsByTime),
  );
  return {
    ...amountsByTime,
    [ALL_TIMES_KEY]: otherAmounts.length === 0 ? firstAmount : '',
  };
};

const hasDifferentAmounts = (amounts: Amounts): boolean =>
  uniq(Object.values(amounts)).length > 1;

const getTaperValues = (
  dosage: Dosage,
  doseTimes: DoseTimeValues[],
): PartialValues => {
  const getStartDate = (schedule: Schedule) =>
    schedule.startDate ?? dosage.startDate;
  const steps = sortBy(uniqBy(dosage.schedules, getStartDate), [getStartDate]);
  const taperSteps = steps.map(step => ({
    amounts: createAmounts(
      dosage.schedules.filter(
        schedule => getStartDate(schedule) === getStartDate(step),
      ),
      doseTimes,
    ),
    dayCount: step.endDate
      ? String(countDaysBetween(getStartDate(step), step.endDate) + 1)
      : '',
  }));
  return {
    amountPattern: 'taper',
    taperSteps,
    isLastStepOngoing: steps.at(-1)?.endDate === null,
    isAmountByTime: taperSteps.some(step => hasDifferentAmounts(step.amounts)),
  };
};

const getAmountValues = (
  dosage: Dosage,
  doseTimes: DoseTimeValues[],
): PartialValues => {
  const {schedules} = dosage;
  if (isTaper(dosage)) {
    return getTaperValues(dosage, doseTimes);
  }
  const recurrences = schedules.map(schedule => schedule.recurrence);
  if (uniqWith(recurrences, isEqual).length === 1) {
    const amounts = createAmounts(schedules, doseTimes);
    return {amounts, isAmountByTime: hasDifferentAmounts(amounts)};
  }
  const weekdayAmounts = ISO_WEEKDAYS.map(weekday =>
    createAmounts(listWeekdaySchedules(schedules, weekday), doseTimes),
  );
  return {
    amountPattern: 'byWeekday',
    weekdayAmounts,
    isAmountByTime: weekdayAmounts.some(hasDifferentAmounts),
  };
};

const getDoseValues = (dosage: Dosage): PartialValues => {
  const {schedules, asNeededDoseQty} = dosage;
  if (isAsNeeded(dosage)) {
    const amount =
      asNeededDoseQty === null ? '' : formatQuantityInput(asNeededDoseQty);
    return {frequency: 'asNeeded', amounts: {[ALL_TIMES_KEY]: amount}};
  }
  const doseTimes = sortBy(
    uniqBy(schedules, schedule => schedule.doseTimeId),
    ['timeOfDay'],
  ).map(schedule => pick(schedule, ['doseTimeId', 'timeOfDay']));
  return {
    doseTimes,
    ...getFrequencyValues(schedules),
    ...getAmountValues(dosage, doseTimes),
  };
};

const getEndValues = (dosage: Dosage): PartialValues => {
  const {maxDoseCount, endDate, schedules} = dosage;
  if (maxDoseCount !== null) {
    return {endMode: 'doseCount', courseDoseCount: String(maxDoseCount)};
  }
  const endsWithTaper =
    isTaper(dosage) && schedules.every(schedule => schedule.endDate !== null);
  return endDate === null || endsWithTaper ? {} : {endMode: 'date', endDate};
};

/** The inverse of `convertToDosage`. */
export const convertToDosageValues = (dosage: Dosage): DosageValues => ({
  ...createEmptyDosageValues(dosage.startDate),
  strength: dosage.strength ?? '',
  form: dosage.form,
  doseUnit: dosage.doseUnit,
  ...getDoseValues(dosage),
  ...getEndValues(dosage),
});
