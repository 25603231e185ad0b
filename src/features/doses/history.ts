import {
  addDays,
  buildLocalDate,
  listDates,
  splitLocalDate,
  splitLocalDateTime,
  type DateRange,
  type LocalDate,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listDoses} from './listDoses';
import {listOccurrences, type VersionPeriod} from './listOccurrences';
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

/** No dose of the period falls outside the result. */
const getPeriodBounds = ({
  version,
  effectiveUntil,
}: VersionPeriod): DateRange => {
  const lastDate = splitLocalDateTime(effectiveUntil).localDate;
  return {
    startDate: splitLocalDateTime(version.effectiveFrom).localDate,
    endDate:
      version.endDate && version.endDate < lastDate
        ? version.endDate
        : lastDate,
  };
};

const hasScheduledDose = (
  data: MemberData,
  period: VersionPeriod,
  localDate: LocalDate,
): boolean => {
  const {startDate, endDate} = getPeriodBounds(period);
  return (
    startDate <= localDate &&
    localDate <= endDate &&
    listOccurrences(data, period.version.medicineId, [period], localDate)
      .length > 0
  );
};

/** Returns the calendar months with a dose up to `today`, newest first. Each starts at its first dose. */
export const listHistoryMonths = (
  data: MemberData,
  today: LocalDate,
): DateRange[] => {
  const periods = Object.keys(data.medicines).flatMap(medicineId =>
    listVersionPeriods(data, medicineId, today),
  );
  const hasDose = (localDate: LocalDate) =>
    Boolean(data.doseEventsByDate[localDate]?.length) ||
    periods.some(period => hasScheduledDose(data, period, localDate));
  const [firstDate = today] = [
    ...periods.map(period => getPeriodBounds(period).startDate),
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
    const startDate = listDates(month).find(hasDose);
    return startDate ? [{...month, startDate}] : [];
  });
};

/** Returns the latest of `months` with a dose before `dateRange`. */
export const findEarlierMonth = (
  months: DateRange[],
  dateRange: DateRange,
): DateRange | undefined =>
  months.find(month => month.startDate < dateRange.startDate);
