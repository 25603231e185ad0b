import fc from 'fast-check';
import {createMemberData} from '../../../test/factories/accounts';
import {createDosageValuesArbitrary} from '../../../test/factories/dosageArbitraries';
import {convertToDosage} from './convertToDosage';
import {convertToDosageValues} from './convertToDosageValues';
import {createAddOrigin} from './formOrigin';
import {createFormResolver} from './formSchema';
import {createEmptyDosageValues} from './formValues';

const dosageArbitrary =
  createDosageValuesArbitrary('2027-02-01').map(convertToDosage);

test('converts any dosage to form values and back without a change', () => {
  fc.assert(
    fc.property(dosageArbitrary, dosage => {
      expect(convertToDosage(convertToDosageValues(dosage))).toEqual(dosage);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('converts any dosage to form values that pass validation', async () => {
  const origin = createAddOrigin(createMemberData([]), 0);
  await fc.assert(
    fc.asyncProperty(dosageArbitrary, async dosage => {
      const {errors} = await createFormResolver(origin)(
        {
          ...origin.initialValues,
          ...convertToDosageValues(dosage),
          name: 'Metformin',
        },
        undefined,
        {fields: {}, shouldUseNativeValidation: false},
      );
      expect(errors).toEqual({});
    }),
    {seed: 1},
  );
});

test('leaves a time out of a taper step whose amount for it is 0', () => {
  const {schedules} = convertToDosage({
    ...createEmptyDosageValues('2027-02-01'),
    frequency: 'daily',
    doseTimes: [
      {doseTimeId: 'morning', timeOfDay: '08:00'},
      {doseTimeId: 'evening', timeOfDay: '20:00'},
    ],
    amountPattern: 'taper',
    isAmountByTime: true,
    isLastStepOngoing: true,
    taperSteps: [
      {amounts: {morning: '0', evening: '1'}, dayCount: '7'},
      {amounts: {morning: '1', evening: '1'}, dayCount: ''},
    ],
  });

  expect(schedules).toMatchObject([
    {timeOfDay: '08:00', startDate: '2027-02-08', endDate: null},
    {timeOfDay: '20:00', startDate: '2027-02-01', endDate: '2027-02-07'},
    {timeOfDay: '20:00', startDate: '2027-02-08', endDate: null},
  ]);
});
