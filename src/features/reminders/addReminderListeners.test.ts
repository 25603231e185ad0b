import {
  createReminderDriver,
  MORNING_SLOT,
} from '../../../test/createReminderDriver';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {refreshDeviceState} from '../../shared/store/deviceSlice';
import {
  appBackgrounded,
  appForegrounded,
} from '../../shared/store/lifecycleActions';
import {snoozeSlot} from './snooze';

const startInForeground = async () => {
  const driver = await createReminderDriver({
    now: '2027-02-01T08:02Z',
    mutations: createMedicineMutations(),
  });
  jest.useFakeTimers();
  driver.store.dispatch(appForegrounded());
  await jest.runOnlyPendingTimersAsync();
  return {...driver, schedule: jest.spyOn(driver.scheduler, 'schedule')};
};

afterEach(() => jest.useRealTimers());

test('in the foreground, a change is scheduled only after a timer', async () => {
  const {store, schedule} = await startInForeground();

  await store.dispatch(snoozeSlot(MORNING_SLOT));
  await jest.advanceTimersByTimeAsync(0);
  expect(schedule).not.toHaveBeenCalled();

  await jest.runOnlyPendingTimersAsync();
  expect(schedule).toHaveBeenCalled();
});

test('entering the background schedules a change without a timer', async () => {
  const {store, listPendingOn} = await startInForeground();
  await store.dispatch(snoozeSlot(MORNING_SLOT));

  store.dispatch(appBackgrounded());
  await jest.advanceTimersByTimeAsync(0);

  expect(await listPendingOn('2027-02-01')).toEqual([
    '2027-02-01T08:12Z snooze',
  ]);
});

test.each([
  ['advances a minute', '2027-02-01T08:03Z', 0],
  ['is set forward', '2027-02-01T08:10Z', 60],
  ['is set back', '2027-02-01T07:02Z', 60],
])(
  'when the clock %s to %s, %d requests are recreated',
  async (_name, now, expectedCount) => {
    const {store, services, schedule} = await startInForeground();

    services.clock.time = Date.parse(now);
    store.dispatch(refreshDeviceState());
    await jest.runOnlyPendingTimersAsync();

    expect(schedule).toHaveBeenCalledTimes(expectedCount);
  },
);
