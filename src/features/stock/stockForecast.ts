import {sumBy, uniq} from 'es-toolkit';
import type {Schedule} from '../../shared/api/types';
import {
  addDays,
  convertToLocalTime,
  countDaysBetween,
  type LocalDate,
} from '../../shared/time';
import {
  findCourseEndDate,
  isActiveMedicine,
  type MedicineState,
} from '../doses/medicineState';
import {
  getEarliestPendingTime,
  iterateOccurrences,
  SEARCH_DAY_COUNT,
} from '../doses/upcomingOccurrences';
import type {MemberData} from '../entities/memberData';
import {convertToThousandths} from '../medicines/quantity';
import {isAsNeeded, isTaper} from '../medicines/regimen';

export type StockForecast =
  | {kind: 'daysLeft'; daysLeft: number}
  /** `runOutDate` is the date of the first dose that the stock does not cover. */
  | {kind: 'runOutDate'; daysLeft: number; runOutDate: LocalDate}
  | {kind: 'wholeCourse'}
  /** An as-needed, paused or past medicine, or a stock that outlasts the search range. */
  | {kind: 'unknown'};

/** A recurrence has a dose on `doseDayCount` of every `dayCount` days. */
const getFrequency = (
  recurrence: Schedule['recurrence'],
): {doseDayCount: number; dayCount: number} => {
  switch (recurrence.pattern) {
    case 'daily':
      return {doseDayCount: 1, dayCount: 1};
    case 'weekdays':
      return {doseDayCount: recurrence.weekdays.length, dayCount: 7};
    case 'every_n_days':
      return {doseDayCount: 1, dayCount: recurrence.intervalDays};
    case 'monthly':
      return {doseDayCount: 12, dayCount: 365};
    case 'cyclic':
      return {
        doseDayCount: recurrence.daysOn,
        dayCount: recurrence.daysOn + recurrence.daysOff,
      };
  }
};

/** Divides `quantity` by the average daily quantity, in integers until the last step. */
const calculateDaysLeft = (quantity: number, schedules: Schedule[]): number => {
  const periodDayCount = uniq(
    schedules.map(({recurrence}) => getFrequency(recurrence).dayCount),
  ).reduce((product, dayCount) => product * dayCount, 1);
  const thousandthsPerPeriod = sumBy(schedules, ({recurrence, doseQty}) => {
    const {doseDayCount, dayCount} = getFrequency(recurrence);
    const doseCount = doseDayCount * (periodDayCount / dayCount);
    return convertToThousandths(doseQty) * doseCount;
  });
  return Math.floor(
    (convertToThousandths(quantity) * periodDayCount) / thousandthsPerPeriod,
  );
};

/** Returns the date of the first pending dose that `quantity` does not cover, up to `endDate`. */
const findRunOutDate = (
  data: MemberData,
  medicineId: string,
  quantity: number,
  now: number,
  endDate: LocalDate,
): LocalDate | null => {
  const startTime = getEarliestPendingTime(data, now);
  const occurrences = iterateOccurrences(data, medicineId, startTime, endDate);
  let remainingThousandths = convertToThousandths(quantity);
  for (const {answer, doseQty, localDate} of occurrences) {
    remainingThousandths -= answer ? 0 : convertToThousandths(doseQty);
    if (remainingThousandths < 0) {
      return localDate;
    }
  }
  return null;
};

export const forecastStock = (
  data: MemberData,
  state: MedicineState,
  quantity: number,
  now: number,
): StockForecast => {
  const {medicine, version, pendingVersions, status} = state;
  if (!isActiveMedicine(state) || isAsNeeded(version)) {
    return {kind: 'unknown'};
  }
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const courseEndDate = findCourseEndDate(data, state, today);
  const hasConstantRate =
    status === 'taking' &&
    courseEndDate === null &&
    pendingVersions.length === 0 &&
    !isTaper(version);
  if (hasConstantRate) {
    const daysLeft = calculateDaysLeft(quantity, version.schedules);
    return {kind: 'daysLeft', daysLeft};
  }
  const endDate = courseEndDate ?? addDays(today, SEARCH_DAY_COUNT);
  const runOutDate = findRunOutDate(data, medicine.id, quantity, now, endDate);
  if (runOutDate === null) {
    return {kind: courseEndDate === null ? 'unknown' : 'wholeCourse'};
  }
  const daysLeft = Math.max(0, countDaysBetween(today, runOutDate));
  return {kind: 'runOutDate', daysLeft, runOutDate};
};
