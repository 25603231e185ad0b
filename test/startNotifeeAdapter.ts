import type {Event} from '@notifee/react-native';
import {flushListeners} from './createReminderDriver';
import {createTestStore} from './createTestStore';
import {createStore} from '../src/app/store/createStore';
import {medicineNamesShownChanged} from '../src/features/reminders/remindersSlice';
import type {ReminderScheduler} from '../src/shared/services/ReminderScheduler';
import {commitAction} from '../src/shared/store/commitAction';
import {createMedicineMutations} from './factories/medicines';
import {createFakeNotifeeModule} from './fakes/createFakeNotifeeModule';

const NOW = '2027-02-01T07:00Z';

/** Loads the adapter and the real Notifee for `platform`, over a stored medicine at 08:00. */
export const startNotifeeAdapter = async (platform: 'ios' | 'android') => {
  const {services, store: seededStore} = await createTestStore({
    now: NOW,
    mutations: createMedicineMutations({
      name: 'A&D <forte>',
      version: {endDate: '2027-02-01'},
    }),
  });
  await seededStore.dispatch(commitAction(medicineNamesShownChanged(true)));
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));

  // Notifee reads the platform and its native module when it is imported.
  jest.resetModules();
  const nativeModule = createFakeNotifeeModule();
  const backgroundFetch = {
    STATUS_AVAILABLE: 2,
    status: jest.fn(async () => 2),
    configure: jest.fn(async () => 2),
    registerHeadlessTask: jest.fn(),
    finish: jest.fn(),
  };
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest.doMock('react-native-background-fetch', () => backgroundFetch);
  const notifee = require('@notifee/react-native').default;
  const onBackgroundEvent = jest.fn();
  notifee.onBackgroundEvent = onBackgroundEvent;

  const scheduler: ReminderScheduler =
    require('../src/native/notifications/notifeeReminderScheduler').notifeeReminderScheduler;
  const {
    registerNotificationHandlers,
  } = require('../src/native/notifications/registerNotificationHandlers');
  const store = createStore({...services, reminderScheduler: scheduler});
  const registerHandlers = () => {
    registerNotificationHandlers(store);
    return flushListeners();
  };
  await registerHandlers();
  await store.extra.persistence.loadState();
  await flushListeners();

  return {
    store,
    services,
    scheduler,
    nativeModule,
    backgroundFetch,
    registerHandlers,
    firstTrigger: [...nativeModule.triggers.values()][0],
    emitBackgroundEvent: (event: Event): Promise<void> =>
      onBackgroundEvent.mock.calls[0][0](event),
  };
};
