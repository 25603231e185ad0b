import {addMedicine} from '../addMedicine';
import {expect, test} from '../fixtures';
import {completeReminderSetup, signIn, signUp} from '../signIn';

test.beforeEach(async ({phone, secondPhone}) => {
  const email = await signUp(phone);
  await phone.pressControl('Add a medicine');
  await addMedicine(phone, {
    name: 'Metformin',
    strength: '500 mg',
    stockQty: 3,
  });
  await completeReminderSetup(phone);
  await phone.pressControl('Medicines', 'tab');

  await signIn(secondPhone, email);
  await completeReminderSetup(secondPhone);
  await secondPhone.pressControl('Medicines', 'tab');
});

test('a refill reaches the second phone', async ({phone, secondPhone}) => {
  await phone.pressControl('Refill Metformin 500 mg');
  await phone.pressControl('30', 'radio');
  await phone.pressControl('Save');
  await expect(
    secondPhone.getText('33 left, enough for 33 days'),
  ).toBeVisible();
});

test('a pause reaches the second phone', async ({phone, secondPhone}) => {
  await phone.pressControl(/^Pause all medicines/);
  await phone.pressControl('Pause 1 medicine');
  await expect(secondPhone.getText('Metformin is paused')).toBeVisible();
});
