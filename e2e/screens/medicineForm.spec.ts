import {
  createDemoHousehold,
  PARENT_MEMBER_ID,
} from '../../dev/demo/createDemoHousehold';
import {MEMBER_ID} from '../../test/factories/accounts';
import {addMedicine} from '../addMedicine';
import {expect, test} from '../fixtures';
import type {Phone} from '../Phone';
import {rejectStorageWrites} from '../rejectStorageWrites';
import {captureWhenShown, chooseAndContinue} from './medicineFormSteps';

const LONG_MEMBER_NAME = 'Bartholomew Montgomery-Featherstonehaugh';

const openAddForm = async (phone: Phone, memberName = 'Dad') => {
  await phone.launchSeeded({
    members: [
      {},
      {member: {id: PARENT_MEMBER_ID, name: memberName, relation: 'parent'}},
    ],
  });
  await phone.openRoute('MedicineForm', {memberId: PARENT_MEMBER_ID});
};

const submitName = async (phone: Phone, name: string, form = 'Tablet') => {
  await phone.enterText('Medicine name', name);
  await phone.pressControl(form, 'radio');
  await phone.pressControl('Next');
};

test('the four steps', async ({phone}) => {
  await openAddForm(phone);
  await captureWhenShown(phone, 'Which medicine?', 'name-empty');
  await phone.enterText('Medicine name', 'Metf');
  await captureWhenShown(phone, 'Similar names', 'name-suggestions');
  await phone.pressControl('Metformin');
  await phone.enterText('Strength (optional)', '500 mg');
  await phone.pressControl('Next');
  await phone.pressControl('Twice a day', 'radio');
  await captureWhenShown(phone, 'How often?', 'frequency');
  await phone.pressControl('Next');
  await phone.pressControl('After food', 'radio');
  await phone.pressControl('Next');
  await expect(phone.getText('Enter the amount.')).toBeInViewport({ratio: 1});
  await phone.captureScreen('medicine-form-dose-error');
  await phone.pressControl('1', 'radio');
  await phone.captureScreen('medicine-form-dose');
  await phone.pressControl('Next');
  await phone.pressControl('Change: Stock');
  await phone.enterText('Tablets in stock', '60');
  await phone.captureScreen('medicine-form-stock');
  await phone.pressControl('Done');
  await captureWhenShown(phone, 'First reminder', 'review');
  await phone.pressControl('Save for Dad');
  await expect(phone.getText('Metformin 500 mg is saved')).toBeVisible();
});

test('the optional lines, with long names', async ({phone}) => {
  await openAddForm(phone, LONG_MEMBER_NAME);
  await submitName(phone, 'Irbesartan and hydrochlorothiazide film-coated');
  await chooseAndContinue(phone, 'Once a day');
  await chooseAndContinue(phone, 'Half');
  await phone.pressControl('Change: Starts');
  await captureWhenShown(phone, 'First day', 'start');
  await phone.pressControl('Done');
  await phone.pressControl('Change: Ends');
  await phone.pressControl('On a date', 'radio');
  await phone.pressControl('Last day: one day earlier');
  await phone.pressControl('Done');
  await expect(phone.getText(/before the start date/)).toBeInViewport({
    ratio: 1,
  });
  await phone.captureScreen('medicine-form-end-error');
  await phone.pressControl('After a number of days', 'radio');
  await phone.pressControl('7', 'radio');
  await phone.pressControl('Done');
  await captureWhenShown(phone, 'Today counts as day 1', 'review-long-names');
  await phone.pressControl('Change: Directions');
  await captureWhenShown(phone, 'Directions (optional)', 'directions');
  await phone.pressControl('Done');
  await phone.pressControl('Change: Food');
  await captureWhenShown(phone, 'Before or after food?', 'food');
  await phone.pressControl('Done');
  await phone.pressControl('Change: Colour');
  await captureWhenShown(phone, 'Which colour?', 'color');
});

