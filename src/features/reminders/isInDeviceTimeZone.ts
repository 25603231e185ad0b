import {lruMemoize} from '@reduxjs/toolkit';
import {isEqual, range} from 'es-toolkit';
import type {Member} from '../../shared/api/types';
import {selectDeviceTimeZone, selectNow} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {convertToLocalTime, DAY_MS} from '../../shared/time';

const WEEK_MS = 7 * DAY_MS;
const WEEKS_PER_YEAR = 53;

const haveEqualOffsets = lruMemoize(
  (firstZone: string, secondZone: string, weekIndex: number): boolean =>
    range(weekIndex, weekIndex + WEEKS_PER_YEAR).every(index =>
      isEqual(
        convertToLocalTime(index * WEEK_MS, firstZone),
        convertToLocalTime(index * WEEK_MS, secondZone),
      ),
    ),
  {maxSize: 8},
);

/** Also true for another zone with the same offsets for the coming year, such as an alias. */
export const isInDeviceTimeZone = (
  state: RootState,
  {timeZone}: Member,
): boolean => {
  const deviceTimeZone = selectDeviceTimeZone(state);
  const weekIndex = Math.floor(selectNow(state) / WEEK_MS);
  return (
    timeZone === deviceTimeZone ||
    haveEqualOffsets(timeZone, deviceTimeZone, weekIndex)
  );
};
