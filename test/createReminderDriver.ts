import {answerDoses} from '../src/features/doses/answerDoses';
import {listSlotDoses} from '../src/features/doses/slots';
import {commitMutations} from '../src/features/entities/commitMutations';
import {handleNotificationEvent} from '../src/features/reminders/handleNotificationEvent';
import {reconcileNotifications} from '../src/features/reminders/reconcileNotifications';
import {medicineNamesShownChanged} from '../src/features/reminders/remindersSlice';
import type {Mutation} from '../src/shared/api/types';
import type {
  NotificationAction,
  NotificationRequest,
} from '../src/shared/services/ReminderScheduler';
import {commitAction} from '../src/shared/store/commitAction';
import {refreshDeviceState} from '../src/shared/store/deviceSlice';
import type {AppThunk} from '../src/shared/store/types';
import {
  createTestStore,
  getMemberData,
  type TestStoreOptions,
} from './createTestStore';
import {MEMBER_ID} from './factories/accounts';
import {
  createDailySchedules,
  createMedicineMutations,
} from './factories/medicines';

export const MORNING_SLOT = {
  memberId: MEMBER_ID,
  localDate: '2027-02-01',
  timeOfDay: '08:00',
};

export const createDailyMedicine = (name: string, ...times: string[]) =>
  createMedicineMutations({
    name,
    version: {schedules: createDailySchedules(...times)},
  });

export const formatInstant = (instant: number) =>
  `${new Date(instant).toISOString().slice(0, 16)}Z`;

/** "2027-02-01T08:15Z followUp15". */
export const describeRequest = ({id, triggerAt}: NotificationRequest) =>
  `${formatInstant(triggerAt)} ${id.split('/').at(-1)}`;

/** The fakes use no timers, so every listener has finished by the next macrotask. */
export const flushListeners = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

/** A store with no component mounted. Each method resolves after the store's listeners. */
export const createReminderDriver = async ({
  areMedicineNamesShown = false,
  ...options
}: TestStoreOptions & {areMedicineNamesShown?: boolean}) => {
  const {store, services} = await createTestStore(options);
  const scheduler = services.reminderScheduler;

  const dispatch = async (thunk: AppThunk<unknown>) => {
    await store.dispatch(thunk);
    await flushListeners();
  };
  const setTime = (now: string) => {
    services.clock.time = Date.parse(now);
    return dispatch(refreshDeviceState());
  };
  await dispatch(
    commitAction(medicineNamesShownChanged(areMedicineNamesShown)),
  );

  return {
    store,
    services,
    scheduler,
    dispatch,
    setTime,
    reconcile: () => dispatch(reconcileNotifications()),
    applyMutations: (mutations: Mutation[]) =>
      dispatch(commitMutations(MEMBER_ID, () => mutations)),
    /** Fires the due requests without waking the app, as iOS does. */
    deliverAt: async (now: string) => {
      await setTime(now);
      return scheduler.deliverDueRequests();
    },
    /** Presses the oldest displayed notification. */
    pressNotification: async (action?: NotificationAction) => {
      const [request] = await scheduler.listDisplayed();
      const event = scheduler.pressNotification(request?.id ?? '', action);
      await dispatch(handleNotificationEvent(event));
      return event;
    },
    takeMedicine: (name: string, slotId = MORNING_SLOT) => {
      const doseKeys = listSlotDoses(getMemberData(store), slotId, 0)
        .filter(dose => dose.medicine.name === name)
        .map(dose => dose.key);
      return dispatch(answerDoses(slotId, {status: 'taken', doseKeys}));
    },
    /** Describes the pending requests on one UTC date. */
    listPendingOn: async (date: string) =>
      (await scheduler.listPending())
        .map(describeRequest)
        .filter(description => description.startsWith(date)),
  };
};
