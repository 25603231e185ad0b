import {compact, groupBy, sortBy, uniq, upperFirst} from 'es-toolkit';
import type {MealRelation, Schedule} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {
  addDays,
  type DateTimeFormatter,
  type TimeOfDay,
} from '../../shared/time';
import {formatDose} from './formatDose';
import {findRegimenEndDate, isAsNeeded, isTaper, type Regimen} from './regimen';

const t = i18n.getFixedT(null, 'dosage');

const REFERENCE_SUNDAY = '2023-12-31';

/** "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
export const formatList = (items: string[]): string =>
  items.length > 1
    ? t('list', {leading: items.slice(0, -1).join(', '), last: items.at(-1)})
    : items.join('');

export const formatTimes = (
  items: {timeOfDay: TimeOfDay}[],
  {formatTime}: DateTimeFormatter,
): string =>
  formatList(
    uniq(items.map(item => item.timeOfDay))
      .sort()
      .map(formatTime),
  );

export const formatWeekday = (
  isoWeekday: number,
  {formatDate}: DateTimeFormatter,
): string => formatDate(addDays(REFERENCE_SUNDAY, isoWeekday), 'weekday');

/** "every day", "on Monday and Friday" or "21 days on, then 7 days off". */
export const describeRecurrence = (
  recurrence: Schedule['recurrence'],
  formatter: DateTimeFormatter,
): string => {
  switch (recurrence.pattern) {
    case 'daily':
      return t('recurrence.interval', {count: 1});
    case 'every_n_days':
      return t('recurrence.interval', {count: recurrence.intervalDays});
    case 'weekdays': {
      const names = uniq(recurrence.weekdays)
        .sort()
        .map(day => formatWeekday(day, formatter));
      return names.length === 7
        ? t('recurrence.interval', {count: 1})
        : t('recurrence.weekdays', {
            count: names.length,
            weekdays: formatList(names),
          });
    }
    case 'monthly':
      return t('recurrence.monthly', {
        count: recurrence.dayOfMonth,
        ordinal: true,
      });
    case 'cyclic':
      return t('recurrence.cyclic', {
        daysOn: t('dayCount', {count: recurrence.daysOn}),
        daysOff: t('dayCount', {count: recurrence.daysOff}),
      });
  }
};

const listGroups = (
  schedules: Schedule[],
  getKey: (schedule: Schedule) => string,
): [string, Schedule[]][] => Object.entries(groupBy(schedules, getKey));

const listWeekdays = ({recurrence}: Schedule): number[] =>
  recurrence.pattern === 'weekdays' ? recurrence.weekdays : [];

/** Combines the weekdays of the schedules that share a time and an amount with `schedule`. */
const mergeRecurrence = (
  schedule: Schedule,
  stepSchedules: Schedule[],
): Schedule['recurrence'] =>
  schedule.recurrence.pattern === 'weekdays'
    ? {
        pattern: 'weekdays',
        weekdays: stepSchedules
          .filter(
            ({timeOfDay, doseQty}) =>
              timeOfDay === schedule.timeOfDay && doseQty === schedule.doseQty,
          )
          .flatMap(listWeekdays),
      }
    : schedule.recurrence;

const describeStepDates = (
  regimen: Regimen,
  schedule: Schedule,
  {formatDate}: DateTimeFormatter,
): string => {
  const start = formatDate(schedule.startDate ?? regimen.startDate, 'short');
  if (schedule.endDate === null) {
    return t('step.from', {start});
  }
  const end = formatDate(schedule.endDate, 'short');
  return start === end ? start : t('step.range', {start, end});
};

/**
 * Reads a regimen back in full, one sentence per taper step and set of days:
 * "1 tablet after food at 8:00 AM and 8:00 PM, every day."
 */
export const describeSchedule = (
  regimen: Regimen,
  mealRelation: MealRelation,
  formatter: DateTimeFormatter,
): string[] => {
  const formatAmount = (quantity: number): string =>
    compact([
      formatDose(quantity, regimen.doseUnit),
      mealRelation !== 'any' && t(`mealRelation.${mealRelation}`),
    ]).join(' ');

  const describeAmounts = (schedules: Schedule[]): string =>
    formatList(
      listGroups(schedules, ({doseQty}) => formatAmount(doseQty)).map(
        ([amount, group]) =>
          t('amountAtTimes', {amount, times: formatTimes(group, formatter)}),
      ),
    );

  const describeStep = (schedules: Schedule[]): string[] =>
    listGroups(schedules, schedule =>
      describeRecurrence(mergeRecurrence(schedule, schedules), formatter),
    ).map(([days, group]) =>
      t('sentence.scheduled', {amounts: describeAmounts(group), days}),
    );

  if (isAsNeeded(regimen)) {
    return [
      regimen.asNeededDoseQty === null
        ? t('sentence.asNeededWithoutAmount')
        : t('sentence.asNeeded', {
            amount: upperFirst(formatAmount(regimen.asNeededDoseQty)),
          }),
    ];
  }
  const schedules = sortBy(regimen.schedules, [
    schedule => schedule.startDate ?? '',
    'timeOfDay',
  ]);
  if (!isTaper(regimen)) {
    return describeStep(schedules).map(upperFirst);
  }
  return listGroups(schedules, schedule =>
    describeStepDates(regimen, schedule, formatter),
  ).flatMap(([dates, group]) =>
    describeStep(group).map(sentence => t('sentence.step', {dates, sentence})),
  );
};

/** "after 15 doses" or "5 February 2027". Returns null for a regimen without an end. */
export const describeCourseEnd = (
  regimen: Regimen,
  {formatDate}: DateTimeFormatter,
): string | null => {
  const endDate = findRegimenEndDate(regimen);
  const date = endDate && formatDate(endDate, 'withYear');
  if (regimen.maxDoseCount === null) {
    return date;
  }
  const doses = t('courseEnd.doseCount', {count: regimen.maxDoseCount});
  return date ? t('courseEnd.doseCountOrDate', {doses, date}) : doses;
};
