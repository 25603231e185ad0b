import {keyBy, sortBy, uniq} from 'es-toolkit';
import type {Medicine} from '../../shared/api/types';
import {
  addDays,
  convertToLocalTime,
  DAY_MS,
  HOUR_MS,
  listDates,
  type DateRange,
  type LocalDate,
} from '../../shared/time';
import type {VersionPeriod} from '../doses/listOccurrences';
import {listVersionPeriods} from '../doses/listVersionPeriods';
import type {MemberData} from '../entities/memberData';
import {listSchedulesOnDate} from '../medicines/recurrence';
import {isReminderMissed, listMemberReminders, type Reminder} from './reminder';

// The longest gap that a schedule allows is 367 days.
const HORIZON_DAY_COUNT = 372;
const WINDOW_DAY_COUNT = 3;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

type MedicinePeriod = VersionPeriod & {data: MemberData; medicine: Medicine};

type PendingReminders = {
  /** Due and future reminders, soonest first. */
  reminders: Reminder[];
  /** Set when the search ended on this date although a later dose can exist. */
  horizonDate: LocalDate | null;
};

const isOpenOnDate = (
  {version, effectiveUntil}: VersionPeriod,
  localDate: LocalDate,
): boolean =>
  effectiveUntil > localDate && (version.endDate ?? localDate) >= localDate;

const listMedicinePeriods = (
  data: MemberData,
  endDate: LocalDate,
): MedicinePeriod[] =>
  Object.values(data.medicines).flatMap(medicine =>
    listVersionPeriods(data, medicine.id, endDate).map(period => ({
      ...period,
      data,
      medicine,
    })),
  );

/** Expands only the medicines that recur in `dateRange`, so that empty months cost little. */
const listWindowReminders = (
  periods: MedicinePeriod[],
  dateRange: DateRange,
  now: number,
): Reminder[] => {
  const localDates = listDates(dateRange);
  const recurringPeriods = periods.filter(({version}) =>
    localDates.some(date => listSchedulesOnDate(version, date).length > 0),
  );
  return uniq(recurringPeriods.map(period => period.data))
    .flatMap(data => {
      const medicines = recurringPeriods
        .filter(period => period.data === data)
        .map(period => period.medicine);
      return listMemberReminders(
        {...data, medicines: keyBy(medicines, ({id}) => id)},
        dateRange,
        now,
      );
    })
    .filter(reminder => !isReminderMissed(reminder));
};

/** Searches forward until it has found the `futureCount` soonest reminders after `now`. */
export const listPendingReminders = (
  members: MemberData[],
  now: number,
  futureCount: number,
): PendingReminders => {
  let startDate = convertToLocalTime(now - DAY_MS, 'UTC').localDate;
  const horizonDate = addDays(startDate, HORIZON_DAY_COUNT);
  let periods = members.flatMap(data => listMedicinePeriods(data, horizonDate));
  const reminders: Reminder[] = [];
  let isComplete = false;
  while (!isComplete && startDate <= horizonDate) {
    const endDate = addDays(startDate, WINDOW_DAY_COUNT - 1);
    periods = periods.filter(period => isOpenOnDate(period, startDate));
    reminders.push(...listWindowReminders(periods, {startDate, endDate}, now));
    startDate = addDays(endDate, 1);
    // No zone has reached `startDate` at this instant, so no earlier reminder is missing.
    const searchedUntil = Date.parse(startDate) - MAX_UTC_OFFSET_MS;
    const foundCount = reminders.filter(
      ({scheduledAt}) => now < scheduledAt && scheduledAt < searchedUntil,
    ).length;
    isComplete = periods.length === 0 || foundCount >= futureCount;
  }
  return {
    reminders: sortBy(reminders, ['scheduledAt']),
    horizonDate: isComplete ? null : horizonDate,
  };
};
