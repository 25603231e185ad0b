import {compact} from 'es-toolkit';
import type {Schedule, ScheduleVersion} from '../../shared/api/types';
import {
  addDays,
  buildLocalDateTime,
  splitLocalDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  type TimeOfDay,
} from '../../shared/time';
import {listVersionPeriods} from '../doses/listVersionPeriods';
import {SEARCH_DAY_COUNT} from '../doses/upcomingOccurrences';
import type {MemberData} from '../entities/memberData';

/** One amount at one time of day, with the dates between which it applies. */
export type TimetableEntry = {
  version: ScheduleVersion;
  schedule: Schedule;
  /** Today at the earliest. */
  startDate: LocalDate;
  /** Null when the entry outlasts the search range. */
  endDate: LocalDate | null;
};

/** Returns the first date on which `timeOfDay` is not before `boundary`. */
const findFirstDate = (
  timeOfDay: TimeOfDay,
  boundary: LocalDateTime,
): LocalDate => {
  const {localDate, timeOfDay: boundaryTime} = splitLocalDateTime(boundary);
  return timeOfDay >= boundaryTime ? localDate : addDays(localDate, 1);
};

/** Lists the current and planned amounts, bounded by taper steps, later versions and the course's end. */
export const listTimetableEntries = (
  data: MemberData,
  medicineId: string,
  localNow: LocalTime,
): TimetableEntry[] => {
  const today = localNow.localDate;
  const searchEndDate = addDays(today, SEARCH_DAY_COUNT);
  return listVersionPeriods(data, medicineId, searchEndDate)
    .filter(period => period.effectiveUntil > buildLocalDateTime(localNow))
    .flatMap(({version, effectiveUntil}) =>
      version.schedules.map(schedule => {
        const startDates = compact([
          today,
          version.startDate,
          schedule.startDate,
          findFirstDate(schedule.timeOfDay, version.effectiveFrom),
        ]);
        const endDates = compact([
          version.endDate,
          schedule.endDate,
          effectiveUntil < searchEndDate &&
            addDays(findFirstDate(schedule.timeOfDay, effectiveUntil), -1),
        ]);
        return {
          version,
          schedule,
          startDate: startDates.sort().at(-1) ?? today,
          endDate: endDates.sort().find(date => date < searchEndDate) ?? null,
        };
      }),
    )
    .filter(({startDate, endDate}) => endDate === null || startDate <= endDate);
};
