import {memoize} from 'es-toolkit';
import moment from 'moment-timezone';
import {DAY_MS, MINUTE_MS} from './durations';
import type {LocalDate} from './localDate';
import {splitLocalDateTime, type LocalTime, type TimeOfDay} from './timeOfDay';

// Offsets come from a bundled IANA table, so that every phone computes the same instants. Hermes
// rejects some zones on iOS, and its local Date getters are stale after travel.

const getOffsetMs = (instant: number, timeZone: string): number => {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError('timeZone is not in the bundled IANA table');
  }
  // `utcOffset` is positive west of UTC.
  return -zone.utcOffset(instant) * MINUTE_MS;
};

export const isKnownTimeZone = (timeZone: string): boolean =>
  moment.tz.zone(timeZone) !== null;

/**
 * Returns an IANA zone that the app and the server know. A phone can report a name such as
 * "GMT+05:30" or a newly created zone, which gives the zone that best matches its offsets.
 */
export const resolveDeviceTimeZone = memoize(
  (reportedName: string): string =>
    moment.tz.zone(reportedName)?.name ?? moment.tz.guess(true),
);

/**
 * Returns epoch milliseconds. A time skipped by daylight saving moves forward by the gap, and a
 * repeated time resolves to its first occurrence.
 */
export const convertToInstant = (
  localDate: LocalDate,
  timeOfDay: TimeOfDay,
  timeZone: string,
): number => {
  const wallClockMs = Date.parse(`${localDate}T${timeOfDay}:00Z`);
  const previousOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const firstCandidate = wallClockMs - previousOffsetMs;
  const currentOffsetMs = getOffsetMs(firstCandidate, timeZone);
  if (currentOffsetMs === previousOffsetMs) {
    return firstCandidate;
  }
  const secondCandidate = wallClockMs - currentOffsetMs;
  const isSkippedTime =
    getOffsetMs(secondCandidate, timeZone) !== currentOffsetMs;
  return isSkippedTime ? firstCandidate : secondCandidate;
};

export const convertToLocalTime = (
  instant: number,
  timeZone: string,
): LocalTime =>
  splitLocalDateTime(
    new Date(instant + getOffsetMs(instant, timeZone)).toISOString(),
  );

/** "America/New_York" gives "New York". */
export const getTimeZoneCity = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
