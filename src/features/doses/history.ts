import {
  addDays,
  buildLocalDate,
  splitLocalDate,
  splitLocalDateTime,
  type DateRange,
  type LocalDate,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listDoses} from './listDoses';
import {
  filterPeriodsInRange,
  listOccurrences,
  type VersionPeriod,
} from './listOccurrences';
import {listVersionPeriods} from './listVersionPeriods';
import {groupIntoSlots, type Slot} from './slots';

const RECENT_DAY_COUNT = 30;

export const getRecentDateRange = (today: LocalDate): DateRange => ({
  startDate: addDays(today, 1 - RECENT_DAY_COUNT),
  endDate: today,
});

/** Returns the answered and missed doses of `dateRange`, newest first. */
export const listHistorySlots = (
  data: MemberData,
  dateRange: DateRange,
  now: number,
): Slot[] =>
  groupIntoSlots(
    listDoses(data, dateRange, now).filter(dose => dose.status !== 'pending'),
  ).reverse();

const findFirstDoseDate = (
  data: MemberData,
  periods: VersionPeriod[],
  {startDate, endDate}: DateRange,
): LocalDate | undefined => {
  const hasDose = (date: LocalDate) =>
    Boolean(data.doseEventsByDate[date]?.length) ||
    filterPeriodsInRange(periods, {startDate: date, endDate: date}).some(
      period =>
        listOccurrences(data, period.version.medicineId, [period], date)
          .length > 0,
    );
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    if (hasDose(date)) {
      return date;
    }
  }
  return undefined;
};

/** Returns the calendar months with a dose up to `today`, newest first. Each starts at its first dose. */
export const listHistoryMonths = (
  data: MemberData,
  today: LocalDate,
): DateRange[] => {
  const periods = Object.keys(data.medicines).flatMap(medicineId =>
    listVersionPeriods(data, medicineId, today),
  );
  const [firstDate = today] = [
    ...periods.map(
      ({version}) => splitLocalDateTime(version.effectiveFrom).localDate,
    ),
    ...Object.keys(data.doseEventsByDate),
  ].sort();

  const months: DateRange[] = [];
  let endDate = today;
  while (endDate >= firstDate) {
    const startDate = buildLocalDate({...splitLocalDate(endDate), day: 1});
    months.push({startDate, endDate});
    endDate = addDays(startDate, -1);
  }
  return months.flatMap(month => {
    const startDate = findFirstDoseDate(data, periods, month);
    return startDate ? [{...month, startDate}] : [];
  });
};

/** Returns the latest of `months` with a dose before `dateRange`. */
export const findEarlierMonth = (
  months: DateRange[],
  dateRange: DateRange,
): DateRange | undefined =>
  months.find(month => month.startDate < dateRange.startDate);
