import {appendAnswers, createMedicineAt} from '../../test/factories/answers';
import {createMedicineMutations} from '../../test/factories/medicines';
import {createTenPrescriptions} from '../../test/factories/tenPrescriptions';
import {expect, test} from '../fixtures';
import {performDoubleTap} from '../performDoubleTap';
import {rejectStorageWrites} from '../rejectStorageWrites';
import {
  createDemoSeed,
  createLinkedMember,
  createNineMedicineMember,
} from './doseSeeds';

test('a new account', async ({phone}) => {
  await phone.launchSeeded();
  await phone.captureScreen('home-empty');
});

test('a dose from due to taken', async ({phone}) => {
  await phone.launchSeeded(createDemoSeed('2027-02-01T08:02Z'));
  await phone.captureScreen('home-due');
  await phone.pressControl('Taken all');
  await phone.getText('All taken').waitFor();
  await phone.captureScreen('home-taken');
  await phone.setTime('2027-02-01T09:00Z');
  await phone.captureScreen('home-next');
  await phone.pressControl('Taken');
  await phone.captureScreen('home-early');
});

test('a missed dose', async ({phone}) => {
  await phone.launchSeeded(createDemoSeed('2027-02-01T08:02Z'));
  await phone.setTime('2027-02-01T11:30Z');
  await phone.captureScreen('home-missed');
  await phone.pressControl('I skipped them');
  await phone.getText('All skipped').waitFor();
  await phone.captureScreen('home-skipped');
});

test('a second tap on the same spot leaves the other due slot unanswered', async ({
  phone,
}) => {
  await phone.launchSeeded({
    now: '2027-02-02T00:20Z',
    members: [{mutations: createMedicineAt('22:00', '23:30')}],
  });
  await phone.captureScreen('home-several-due');

  await performDoubleTap(
    phone.getControl('Taken').first(),
    phone.getControl(/^Undo/),
  );

  await phone.captureScreen('home-several-due-one-taken');
  await expect(phone.getControl(/^Undo: 10:00/)).toBeVisible();
  await expect(phone.getControl('Taken')).toHaveCount(1);
});

test('nine medicines leave Taken all in view', async ({phone}) => {
  await phone.launchSeeded({members: [createNineMedicineMember()]});
  await expect(phone.getControl('Taken all')).toBeInViewport({ratio: 1});
  await phone.captureScreen('home-nine-medicines');
  await phone.pressControl('Snooze');
  await phone.getText(/^Snoozed until/).waitFor();
  await phone.captureScreen('home-snoozed');
});

test('all done', async ({phone}) => {
  const mutations = appendAnswers(createMedicineAt('08:00', '12:30', '20:00'), [
    '2027-02-01T08:00',
    '2027-02-01T12:30',
    '2027-02-01T20:00',
  ]);
  await phone.launchSeeded({now: '2027-02-01T20:30Z', members: [{mutations}]});
  await phone.captureScreen('home-all-done');
});

test('nothing today and an as-needed medicine', async ({phone}) => {
  const {alendronate, paracetamol} = createTenPrescriptions();
  await phone.launchSeeded({
    members: [
      {mutations: [alendronate, paracetamol].flatMap(createMedicineMutations)},
    ],
  });
  await phone.captureScreen('home-nothing-today');
  await phone.pressControl('I took this: Paracetamol');
  await phone.captureScreen('dose-as-needed');
  await phone.pressControl('Save');
  await phone.getControl('Settings').waitFor();
  await phone.captureScreen('home-as-needed-taken');
});

test('a member in another zone', async ({phone}) => {
  await phone.launchSeeded({members: [{}, createLinkedMember()]});
  await phone.pressControl(/^Lakshmi/, 'radio');
  await phone.getControl('Snooze').waitFor();
  await phone.captureScreen('home-other-zone');
});

test('reminders are not set up', async ({phone}) => {
  await phone.launchSeeded({
    isReminderSetupComplete: false,
    members: [{mutations: createMedicineAt('20:00')}],
  });
  await phone.captureScreen('home-banner');
});

test('a failed write', async ({phone}) => {
  await phone.launchSeeded({members: [{mutations: createMedicineAt('08:00')}]});
  await rejectStorageWrites(phone);
  await phone.pressControl('Taken');
  await phone.getText(/^That was not saved/).waitFor();
  await phone.captureScreen('home-save-failed');
});

test('a reminder problem is in view beside nine due medicines', async ({
  phone,
}) => {
  await phone.launchSeeded({members: [createNineMedicineMember()]});
  await phone.page.evaluate(() => {
    window.phoneControls.services.reminderScheduler.permissions.notifications = false;
    window.phoneControls.returnToApp();
  });
  await expect(phone.getText('Reminders cannot ring')).toBeInViewport();
  await phone.captureScreen('home-due-cannot-ring');
});

test('only an as-needed medicine', async ({phone}) => {
  const mutations = createMedicineMutations(
    createTenPrescriptions().paracetamol,
  );
  await phone.launchSeeded({members: [{mutations}]});
  await phone.captureScreen('home-only-as-needed');
});

test('another member’s dose is due', async ({phone}) => {
  await phone.launchSeeded({
    members: [{mutations: createMedicineAt('20:00')}, createLinkedMember()],
  });
  await expect(phone.getControl('See what is due')).toBeInViewport();
  await phone.captureScreen('home-other-member-due');
});
