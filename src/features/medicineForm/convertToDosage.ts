import {sortBy, sumBy, uniq} from 'es-toolkit';
import type {Schedule} from '../../shared/api/types';
import {addDays, type LocalDate} from '../../shared/time';
import {
  getAmountPattern,
  getEndMode,
  hasAmountPerTime,
  isTaperStepOngoing,
  listDoseWeekdays,
} from './activeChoices';
import type {Dosage} from '../medicineChanges/dosage';
import {
  ALL_TIMES_KEY,
  ISO_WEEKDAYS,
  type Amounts,
  type DosageValues,
  type TaperStepValues,
} from './formValues';
import {normalizeText, readNumber, requireValue} from './readValues';

type Recurrence = Schedule['recurrence'];

/** One of the amounts of a dose time, with the days on which it applies. */
type AmountRule = Omit<Schedule, 'doseTimeId' | 'timeOfDay'>;

const UNBOUNDED_DATES = {startDate: null, endDate: null};

const readAmount = (amounts: Amounts | undefined, amountKey: string): number =>
  readNumber(amounts?.[amountKey] ?? '');

const countTaperDays = (steps: TaperStepValues[]): number =>
  sumBy(steps, step => readNumber(step.dayCount));

const createWeekdayRecurrence = (weekdays: number[]): Recurrence =>
  weekdays.length === ISO_WEEKDAYS.length
    ? {pattern: 'daily'}
    : {pattern: 'weekdays', weekdays};

const createRecurrence = (values: DosageValues): Recurrence => {
  switch (values.frequency) {
    case 'everyNDays':
      return {
        pattern: 'every_n_days',
        intervalDays: readNumber(values.intervalDays),
      };
    case 'monthly':
      return {pattern: 'monthly', dayOfMonth: readNumber(values.dayOfMonth)};
    case 'cyclic':
      return {
        pattern: 'cyclic',
        daysOn: readNumber(values.daysOn),
        daysOff: readNumber(values.daysOff),
      };
    default:
      return createWeekdayRecurrence(listDoseWeekdays(values));
  }
};

const listWeekdayRules = (
  values: DosageValues,
  amountKey: string,
): AmountRule[] => {
  const weekdays = listDoseWeekdays(values);
  const getQuantity = (weekday: number) =>
    readAmount(values.weekdayAmounts[weekday - 1], amountKey);
  return uniq(weekdays.map(getQuantity)).map(doseQty => ({
    doseQty,
    recurrence: createWeekdayRecurrence(
      weekdays.filter(weekday => getQuantity(weekday) === doseQty),
    ),
    ...UNBOUNDED_DATES,
  }));
};

const listTaperRules = (
  values: DosageValues,
  amountKey: string,
  taperStartDate: LocalDate,
): AmountRule[] =>
  values.taperSteps.map((step, stepIndex) => {
    const startDate = addDays(
      taperStartDate,
      countTaperDays(values.taperSteps.slice(0, stepIndex)),
    );
    return {
      doseQty: readAmount(step.amounts, amountKey),
      recurrence: createRecurrence(values),
      startDate,
      endDate: isTaperStepOngoing(values, stepIndex)
        ? null
        : addDays(startDate, readNumber(step.dayCount) - 1),
    };
  });

const listAmountRules = (
  values: DosageValues,
  amountKey: string,
  startDate: LocalDate,
): AmountRule[] => {
  switch (getAmountPattern(values)) {
    case 'byWeekday':
      return listWeekdayRules(values, amountKey);
    case 'taper':
      return listTaperRules(values, amountKey, startDate);
    case 'constant':
      return [
        {
          doseQty: readAmount(values.amounts, amountKey),
          recurrence: createRecurrence(values),
          ...UNBOUNDED_DATES,
        },
      ];
  }
};

const listSchedules = (
  values: DosageValues,
  startDate: LocalDate,
): Schedule[] =>
  sortBy(values.doseTimes, ['timeOfDay']).flatMap(({doseTimeId, timeOfDay}) =>
    listAmountRules(
      values,
      hasAmountPerTime(values) ? doseTimeId : ALL_TIMES_KEY,
      startDate,
    )
      .filter(rule => rule.doseQty > 0)
      .map(rule => ({
        doseTimeId,
        timeOfDay: requireValue(timeOfDay, 'timeOfDay'),
        ...rule,
      })),
  );

const getEndDate = (
  values: DosageValues,
  startDate: LocalDate,
): LocalDate | null => {
  switch (getEndMode(values)) {
    case 'date':
      return values.endDate;
    case 'dayCount':
      return addDays(startDate, readNumber(values.courseDayCount) - 1);
    case 'taper':
      return addDays(startDate, countTaperDays(values.taperSteps) - 1);
    default:
      return null;
  }
};

/** `values` must have passed validation. */
export const convertToDosage = (values: DosageValues): Dosage => {
  const startDate = requireValue(values.startDate, 'startDate');
  const isAsNeeded = values.frequency === 'asNeeded';
  return {
    strength: normalizeText(values.strength) || null,
    form: values.form,
    doseUnit: values.doseUnit,
    startDate,
    endDate: getEndDate(values, startDate),
    maxDoseCount:
      getEndMode(values) === 'doseCount'
        ? readNumber(values.courseDoseCount)
        : null,
    asNeededDoseQty: isAsNeeded
      ? readAmount(values.amounts, ALL_TIMES_KEY)
      : null,
    schedules: isAsNeeded ? [] : listSchedules(values, startDate),
  };
};
