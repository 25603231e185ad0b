import {
  addDays,
  buildLocalDateTime,
  convertToLocalTime,
  MINUTE_MS,
  type LocalDate,
  type LocalTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {MISSED_AFTER_MS, type DoseOccurrence} from './dose';
import {filterPeriodsInRange, listOccurrences} from './listOccurrences';
import {listVersionPeriods} from './listVersionPeriods';

/** Exceeds the longest gap between two doses that the server accepts. */
export const SEARCH_DAY_COUNT = 368;

/** An unanswered dose before the returned time is missed. */
export const getEarliestPendingTime = (
  data: MemberData,
  now: number,
): LocalTime =>
  convertToLocalTime(now - MISSED_AFTER_MS + MINUTE_MS, data.member.timeZone);

/**
 * Yields the doses of one medicine that `listDoses` would, from `startTime` to `endDate`. It is
 * lazy and converts no time zone, so a search can cover a year and stop at its first match.
 */
export function* iterateOccurrences(
  data: MemberData,
  medicineId: string,
  startTime: LocalTime,
  endDate: LocalDate,
): Generator<DoseOccurrence> {
  const periods = filterPeriodsInRange(
    listVersionPeriods(data, medicineId, endDate),
    {startDate: startTime.localDate, endDate},
  );
  const startDateTime = buildLocalDateTime(startTime);
  let {localDate} = startTime;
  while (localDate <= endDate) {
    yield* listOccurrences(data, medicineId, periods, localDate).filter(
      occurrence => buildLocalDateTime(occurrence) >= startDateTime,
    );
    localDate = addDays(localDate, 1);
  }
}

/** Returns the medicine's first unanswered dose at or after `startTime`. */
export const findNextOccurrence = (
  data: MemberData,
  medicineId: string,
  startTime: LocalTime,
): DoseOccurrence | null => {
  const endDate = addDays(startTime.localDate, SEARCH_DAY_COUNT);
  const occurrences = iterateOccurrences(data, medicineId, startTime, endDate);
  for (const occurrence of occurrences) {
    if (!occurrence.answer) {
      return occurrence;
    }
  }
  return null;
};
