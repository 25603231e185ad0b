import {lruMemoize} from '@reduxjs/toolkit';
import {isEqual, range} from 'es-toolkit';
import {convertToLocalTime, DAY_MS} from '../../shared/time';

const WEEK_MS = 7 * DAY_MS;
const WEEKS_PER_YEAR = 53;

const compareWeeklyOffsets = lruMemoize(
  (firstZone: string, secondZone: string, weekIndex: number): boolean =>
    range(weekIndex, weekIndex + WEEKS_PER_YEAR).every(index =>
      isEqual(
        convertToLocalTime(index * WEEK_MS, firstZone),
        convertToLocalTime(index * WEEK_MS, secondZone),
      ),
    ),
  {maxSize: 8},
);

/** True when both zones have the same offsets for the coming year, as two aliases do. */
export const areTimeZonesEquivalent = (
  firstZone: string,
  secondZone: string,
  now: number,
): boolean =>
  firstZone === secondZone ||
  compareWeeklyOffsets(firstZone, secondZone, Math.floor(now / WEEK_MS));
