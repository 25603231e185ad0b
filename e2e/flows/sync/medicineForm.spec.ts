import {expect, test} from '@playwright/test';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {v4 as createUuid} from 'uuid';
import {selectMutationQueue} from '../../../src/features/entities/selectors';
import {pauseMedicines} from '../../../src/features/medicineChanges/changeMedicineMode';
import {createAddOrigin} from '../../../src/features/medicineForm/formOrigin';
import {createFormResolver} from '../../../src/features/medicineForm/formSchema';
import {
  ALL_TIMES_KEY,
  MAX_TAPER_STEP_COUNT,
  type MedicineFormValues,
} from '../../../src/features/medicineForm/formValues';
import {MAX_DOSE_TIME_COUNT} from '../../../src/features/medicineForm/frequencyChoices';
import {saveMedicine} from '../../../src/features/medicineForm/saveMedicine';
import {addMinutes} from '../../../src/shared/time';
import {createDosageValuesArbitrary} from '../../../test/factories/dosageArbitraries';
import {createUniqueEmail} from '../../signIn';
import type {Device} from './Device';
import {createDevice, createOwnerDevice} from './scenarios';

type Changes = Partial<MedicineFormValues>;

const createDoseTimes = (count: number) =>
  range(count).map(hour => ({
    doseTimeId: createUuid(),
    timeOfDay: addMinutes('00:00', hour * 60),
  }));

const VALUES_AT_LIMITS: Record<string, Changes> = {
  'the longest texts': {
    name: 'é'.repeat(80),
    strength: 'é'.repeat(40),
    instructions: 'é'.repeat(200),
  },
  'the largest quantities': {
    amounts: {[ALL_TIMES_KEY]: '999999'},
    stockQuantity: '999999',
    refillThreshold: '999998.999',
  },
  'the smallest quantities': {
    amounts: {[ALL_TIMES_KEY]: '0.001'},
    stockQuantity: '0',
    refillThreshold: '0',
  },
  'the longest interval': {frequency: 'everyNDays', intervalDays: '366'},
  'the longest cycle': {frequency: 'cyclic', daysOn: '366', daysOff: '366'},
  'the most doses': {endMode: 'doseCount', courseDoseCount: '1000'},
  'the latest course': {
    startDate: '2199-12-31',
    endMode: 'dayCount',
    courseDayCount: '366',
  },
  'the longest taper': {
    doseTimes: createDoseTimes(MAX_DOSE_TIME_COUNT),
    amountPattern: 'taper',
    taperSteps: range(MAX_TAPER_STEP_COUNT).map(() => ({
      amounts: {[ALL_TIMES_KEY]: '1'},
      dayCount: '366',
    })),
  },
};

const validateAndSave = async (device: Device, changes: Changes) => {
  const origin = createAddOrigin(device.data, device.services.clock.time);
  const values: MedicineFormValues = {
    ...origin.initialValues,
    name: 'Ramipril',
    frequency: 'daily',
    doseTimes: createDoseTimes(1),
    amounts: {[ALL_TIMES_KEY]: '1'},
    ...changes,
  };
  const {errors} = await createFormResolver(origin)(values, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });
  expect(errors).toEqual({});
  await device.store.dispatch(
    saveMedicine(device.data.member.id, origin, values),
  );
};

for (const [name, changes] of Object.entries(VALUES_AT_LIMITS)) {
  test(`the server accepts ${name} that the form allows`, async () => {
    const device = await createOwnerDevice();
    await validateAndSave(device, changes);

    await device.syncNow();

    expect(selectMutationQueue(device.state)).toEqual([]);
  });
}

test('every kind of regimen and its pause reach a second device unchanged', async () => {
  const email = createUniqueEmail();
  const device = await createOwnerDevice(email);
  for (const values of fc.sample(createDosageValuesArbitrary('2027-02-01'), {
    seed: 1,
    numRuns: 100,
  })) {
    await validateAndSave(device, values);
  }
  await device.store.dispatch(
    pauseMedicines(device.data.member.id, Object.keys(device.data.medicines)),
  );
  const savedVersions = device.data.scheduleVersions;

  await device.syncNow();

  expect((await createDevice(email)).data.scheduleVersions).toEqual(
    savedVersions,
  );
});
