import {
  addDays,
  buildLocalDateTime,
  countDaysBetween,
  splitLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../../shared/time';
import {isScheduledDose, type DoseOccurrence} from '../doses/dose';
import {listOccurrences} from '../doses/listOccurrences';
import {listVersionPeriods} from '../doses/listVersionPeriods';
import {SEARCH_DAY_COUNT} from '../doses/upcomingOccurrences';
import type {MemberData} from '../entities/memberData';
import {listScheduleVersions} from '../medicines/scheduleVersions';

/** Leaves out as-needed doses. */
export const listDateOccurrences = (
  data: MemberData,
  medicineId: string,
  localDate: LocalDate,
): DoseOccurrence[] =>
  listOccurrences(
    data,
    medicineId,
    listVersionPeriods(data, medicineId, localDate),
    localDate,
  ).filter(isScheduledDose);

/** Returns the last dose that an edit from `effectiveFrom` leaves, which includes an early answer. */
export const findLastUnchangedDose = (
  data: MemberData,
  medicineId: string,
  effectiveFrom: LocalDateTime,
): DoseOccurrence | null => {
  const endDate = splitLocalDateTime(effectiveFrom).localDate;
  const periods = listVersionPeriods(data, medicineId, endDate);
  const [firstVersion] = listScheduleVersions(data, medicineId);
  const startDate = splitLocalDateTime(
    firstVersion?.effectiveFrom ?? effectiveFrom,
  ).localDate;
  const dayCount = Math.min(
    countDaysBetween(startDate, endDate),
    SEARCH_DAY_COUNT,
  );
  for (let dayOffset = 0; dayOffset <= dayCount; dayOffset += 1) {
    const localDate = addDays(endDate, -dayOffset);
    const lastDose = listOccurrences(data, medicineId, periods, localDate)
      .filter(dose => dose.answer || buildLocalDateTime(dose) < effectiveFrom)
      .at(-1);
    if (lastDose) {
      return lastDose;
    }
  }
  return null;
};
