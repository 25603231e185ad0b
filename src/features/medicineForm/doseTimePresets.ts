import {range} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import {addMinutes, type TimeOfDay} from '../../shared/time';
import type {DoseTimeValues, Frequency, DosageValues} from './formValues';

const HOURS_PER_DAY = 24;

export const MAX_DOSE_TIME_COUNT = HOURS_PER_DAY;

/** Only a divisor of 24 gives the same times every day. */
export const INTERVAL_HOURS_OPTIONS = [2, 3, 4, 6, 8, 12];

const DAILY_TIMES = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
  4: ['08:00', '12:00', '16:00', '20:00'],
};

export type DailyDoseCount = keyof typeof DAILY_TIMES;

const createDoseTime = (timeOfDay: TimeOfDay | null): DoseTimeValues => ({
  doseTimeId: createUuid(),
  timeOfDay,
});

const listIntervalTimes = (
  firstDoseTime: TimeOfDay,
  intervalHours: number,
): TimeOfDay[] =>
  range(0, HOURS_PER_DAY, intervalHours).map(hourCount =>
    addMinutes(firstDoseTime, hourCount * 60),
  );

export const createIntervalDoseTimes = (
  firstDoseTime: TimeOfDay,
  intervalHours: number,
): DoseTimeValues[] =>
  listIntervalTimes(firstDoseTime, intervalHours).map(createDoseTime);

/** Returns a dose time that differs from each of `doseTimes`. */
export const createAdditionalDoseTime = (
  doseTimes: DoseTimeValues[],
): DoseTimeValues =>
  createDoseTime(
    [...DAILY_TIMES[2], ...listIntervalTimes('12:00', 1)].find(candidate =>
      doseTimes.every(({timeOfDay}) => timeOfDay !== candidate),
    ) ?? null,
  );

/** Keeps the times that were set for as long as their number stays the same. */
const resizeDoseTimes = (
  doseTimes: DoseTimeValues[],
  doseCount: DailyDoseCount,
): DoseTimeValues[] =>
  doseTimes.length === doseCount
    ? doseTimes
    : DAILY_TIMES[doseCount].map(createDoseTime);

/** Returns the values that change when a daily preset is chosen. */
export const applyDailyPreset = (
  values: DosageValues,
  doseCount: DailyDoseCount,
): Partial<DosageValues> => ({
  frequency: 'daily',
  doseTimes: resizeDoseTimes(values.doseTimes, doseCount),
});

/** Returns the values that change when a frequency other than a daily preset is chosen. */
export const applyFrequency = (
  values: DosageValues,
  frequency: Frequency,
): Partial<DosageValues> => {
  if (frequency === values.frequency) {
    return {};
  }
  const needsOneTime =
    frequency === 'weekly' ||
    frequency === 'monthly' ||
    values.doseTimes.length === 0;
  return {
    frequency,
    doseTimes: needsOneTime
      ? resizeDoseTimes(values.doseTimes, 1)
      : values.doseTimes,
    weekdays:
      frequency === 'weekly' && values.weekdays.length > 1
        ? []
        : values.weekdays,
    intervalHours: null,
  };
};