test('the other frequencies', async ({phone}) => {
  await openAddForm(phone);
  await submitName(phone, 'Alendronate');
  await phone.pressControl('On chosen weekdays', 'radio');
  await phone.pressControl('Monday', 'checkbox');
  await phone.pressControl('Friday', 'checkbox');
  await phone.captureScreen('medicine-form-weekdays');
  await phone.pressControl('Back');
  await phone.pressControl('Every few days', 'radio');
  await captureWhenShown(phone, 'First day', 'every-few-days');
  await phone.pressControl('Back');
  await phone.pressControl('Something else');
  await captureWhenShown(phone, 'Once a week', 'something-else');
  await phone.pressControl('Every few hours', 'radio');
  await phone.pressControl('8 hours', 'radio');
  await phone.captureScreen('medicine-form-every-few-hours');
  await phone.pressControl('Back');
  await phone.pressControl('Once a month', 'radio');
  await captureWhenShown(phone, 'Day of the month', 'monthly');
  await phone.pressControl('Back');
  await phone.pressControl('Days on, then days off', 'radio');
  await captureWhenShown(phone, 'First day', 'cyclic');
  await phone.pressControl('Back');
  await phone.pressControl('A set number of days or doses');
  await captureWhenShown(phone, 'No end date', 'course');
});

test('amounts that vary', async ({phone}) => {
  const chooseAmountPattern = async (name: string) => {
    await phone.pressControl(/^Same amount every time/);
    await phone.pressControl(name, 'radio');
  };
  await openAddForm(phone);
  await submitName(phone, 'Insulin', 'Injection');
  await chooseAndContinue(phone, 'Twice a day');
  await phone.pressControl('Units', 'radio');
  await phone.pressControl(/^Same amount every time/);
  await captureWhenShown(phone, 'No, it changes in steps', 'amount-patterns');
  await phone.pressControl('No, it differs by weekday', 'radio');
  await phone.captureScreen('medicine-form-by-weekday');
  await chooseAmountPattern('No, it changes in steps');
  await phone.captureScreen('medicine-form-taper');
  await chooseAmountPattern('No, it differs by time of day');
  await phone.enterText(/^Units at 8:00\sAM$/, '18');
  await phone.enterText(/^Units at 8:00\sPM$/, '12');
  await phone.pressControl(/^Change: 8:00\sPM$/);
  await phone.captureScreen('medicine-form-by-time');
  await chooseAndContinue(phone, 'Morning');
  await expect(phone.getText(/listed twice/).first()).toBeInViewport();
  await phone.captureScreen('medicine-form-duplicate-time');
});

test('a name that is already on the list', async ({phone}) => {
  await openAddForm(phone);
  await addMedicine(phone, {
    name: 'Metformin',
    strength: '500 mg',
    stockQty: 10,
  });
  await phone.getText('is saved').waitFor({state: 'hidden'});
  await phone.openRoute('MedicineForm', {memberId: PARENT_MEMBER_ID});
  await submitName(phone, 'metformin');
  await captureWhenShown(phone, 'already on the list', 'same-name');
});

test('the confirmations and a failed save', async ({phone}) => {
  await openAddForm(phone);
  await phone.enterText('Medicine name', 'Metformin');
  await phone.pressControl('Back');
  await captureWhenShown(phone, 'Leave without saving?', 'leave');
  await phone.pressControl('Keep editing');
  await phone.pressControl('Next');
  await chooseAndContinue(phone, 'Once a day');
  await chooseAndContinue(phone, '1');
  await phone.pressControl('Change: How much and when');
  await phone.enterText('Tablets each time', '');
  await phone.pressControl('Back');
  await captureWhenShown(phone, 'without this change?', 'undo');
  await phone.pressControl('Go back');
  await rejectStorageWrites(phone);
  await phone.pressControl('Save for Dad');
  await captureWhenShown(phone, 'That was not saved', 'save-failed');
});

test('medicines from a scanned prescription', async ({phone}) => {
  await phone.launchSeeded({members: createDemoHousehold()});
  await phone.openRoute('Scan', {memberId: MEMBER_ID});
  await phone.pressControl('Take the photo');
  await phone.pressControl('Done');
  await captureWhenShown(
    phone,
    'Add medicines from this prescription',
    'from-prescription',
  );
  await submitName(phone, 'Loperamide', 'Capsule');
  await phone.pressControl('Only when needed', 'radio');
  await captureWhenShown(phone, 'How much?', 'as-needed');
  await chooseAndContinue(phone, '1');
  await phone.pressControl('Change: Prescription');
  await captureWhenShown(phone, 'Which prescription', 'prescription');
  await phone.pressControl('Done');
  await phone.pressControl('Save for me');
  await captureWhenShown(phone, 'Add another medicine', 'saved');
});
