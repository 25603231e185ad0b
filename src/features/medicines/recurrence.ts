import type {Schedule, ScheduleVersion} from '../../shared/api/types';
import {
  countDaysBetween,
  countDaysInMonth,
  getIsoWeekday,
  splitLocalDate,
  type LocalDate,
} from '../../shared/time';

type DateBounds = {startDate: LocalDate | null; endDate: LocalDate | null};

const isWithinBounds = (
  localDate: LocalDate,
  {startDate, endDate}: DateBounds,
): boolean =>
  (startDate === null || startDate <= localDate) &&
  (endDate === null || localDate <= endDate);

const matchesRecurrence = (
  recurrence: Schedule['recurrence'],
  anchorDate: LocalDate,
  localDate: LocalDate,
): boolean => {
  switch (recurrence.pattern) {
    case 'daily':
      return true;
    case 'weekdays':
      return recurrence.weekdays.includes(getIsoWeekday(localDate));
    case 'every_n_days':
      return (
        countDaysBetween(anchorDate, localDate) % recurrence.intervalDays === 0
      );
    case 'monthly': {
      const {year, month, day} = splitLocalDate(localDate);
      return (
        day === Math.min(recurrence.dayOfMonth, countDaysInMonth(year, month))
      );
    }
    case 'cyclic': {
      const cycleDayCount = recurrence.daysOn + recurrence.daysOff;
      return (
        countDaysBetween(anchorDate, localDate) % cycleDayCount <
        recurrence.daysOn
      );
    }
  }
};

/** Ignores `effectiveFrom` and `maxDoseCount`, which depend on the medicine's other versions. */
export const listSchedulesOnDate = (
  version: ScheduleVersion,
  localDate: LocalDate,
): Schedule[] => {
  if (version.mode !== 'scheduled' || !isWithinBounds(localDate, version)) {
    return [];
  }
  return version.schedules.filter(
    schedule =>
      isWithinBounds(localDate, schedule) &&
      matchesRecurrence(schedule.recurrence, version.startDate, localDate),
  );
};
