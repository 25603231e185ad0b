import {PARENT_MEMBER_ID} from '../../dev/demo/createDemoHousehold';
import {MEMBER_ID} from '../../test/factories/accounts';
import {createMedicineMutations} from '../../test/factories/medicines';
import {test} from '../fixtures';
import {
  createDemoSeed,
  createLinkedMember,
  createNineMedicineMember,
  LINKED_MEMBER_ID,
} from './doseSeeds';

const MORNING = {localDate: '2027-02-01', timeOfDay: '08:00'};

test('the Dose screen from due to answered', async ({phone}) => {
  await phone.launchSeeded(createDemoSeed('2027-02-01T08:02Z'));
  await phone.openRoute('Dose', {memberId: PARENT_MEMBER_ID, ...MORNING});
  await phone.captureScreen('dose-due');
  await phone.pressControl('Skip: Bisoprolol 5 mg');
  await phone.captureScreen('dose-partly-answered');
  await phone.pressControl('Taken all');
  await phone.getControl('Done').waitFor();
  await phone.captureScreen('dose-answered');
  await phone.openRoute('Dose', {
    memberId: PARENT_MEMBER_ID,
    ...MORNING,
    timeOfDay: '09:00',
  });
  await phone.captureScreen('dose-removed');
});

test('the Dose screen with nine missed medicines', async ({phone}) => {
  await phone.launchSeeded({
    now: '2027-02-02T06:00Z',
    members: [createNineMedicineMember()],
  });
  await phone.openRoute('Dose', {memberId: MEMBER_ID, ...MORNING});
  await phone.captureScreen('dose-missed');
  await phone.pressControl('I did take them');
  await phone.captureScreen('dose-late');
  await phone.pressControl('At another time', 'radio');
  await phone.pressControl('Day: one day later');
  await phone.pressControl('Save');
  await phone.getText(/has not come yet/).waitFor();
  await phone.captureScreen('dose-late-error');
});

test('the Reminders tabs', async ({phone}) => {
  await phone.launchSeeded(createDemoSeed('2027-02-01T12:00Z'));
  await phone.setTime('2027-02-01T18:05Z');
  await phone.pressControl('Reminders', 'tab');
  await phone.captureScreen('reminders-today');
  await phone.pressControl('Upcoming', 'tab');
  await phone.captureScreen('reminders-upcoming');
  await phone.pressControl('History', 'tab');
  await phone.captureScreen('reminders-history');
});

test('Reminders without medicines', async ({phone}) => {
  await phone.launchSeeded();
  await phone.pressControl('Reminders', 'tab');
  await phone.captureScreen('reminders-no-medicines');
});

test('Reminders before the first dose', async ({phone}) => {
  await phone.launchSeeded({
    now: '2027-01-10T09:00Z',
    members: [{mutations: createMedicineMutations()}],
  });
  await phone.pressControl('Reminders', 'tab');
  await phone.captureScreen('reminders-today-empty');
  await phone.pressControl('Upcoming', 'tab');
  await phone.captureScreen('reminders-upcoming-empty');
  await phone.pressControl('History', 'tab');
  await phone.captureScreen('reminders-history-empty');
});

test('History across years', async ({phone}) => {
  const mutations = createMedicineMutations({version: {endDate: '2028-03-10'}});
  await phone.launchSeeded({now: '2030-06-01T09:00Z', members: [{mutations}]});
  await phone.openRoute('Tabs', {
    screen: 'Reminders',
    params: {tab: 'history'},
  });
  await phone.captureScreen('reminders-history-gap');
  await phone.pressControl('Show March 2028');
  await phone.captureScreen('reminders-history-month');
  await phone.pressControl(/Choose a month/);
  await phone.captureScreen('reminders-history-picker');
});

test('a linked member in another zone', async ({phone}) => {
  await phone.launchSeeded({members: [{}, createLinkedMember()]});
  await phone.pressControl(/^Lakshmi/, 'radio');
  await phone.pressControl('Reminders', 'tab');
  await phone.captureScreen('reminders-other-zone');
  await phone.openRoute('Dose', {
    memberId: LINKED_MEMBER_ID,
    ...MORNING,
    timeOfDay: '13:30',
  });
  await phone.captureScreen('dose-other-zone');
  await phone.pressControl('Taken');
  await phone.getControl('Done').waitFor();
  await phone.captureScreen('dose-other-zone-taken');
});
