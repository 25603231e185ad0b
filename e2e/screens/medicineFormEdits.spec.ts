import {mutationsQueued} from '../../src/features/entities/entitiesSlice';
import {MEMBER_ID} from '../../test/factories/accounts';
import {
  createEdit,
  createEditableMedicine,
  createOnceDaily,
  MEDICINE_ID,
} from '../../test/factories/medicineChanges';
import {createSchedule} from '../../test/factories/medicines';
import {createTenPrescriptions} from '../../test/factories/tenPrescriptions';
import {dispatchAction} from '../dispatchAction';
import {expect, test} from '../fixtures';
import type {Phone} from '../Phone';
import {captureWhenShown, chooseAndContinue} from './medicineFormSteps';

const launchWithMetformin = (phone: Phone, version = {}) =>
  phone.launchSeeded({
    now: '2027-02-03T12:00Z',
    members: [
      {
        mutations: createEditableMedicine({
          mealRelation: 'after',
          stockQty: 46,
          version: {
            schedules: [createSchedule(), createSchedule({timeOfDay: '20:00'})],
            ...version,
          },
        }),
      },
    ],
  });

const openEditForm = (phone: Phone) =>
  phone.openRoute('MedicineForm', {
    memberId: MEMBER_ID,
    medicineId: MEDICINE_ID,
  });

test('an edit and its questions', async ({phone}) => {
  await launchWithMetformin(phone);
  await openEditForm(phone);
  await captureWhenShown(phone, 'How often', 'edit');
  await phone.pressControl('Change: Medicine');
  await phone.enterText('Strength (optional)', '850 mg');
  await phone.pressControl('Next');
  await phone.pressControl('Done');
  await phone.pressControl('Save');
  await expect(
    phone.getText('Choose when the change begins.'),
  ).toBeInViewport();
  await phone.captureScreen('medicine-form-edit-questions');
  await phone.pressControl(/^From tomorrow/, 'radio');
  await phone.enterText('Tablets in stock', '56');
  await phone.pressControl('Save');
  await phone.getText('is saved').waitFor();
  await phone.getText('is saved').waitFor({state: 'hidden'});
  await openEditForm(phone);
  await phone.pressControl('Change: How often');
  await phone.pressControl('Every few days', 'radio');
  await chooseAndContinue(phone, '2');
  await phone.pressControl('Done');
  await phone.pressControl('On a later day', 'radio');
  await phone.captureScreen('medicine-form-edit-planned-and-interval');
});

test('a paused medicine', async ({phone}) => {
  await launchWithMetformin(phone, {mode: 'paused'});
  await openEditForm(phone);
  await captureWhenShown(phone, 'stays paused', 'edit-paused');
});

test('a finished course', async ({phone}) => {
  await launchWithMetformin(phone, {endDate: '2027-02-02'});
  await openEditForm(phone);
  await captureWhenShown(phone, 'starts this medicine again', 'restart');
});

test('a course that has no dose left', async ({phone}) => {
  await launchWithMetformin(phone, {
    maxDoseCount: 5,
    courseStartedAt: '2027-02-01T00:00',
  });
  await openEditForm(phone);
  await captureWhenShown(phone, 'No reminders will ring', 'no-reminders');
});

test('a taper that has begun', async ({phone}) => {
  await launchWithMetformin(
    phone,
    createTenPrescriptions().prednisolone.version,
  );
  await openEditForm(phone);
  await phone.pressControl('Change: How much and when');
  await captureWhenShown(phone, 'Step 1 began', 'edit-taper');
});

test('a change that arrives during an edit', async ({phone}) => {
  await launchWithMetformin(phone);
  await openEditForm(phone);
  await phone.pressControl('Change: Food');
  await phone.pressControl('With food', 'radio');
  await dispatchAction(
    phone,
    mutationsQueued({
      memberId: MEMBER_ID,
      mutations: [createEdit({schedules: createOnceDaily('08:00', 2)})],
    }),
  );
  await phone.pressControl('Done');
  await phone.pressControl('Save');
  await expect(phone.getText('Choose which schedule to use.')).toBeInViewport();
  await phone.captureScreen('medicine-form-edit-concurrent');
  await phone.pressControl('Use mine, below');
  await phone.getText('as soon as you save').scrollIntoViewIfNeeded();
  await phone.captureScreen('medicine-form-edit-food-note');
});
