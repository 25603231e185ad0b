import {
  createDailyMedicine,
  createReminderDriver,
  MORNING_SLOT,
} from '../../../test/createReminderDriver';
import {getMemberData, startStore} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createEdit,
  createEditableMedicine,
  createOnceDaily,
} from '../../../test/factories/medicineChanges';
import {createStore, type AppStore} from '../../app/store/createStore';
import type {NotificationAction} from '../../shared/services/ReminderScheduler';
import {commitAction} from '../../shared/store/commitAction';
import {memberDeleted, memberReplaced} from '../entities/entitiesSlice';
import {handleNotificationEvent} from './handleNotificationEvent';
import {selectOpenedTarget} from './reminderStatusSlice';
import {selectSnoozedUntil} from './snooze';

const REMINDER_ID = `${MEMBER_ID}/2027-02-01T08:00/reminder`;
const COPY_MEMBER_ID = '88888888-8888-4888-8888-888888888888';

/** At 08:02, with the 08:00 reminder of Metformin and Ramipril displayed. */
const createDriver = async () => {
  const driver = await createReminderDriver({
    mutations: [
      ...createEditableMedicine(),
      ...createDailyMedicine('Ramipril', '08:00'),
    ],
    areMedicineNamesShown: true,
  });
  await driver.deliverAt('2027-02-01T08:02Z');
  return driver;
};

/** Handles the press in a new process, and returns a store loaded from storage afterwards. */
const pressWithAppClosed = async (action: NotificationAction) => {
  const {services, scheduler} = await createDriver();
  const event = scheduler.pressNotification(REMINDER_ID, action);
  await createStore(services).dispatch(handleNotificationEvent(event));
  return startStore(services);
};

const listAnswers = (store: AppStore, memberId?: string) => {
  const {doseEventsByDate, medicines} = getMemberData(store, memberId);
  return Object.values(doseEventsByDate)
    .flat()
    .map(
      event =>
        `${medicines[event.medicineId]?.name} ${event.timeOfDay} ${event.status}`,
    )
    .sort();
};

describe('Taken all', () => {
  const BOTH_TAKEN = ['Metformin 08:00 taken', 'Ramipril 08:00 taken'];

  test('is found in storage after a press with the app closed', async () => {
    const store = await pressWithAppClosed('takenAll');

    expect(listAnswers(store)).toEqual(BOTH_TAKEN);
  });

  test('records each dose once when the event is reported twice', async () => {
    const {store, scheduler} = await createDriver();
    const event = scheduler.pressNotification(REMINDER_ID, 'takenAll');

    await Promise.all([
      store.dispatch(handleNotificationEvent(event)),
      store.dispatch(handleNotificationEvent(event)),
    ]);

    expect(listAnswers(store)).toEqual(BOTH_TAKEN);
  });

  test('does not mark a medicine that the notification did not list', async () => {
    const driver = await createDriver();
    const event = driver.scheduler.pressNotification(REMINDER_ID, 'takenAll');
    await driver.applyMutations(createDailyMedicine('Warfarin', '08:00'));

    await driver.dispatch(handleNotificationEvent(event));

    expect(listAnswers(driver.store)).toEqual(BOTH_TAKEN);
  });

  test('marks a listed dose that an edit has moved to another time', async () => {
    const driver = await createDriver();
    const event = driver.scheduler.pressNotification(REMINDER_ID, 'takenAll');
    await driver.applyMutations([
      createEdit({schedules: createOnceDaily('09:00')}),
    ]);

    await driver.dispatch(handleNotificationEvent(event));

    expect(listAnswers(driver.store)).toEqual([
      'Metformin 09:00 taken',
      'Ramipril 08:00 taken',
    ]);
  });

  test('marks both local times that daylight saving makes coincide', async () => {
    const driver = await createReminderDriver({
      now: '2027-03-28T00:00Z',
      mutations: [
        ...createDailyMedicine('Metformin', '01:30'),
        ...createDailyMedicine('Ramipril', '02:30'),
      ],
      areMedicineNamesShown: true,
    });
    await driver.deliverAt('2027-03-28T01:30Z');

    await driver.pressNotification('takenAll');

    expect(listAnswers(driver.store)).toHaveLength(2);
  });

  test('shows a notification when the answer cannot be stored', async () => {
    const {services, scheduler, pressNotification} = await createDriver();
    jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('disk full'));

    await expect(pressNotification('takenAll')).rejects.toThrow('disk full');

    expect(await scheduler.listDisplayed()).toMatchObject([
      {title: 'Your answer was not saved'},
    ]);
  });

  test('is ignored for a member who was deleted', async () => {
    const {scheduler, dispatch} = await createDriver();
    const event = scheduler.pressNotification(REMINDER_ID, 'takenAll');
    await dispatch(commitAction(memberDeleted({memberId: MEMBER_ID})));

    await dispatch(handleNotificationEvent(event));

    expect(await scheduler.listDisplayed()).toEqual([]);
  });
});

describe('Snooze', () => {
  test('is found in storage after a press with the app closed', async () => {
    const store = await pressWithAppClosed('snooze');

    expect(selectSnoozedUntil(store.getState(), MORNING_SLOT)).toBe(
      Date.parse('2027-02-01T08:12Z'),
    );
  });

  test('is not extended when the event is reported twice', async () => {
    const driver = await createDriver();
    const event = await driver.pressNotification('snooze');
    await driver.setTime('2027-02-01T08:03Z');

    await driver.dispatch(handleNotificationEvent(event));

    expect(await driver.listPendingOn('2027-02-01')).toEqual([
      '2027-02-01T08:12Z snooze',
    ]);
  });

  test('can be repeated from the snoozed notification', async () => {
    const driver = await createDriver();
    await driver.pressNotification('snooze');
    await driver.deliverAt('2027-02-01T08:13Z');

    await driver.pressNotification('snooze');

    expect(await driver.listPendingOn('2027-02-01')).toEqual([
      '2027-02-01T08:23Z snooze',
    ]);
  });

  test('queues no navigation', async () => {
    const driver = await createDriver();

    await driver.pressNotification('snooze');

    expect(selectOpenedTarget(driver.store.getState())).toBeNull();
  });
});

describe('after the member is replaced by a copy', () => {
  const replaceMember = () =>
    commitAction(
      memberReplaced({memberId: MEMBER_ID, replacedByMemberId: COPY_MEMBER_ID}),
    );

  test('a running snooze still rings', async () => {
    const driver = await createDriver();
    await driver.pressNotification('snooze');

    await driver.dispatch(replaceMember());

    expect(await driver.deliverAt('2027-02-01T09:00Z')).toMatchObject([
      {id: `${COPY_MEMBER_ID}/2027-02-01T08:00/snooze`},
    ]);
  });

  test('Taken all on an earlier notification is recorded for the copy', async () => {
    const driver = await createDriver();
    const event = driver.scheduler.pressNotification(REMINDER_ID, 'takenAll');
    await driver.dispatch(replaceMember());

    await driver.dispatch(handleNotificationEvent(event));

    expect(listAnswers(driver.store, COPY_MEMBER_ID)).toHaveLength(2);
  });
});
