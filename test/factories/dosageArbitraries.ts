import fc from 'fast-check';
import {v4 as createUuid} from 'uuid';
import {
  ALL_TIMES_KEY,
  createEmptyDosageValues,
  ISO_WEEKDAYS,
  type DosageValues,
} from '../../src/features/medicineForm/formValues';
import {formatQuantityInput} from '../../src/features/medicines/quantity';
import {addDays, addMinutes} from '../../src/shared/time';

const DOSE_TIME_IDS = [
  createUuid(),
  createUuid(),
  createUuid(),
  createUuid(),
] as const;

const createCountArbitrary = (max: number) =>
  fc.integer({min: 1, max}).map(String);

const amountArbitrary = fc.oneof(
  fc.constantFrom('1', '2', '1/2', '1,5'),
  fc
    .integer({min: 1, max: 20_000})
    .map(value => formatQuantityInput(value / 1000)),
);

/** Every time but the first can be 0, which leaves it out of a weekday or taper step. */
const createAmountsArbitrary = (allowsZero: boolean) => {
  const laterAmountArbitrary = allowsZero
    ? fc.oneof(amountArbitrary, fc.constant('0'))
    : amountArbitrary;
  return fc.record({
    [ALL_TIMES_KEY]: amountArbitrary,
    [DOSE_TIME_IDS[0]]: amountArbitrary,
    [DOSE_TIME_IDS[1]]: laterAmountArbitrary,
    [DOSE_TIME_IDS[2]]: laterAmountArbitrary,
    [DOSE_TIME_IDS[3]]: laterAmountArbitrary,
  });
};

const doseTimesArbitrary = fc
  .uniqueArray(fc.nat(47), {minLength: 1, maxLength: DOSE_TIME_IDS.length})
  .map(halfHours =>
    halfHours.map((halfHour, index) => ({
      doseTimeId: DOSE_TIME_IDS[index] ?? '',
      timeOfDay: addMinutes('00:00', halfHour * 30),
    })),
  );

/** Valid form values of every kind of regimen. */
export const createDosageValuesArbitrary = (
  startDate: string,
): fc.Arbitrary<DosageValues> =>
  fc
    .record({
      frequency: fc.constantFrom(
        'daily',
        'weekdays',
        'everyNDays',
        'monthly',
        'cyclic',
        'asNeeded',
      ),
      weekdays: fc.shuffledSubarray(ISO_WEEKDAYS, {minLength: 1}),
      intervalDays: createCountArbitrary(5),
      dayOfMonth: createCountArbitrary(31),
      daysOn: createCountArbitrary(21),
      daysOff: createCountArbitrary(7),
      doseTimes: doseTimesArbitrary,
      amountPattern: fc.constantFrom('constant', 'byWeekday', 'taper'),
      isAmountByTime: fc.boolean(),
      amounts: createAmountsArbitrary(false),
      weekdayAmounts: fc.array(createAmountsArbitrary(true), {
        minLength: 7,
        maxLength: 7,
      }),
      taperSteps: fc.array(
        fc.record({
          amounts: createAmountsArbitrary(true),
          dayCount: createCountArbitrary(14),
        }),
        {minLength: 1, maxLength: 5},
      ),
      isLastStepOngoing: fc.boolean(),
      endMode: fc.constantFrom('none', 'dayCount', 'doseCount', 'date'),
      endDate: fc.nat(60).map(dayCount => addDays(startDate, dayCount)),
      courseDayCount: createCountArbitrary(30),
      courseDoseCount: createCountArbitrary(30),
    })
    .map(values => ({...createEmptyDosageValues(startDate), ...values}));
