import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {scheduleStatusChanged} from '../../src/features/reminders/reminderStatusSlice';
import type {ReminderPermissions} from '../../src/shared/services/ReminderScheduler';
import {createTenPrescriptionMutations} from '../../test/factories/tenPrescriptions';
import {test} from '../fixtures';
import type {Phone} from '../Phone';
import {captureAtText} from './captureAtText';

const LONG_NAME = 'Margarethe Featherstonehaugh-Cholmondley';

/** Changes the phone's settings and returns to the app. */
const setPermissions = (phone: Phone, permissions: ReminderPermissions) =>
  phone.page.evaluate(changes => {
    const {services, returnToApp} = window.phoneControls;
    services.reminderScheduler.isPromptAccepted = false;
    Object.assign(services.reminderScheduler.permissions, changes);
    returnToApp();
  }, permissions);

test('reminder set-up', async ({phone}) => {
  await phone.launchSeeded({
    members: createDemoHousehold(),
    isReminderSetupComplete: false,
  });
  await setPermissions(phone, {notifications: false, exactAlarms: false});
  await captureAtText(phone, 'Set up reminders', 'reminder-banner-setup');
  await phone.pressControl(/Set up reminders$/);
  await captureAtText(phone, 'Get a reminder', 'reminder-setup-prompt');
  await phone.pressControl('Turn on reminders');
  await captureAtText(phone, 'cannot ring yet', 'reminder-setup-denied');
  await setPermissions(phone, {notifications: true});
  await captureAtText(phone, 'Ring right on time', 'reminder-setup-alarms');
  await phone.pressControl('Not now');
  await captureAtText(phone, 'Show medicine names?', 'reminder-setup-names');
  await phone.pressControl('Done');
  await setPermissions(phone, {notifications: false});
  await captureAtText(phone, 'Reminders cannot ring', 'reminder-banner-denied');
});

test('check my reminders', async ({phone}) => {
  await phone.launchSeeded({
    members: [
      {member: {name: LONG_NAME}, mutations: createTenPrescriptionMutations()},
    ],
  });
  await phone.openRoute('ReminderCheck');
  await captureAtText(phone, 'Ready to ring', 'reminder-check-ready');
  await setPermissions(phone, {
    sound: false,
    exactAlarms: false,
    battery: false,
  });
  await captureAtText(
    phone,
    'Needs your attention',
    'reminder-check-attention',
  );
  await setPermissions(phone, {
    notifications: false,
    sound: undefined,
    battery: true,
  });
  await captureAtText(phone, 'Turned off', 'reminder-check-denied');
  await phone.page.evaluate(() => {
    window.phoneControls.services.reminderScheduler.schedule = () =>
      Promise.reject(new Error('simulated scheduling failure'));
  });
  await setPermissions(phone, {
    notifications: true,
    sound: true,
    exactAlarms: true,
  });
  await captureAtText(phone, 'Some are not set', 'reminder-check-failed');
  await phone.pressControl('Back');
  await captureAtText(
    phone,
    'Some reminders are not set',
    'reminder-banner-failed',
  );
  await phone.pressControl(/Check my reminders$/);
  await phone.pressControl(/Rings here/, 'switch');
  await captureAtText(phone, 'Nothing to ring for', 'reminder-check-empty');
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
  await phone.captureScreen('reminder-check-loading');
});

test('reminder sound', async ({phone}) => {
  await phone.launchSeeded();
  await phone.openRoute('ReminderSound');
  await captureAtText(phone, 'Marimba', 'reminder-sound');
  await setPermissions(phone, {notifications: false});
  await captureAtText(phone, 'Reminders cannot ring', 'reminder-sound-denied');
});

test('time-zone question', async ({phone}) => {
  const now = '2027-02-01T17:00Z';
  await phone.launchSeeded({members: createDemoHousehold(now), now});
  await phone.page.evaluate(() => {
    window.phoneControls.services.deviceLocale.timeZone = 'Asia/Kolkata';
  });
  await phone.setTime(now);
  await captureAtText(phone, 'Kolkata time', 'reminder-zone-banner');
  await phone.pressControl(/Keep or change$/);
  await phone.pressControl('Save for me');
  await captureAtText(phone, 'Choose one first', 'reminder-zone-required');
  await phone.pressControl(/^Keep London times/, 'radio');
  await phone.captureScreen('reminder-zone-choice');
  await phone.openRoute('ReminderCheck');
  await captureAtText(phone, 'Follows London time', 'reminder-check-zones');
});
