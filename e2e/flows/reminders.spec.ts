import {addMedicine} from '../addMedicine';
import {expect, test} from '../fixtures';
import {completeReminderSetup, signIn, signUp} from '../signIn';

test('acceptance checks 3 and 4: two medicines ring once, and their stock reaches a second phone', async ({
  phone,
  secondPhone,
}) => {
  const email = await signUp(phone, 'Margaret', '2027-02-01T07:00Z');

  await test.step('add two medicines at 08:00', async () => {
    await phone.pressControl('Add a medicine');
    await addMedicine(phone, {
      name: 'Metformin',
      strength: '500 mg',
      stockQty: 10,
    });
    await completeReminderSetup(phone);
    await phone.pressControl('Medicines', 'tab');
    await phone.pressControl(/^Add/);
    await addMedicine(phone, {
      name: 'Ramipril',
      strength: '5 mg',
      stockQty: 10,
    });
  });

  await test.step('Upcoming lists both in one row', async () => {
    await phone.pressControl('Reminders', 'tab');
    await phone.pressControl('Upcoming', 'tab');
    await expect(phone.getControl(/8:00/).first()).toContainText(
      /Metformin.*Ramipril/,
    );
  });

  await test.step('one notification fires and opens the Dose screen', async () => {
    await phone.setTime('2027-02-01T08:00Z');
    const notifications = await phone.page.evaluate(() =>
      window.phoneControls.services.reminderScheduler.listDisplayed(),
    );
    expect(notifications).toHaveLength(1);
    for (const {id} of notifications) {
      await phone.page.evaluate(
        value => window.phoneControls.pressNotification(value),
        id,
      );
    }
    await phone.getControl('Snooze 10 min').waitFor();
    await phone.pressControl('Taken all');
  });

  await test.step('a second phone shows a stock of 9 for both', async () => {
    await signIn(secondPhone, email);
    await completeReminderSetup(secondPhone);
    await secondPhone.pressControl('Medicines', 'tab');
    await expect(secondPhone.getText(/^9 (tablets )?left/)).toHaveCount(2);
  });
});
