import {
  createReminderDriver,
  flushListeners,
  MORNING_SLOT,
} from '../../../test/createReminderDriver';
import {startStore} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createEditableMedicine,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import type {ScheduleVersion} from '../../shared/api/types';
import {addRefill} from '../stock/stockEntries';

const NEXT_SLOT = {...MORNING_SLOT, localDate: '2027-02-02'};

/** Stock 6 and threshold 5. */
const createDriver = (version?: Partial<ScheduleVersion>) =>
  createReminderDriver({
    now: '2027-02-01T08:02Z',
    mutations: createEditableMedicine({stockQty: 6, version}),
  });

const refillOneTablet = () =>
  addRefill(MEMBER_ID, {
    medicineId: MEDICINE_ID,
    quantity: 1,
    date: '2027-02-02',
  });

test('notifies when a dose brings the stock down to the threshold', async () => {
  const driver = await createDriver();

  await driver.takeMedicine('Metformin');

  expect(driver.scheduler.deliveredRequests).toMatchObject([
    {
      title: 'Running low for Margaret',
      body: 'A medicine is running low. Tap to see which one.',
      target: {type: 'refill', memberId: MEMBER_ID, medicineId: MEDICINE_ID},
    },
  ]);
});

test('does not notify again for a later dose', async () => {
  const driver = await createDriver();
  await driver.takeMedicine('Metformin');
  await driver.setTime('2027-02-02T08:02Z');

  await driver.takeMedicine('Metformin', NEXT_SLOT);

  expect(driver.scheduler.deliveredRequests).toHaveLength(1);
});

test('does not notify again after a restart', async () => {
  const driver = await createDriver();
  await driver.takeMedicine('Metformin');

  await startStore(driver.services);
  await flushListeners();

  expect(driver.scheduler.deliveredRequests).toHaveLength(1);
});

test('a refill removes the notification', async () => {
  const driver = await createDriver();
  await driver.takeMedicine('Metformin');
  await driver.setTime('2027-02-02T07:00Z');

  await driver.dispatch(refillOneTablet());

  expect(await driver.scheduler.listDisplayed()).toEqual([]);
});

test('notifies again when the stock runs low after a refill', async () => {
  const driver = await createDriver();
  await driver.takeMedicine('Metformin');
  await driver.setTime('2027-02-02T08:02Z');
  await driver.dispatch(refillOneTablet());

  await driver.takeMedicine('Metformin', NEXT_SLOT);

  expect(driver.scheduler.deliveredRequests).toHaveLength(2);
});

test('does not notify when the stock covers the whole course', async () => {
  const driver = await createDriver({endDate: '2027-02-06'});

  await driver.takeMedicine('Metformin');

  expect(driver.scheduler.deliveredRequests).toEqual([]);
});

test('defers the notification until notifications are allowed', async () => {
  const driver = await createDriver();
  driver.scheduler.permissions.notifications = false;
  await driver.takeMedicine('Metformin');

  driver.scheduler.permissions.notifications = true;
  await driver.reconcile();

  expect(driver.scheduler.deliveredRequests).toHaveLength(1);
});
