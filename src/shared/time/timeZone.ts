import '../i18n/intlPolyfills';
import {tzOffset} from '@date-fns/tz';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {DAY_MS, MINUTE_MS} from './durations';
import type {LocalDate} from './localDate';
import {splitLocalDateTime, type LocalTime, type TimeOfDay} from './timeOfDay';

// Built on tzOffset alone: TZDate resolves a repeated hour differently depending on the host's
// zone, and Hermes caches the device's offset, which makes local Date getters stale after travel.

const WEEK_MS = 7 * DAY_MS;

const lookUpOffsetMs = (instant: number, timeZone: string): number =>
  tzOffset(timeZone, new Date(instant)) * MINUTE_MS;

const getWeekStartOffsetMs = weakMapMemoize(
  (timeZone: string, weekIndex: number) =>
    lookUpOffsetMs(weekIndex * WEEK_MS, timeZone),
);

/** A lookup is slow under the polyfill, so it is repeated only in a week whose offset changes. */
const getOffsetMs = (instant: number, timeZone: string): number => {
  const weekIndex = Math.floor(instant / WEEK_MS);
  const startOffsetMs = getWeekStartOffsetMs(timeZone, weekIndex);
  return startOffsetMs === getWeekStartOffsetMs(timeZone, weekIndex + 1)
    ? startOffsetMs
    : lookUpOffsetMs(instant, timeZone);
};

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
