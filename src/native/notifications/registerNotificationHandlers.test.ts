import {EventType} from '@notifee/react-native/dist/types/Notification';
import {getMemberData, startStore} from '../../../test/createTestStore';
import {startNotifeeAdapter} from '../../../test/startNotifeeAdapter';
import {selectOpenedTarget} from '../../features/reminders/reminderStatusSlice';

afterEach(() => jest.restoreAllMocks());

const pressTakenAll = async (platform: 'ios' | 'android') => {
  const adapter = await startNotifeeAdapter(platform);
  await adapter.emitBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: {
      notification: adapter.firstTrigger?.notification,
      pressAction: {id: 'takenAll'},
    },
  });
  return adapter;
};

test('Taken all is stored before the background handler resolves', async () => {
  const {services} = await pressTakenAll('android');

  const {doseEventsByDate} = getMemberData(await startStore(services));

  expect(doseEventsByDate['2027-02-01']).toMatchObject([{status: 'taken'}]);
});

test.each([
  ['ios', true],
  ['android', false],
] as const)(
  'on %s, Taken all opens the Dose screen: %s',
  async (platform, expected) => {
    const {store} = await pressTakenAll(platform);

    expect(selectOpenedTarget(store.getState()) !== null).toBe(expected);
  },
);

test.each([
  ['a tap', {id: 'default'}, true],
  ['a restored activity', undefined, false],
])('an initial notification from %s', async (_name, pressAction, isOpened) => {
  const {store, nativeModule, firstTrigger, registerHandlers} =
    await startNotifeeAdapter('android');
  nativeModule.getInitialNotification.mockResolvedValue({
    notification: firstTrigger?.notification,
    pressAction,
  });

  await registerHandlers();

  expect(selectOpenedTarget(store.getState()) !== null).toBe(isOpened);
});

test.each([
  ['a delivery restores', EventType.DELIVERED, 3],
  [
    'a created trigger does not restore',
    EventType.TRIGGER_NOTIFICATION_CREATED,
    0,
  ],
])('%s missing requests', async (_name, type, expectedCount) => {
  const {nativeModule, firstTrigger, emitBackgroundEvent} =
    await startNotifeeAdapter('android');
  nativeModule.triggers.clear();

  await emitBackgroundEvent({
    type,
    detail: {notification: firstTrigger?.notification},
  });

  expect(nativeModule.triggers.size).toBe(expectedCount);
});

test('a background fetch restores missing requests and finishes its task', async () => {
  const {nativeModule, backgroundFetch} = await startNotifeeAdapter('android');
  const [runHeadlessTask] = backgroundFetch.registerHeadlessTask.mock.calls[0];
  nativeModule.triggers.clear();

  await runHeadlessTask({taskId: 'fetch', timeout: false});

  expect(nativeModule.triggers.size).toBe(3);
  expect(backgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
