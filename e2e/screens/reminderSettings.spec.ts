import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {scheduleStatusChanged} from '../../src/features/reminders/reminderStatusSlice';
import type {ReminderPermissions} from '../../src/shared/services/ReminderScheduler';
import {createTenPrescriptionMutations} from '../../test/factories/tenPrescriptions';
import {test} from '../fixtures';
import type {Phone} from '../Phone';

const LONG_NAME = 'Margarethe Featherstonehaugh-Cholmondley';

/** Changes the phone's settings and returns to the app. */
const setPermissions = (phone: Phone, permissions: ReminderPermissions) =>
  phone.page.evaluate(changes => {
    const {services, returnToApp} = window.phoneControls;
    services.reminderScheduler.isPromptAccepted = false;
    Object.assign(services.reminderScheduler.permissions, changes);
    returnToApp();
  }, permissions);

const captureWithText = async (phone: Phone, text: string, name: string) => {
  await phone.getText(text).first().scrollIntoViewIfNeeded();
  await phone.captureScreen(`reminderSettings-${name}`);
};

test('reminder set-up', async ({phone}) => {
  await phone.launchSeeded({
    members: createDemoHousehold(),
    isReminderSetupComplete: false,
  });
  await setPermissions(phone, {notifications: false, exactAlarms: false});
  await captureWithText(phone, 'Set up reminders', 'banner-setup');
  await phone.pressControl(/Set up reminders$/);
  await captureWithText(phone, 'Get a reminder', 'setup-prompt');
  await phone.pressControl('Turn on reminders');
  await captureWithText(phone, 'cannot ring yet', 'setup-denied');
  await setPermissions(phone, {notifications: true});
  await captureWithText(phone, 'Ring right on time', 'setup-alarms');
  await phone.pressControl('Not now');
  await captureWithText(phone, 'Show medicine names?', 'setup-names');
  await phone.pressControl('Done');
  await setPermissions(phone, {notifications: false});
  await captureWithText(phone, 'Reminders cannot ring', 'banner-denied');
});

test('check my reminders', async ({phone}) => {
  await phone.launchSeeded({
    members: [
      {member: {name: LONG_NAME}, mutations: createTenPrescriptionMutations()},
    ],
  });
  await phone.openRoute('ReminderCheck');
  await captureWithText(phone, 'Ready to ring', 'check-ready');
  await setPermissions(phone, {
    sound: false,
    exactAlarms: false,
    battery: false,
  });
  await captureWithText(phone, 'Needs your attention', 'check-attention');
  await setPermissions(phone, {
    notifications: false,
    sound: undefined,
    battery: true,
  });
  await captureWithText(phone, 'Turned off', 'check-denied');
  await phone.page.evaluate(() => {
    window.phoneControls.services.reminderScheduler.schedule = () =>
      Promise.reject(new Error('simulated scheduling failure'));
  });
  await setPermissions(phone, {
    notifications: true,
    sound: true,
    exactAlarms: true,
  });
  await captureWithText(phone, 'Some are not set', 'check-failed');
  await phone.pressControl('Back');
  await captureWithText(phone, 'Some reminders are not set', 'banner-failed');
  await phone.pressControl(/Check my reminders$/);
  await phone.pressControl(/Rings here/, 'switch');
  await captureWithText(phone, 'Nothing to ring for', 'check-empty');
});

test('check my reminders before the first reconciliation ends', async ({
  phone,
}) => {
  await phone.launchSeeded();
  await phone.page.evaluate(type => {
    const {services, store} = window.phoneControls;
    services.reminderScheduler.listPending = () => new Promise(() => {});
    store.dispatch({type, payload: null});
  }, scheduleStatusChanged.type);
  await phone.openRoute('ReminderCheck');
  await phone.page.getByRole('progressbar').waitFor();
  await phone.captureScreen('reminderSettings-check-loading');
});

test('reminder sound', async ({phone}) => {
  await phone.launchSeeded();
  await phone.openRoute('ReminderSound');
  await captureWithText(phone, 'Marimba', 'sound');
  await setPermissions(phone, {notifications: false});
  await captureWithText(phone, 'Reminders cannot ring', 'sound-denied');
});

test('time-zone question', async ({phone}) => {
  const now = '2027-02-01T17:00Z';
  await phone.launchSeeded({members: createDemoHousehold(now), now});
  await phone.page.evaluate(() => {
    window.phoneControls.services.deviceLocale.timeZone = 'Asia/Kolkata';
  });
  await phone.setTime(now);
  await captureWithText(phone, 'Kolkata time', 'zone-banner');
  await phone.pressControl(/Keep or change$/);
  await phone.pressControl('Save for me');
  await captureWithText(phone, 'Choose one first', 'zone-required');
  await phone.pressControl(/^Keep London times/, 'radio');
  await phone.captureScreen('reminderSettings-zone-choice');
  await phone.openRoute('ReminderCheck');
  await captureWithText(phone, 'Follows London time', 'check-zones');
});
