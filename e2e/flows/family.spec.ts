import {addMedicine} from '../addMedicine';
import {
  addParent,
  claimFamilyCode,
  createFamilyCode,
  enterFamilyCode,
} from '../familySteps';
import {expect, test} from '../fixtures';
import type {Phone} from '../Phone';
import {
  completeReminderSetup,
  createUniqueEmail,
  signIn,
  signUp,
} from '../signIn';

const listStorageKeys = (phone: Phone) =>
  phone.page.evaluate(() =>
    Object.values(window.phoneControls.store.getState().entities.members)
      .flatMap(data => Object.values(data.recordPages))
      .flatMap(page => page.storageKey ?? []),
  );

const fetchPageStatus = (phone: Phone, key: string) =>
  phone.page.evaluate(async storageKey => {
    const {client} = window.phoneControls.store.extra.api;
    const {response} = await client.GET('/pages/{storageKey}', {
      params: {path: {storageKey}},
      parseAs: 'blob',
    });
    return response.status;
  }, key);

/** Ends on the parent's detail screen, with the record's page uploaded. */
const addParentWithRecord = async (phone: Phone) => {
  await signUp(phone, 'Anil');
  await addParent(phone);
  await phone.pressControl('See medicines');
  await phone.pressControl('Home', 'tab');
  await phone.pressControl(/^Scan prescription/);
  await phone.pressControl('Take the photo');
  await phone.pressControl('Done');
  await expect.poll(() => listStorageKeys(phone)).toHaveLength(1);
  await phone.openRoute('Family');
  await phone.pressControl('Mum, Parent');
};

test('shows a dose taken by a parent on the linked phone without a refresh', async ({
  phone,
  secondPhone,
}) => {
  await signUp(phone, 'Margaret', '2027-02-01T07:30Z');
  await phone.pressControl('Add a medicine');
  await addMedicine(phone, {
    name: 'Metformin',
    strength: '500 mg',
    stockQty: 10,
  });
  await completeReminderSetup(phone);
  await phone.pressControl('Family');
  await phone.pressControl('Margaret, Me');
  await signUp(secondPhone, 'Anil', '2027-02-01T07:30Z');
  await claimFamilyCode(
    secondPhone,
    (await createFamilyCode(phone)).toLowerCase(),
    'Someone else',
  );
  await phone.pressControl('Yes, share with Anil');
  await completeReminderSetup(secondPhone);
  await secondPhone.pressControl('Margaret', 'radio');
  await secondPhone.pressControl('Reminders', 'tab');

  await phone.getControl('Unlink').waitFor();
  await phone.pressControl('See medicines');
  await phone.pressControl('Home', 'tab');
  await phone.pressControl('Taken');

  await expect(secondPhone.getText(/by Margaret/)).toBeVisible();
});

test('acceptance check 9: deleting a member after confirmation removes its files', async ({
  phone,
}) => {
  await addParentWithRecord(phone);
  const [storageKey = ''] = await listStorageKeys(phone);
  expect(await fetchPageStatus(phone, storageKey)).toBe(200);

  await phone.pressControl('Delete Mum');
  await phone.enterText('Type “Mum” to confirm', 'mum');
  await phone.pressControl('Delete for good');

  await expect.poll(() => fetchPageStatus(phone, storageKey)).toBe(404);
  await expect
    .poll(() =>
      phone.page.evaluate(() =>
        window.phoneControls.services.pageFileStorage.listFiles(),
      ),
    )
    .toEqual([]);
  await expect(phone.getControl('Mum, Parent')).toBeHidden();
});

test('acceptance check 10: unlinking leaves the records with the owner and with the patient', async ({
  phone,
  secondPhone,
}) => {
  await addParentWithRecord(phone);
  await signUp(secondPhone, 'Margaret');
  await claimFamilyCode(secondPhone, await createFamilyCode(phone), 'Mine');
  await phone.pressControl('Yes, share with Margaret');

  await phone.pressControl('Unlink');
  await phone.pressControl('Stop sharing');

  await expect(phone.getText('No longer shared')).toBeVisible();
  for (const eachPhone of [phone, secondPhone]) {
    await eachPhone.page.reload();
    await eachPhone.pressControl('Records', 'tab');
    await expect(eachPhone.getControl(/^Prescription.*2027/)).toBeVisible();
  }
});

test('a parent who joins on first run gets the reminders that were set up for her', async ({
  phone,
  secondPhone,
}) => {
  await signUp(phone, 'Anil', '2027-02-01T07:30Z');
  await addParent(phone);
  await phone.pressControl('See medicines');
  await phone.pressControl('Add');
  await addMedicine(phone, {name: 'Ramipril', strength: '5 mg', stockQty: 28});
  await completeReminderSetup(phone);
  await phone.openRoute('Family');
  await phone.pressControl('Mum, Parent');

  await signIn(secondPhone, createUniqueEmail(), '2027-02-01T07:30Z');
  await secondPhone.enterText('Your name', 'Margaret');
  await enterFamilyCode(secondPhone, await createFamilyCode(phone), 'Mine');
  await phone.pressControl('Yes, share with Margaret');
  await completeReminderSetup(secondPhone);

  await expect
    .poll(() =>
      secondPhone.page.evaluate(() =>
        window.phoneControls.services.reminderScheduler.listPending(),
      ),
    )
    .toContainEqual(
      expect.objectContaining({triggerAt: Date.parse('2027-02-01T08:00Z')}),
    );
});
