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

type DailyDoseCount = keyof typeof DAILY_TIMES;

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

// Each `apply` function returns only the values that its choice changes.

export const applyDailyPreset = (
  values: DosageValues,
  doseCount: DailyDoseCount,
): Partial<DosageValues> => ({
  frequency: 'daily',
  doseTimes: resizeDoseTimes(values.doseTimes, doseCount),
});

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

export const applyHourlyInterval = (
  intervalHours: number | null,
  firstDoseTime: TimeOfDay | null,
): Partial<DosageValues> =>
  intervalHours === null || firstDoseTime === null
    ? {intervalHours, firstDoseTime}
    : {
        intervalHours,
        firstDoseTime,
        doseTimes: listIntervalTimes(firstDoseTime, intervalHours).map(
          createDoseTime,
        ),
      };

/** The pages of a taper and a course offer only the daily presets. */
const keepDailyFrequency = ({frequency}: DosageValues): Frequency | null =>
  frequency === 'daily' ? frequency : null;

export const applyTaper = (values: DosageValues): Partial<DosageValues> => ({
  frequency: keepDailyFrequency(values),
  amountPattern: 'taper',
});

export const applyCourse = (values: DosageValues): Partial<DosageValues> => ({
  frequency: keepDailyFrequency(values),
  amountPattern:
    values.amountPattern === 'taper' ? 'constant' : values.amountPattern,
  endMode: values.endMode === 'none' ? 'dayCount' : values.endMode,
});
