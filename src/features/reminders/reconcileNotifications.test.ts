import {
  createDailyMedicine,
  createReminderDriver,
  describeRequest,
  flushListeners,
} from '../../../test/createReminderDriver';
import {startStore} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {commitAction} from '../../shared/store/commitAction';
import {memberNotificationsChanged} from '../members/memberSettingsSlice';
import {scheduleTestReminder} from './messageNotifications';
import {reminderSoundChanged} from './remindersSlice';
import {selectReminderProblem} from './selectors';

const createDriver = () =>
  createReminderDriver({
    mutations: [
      ...createDailyMedicine('Metformin', '08:00'),
      ...createDailyMedicine('Ramipril', '08:00'),
    ],
    areMedicineNamesShown: true,
  });

type Driver = Awaited<ReturnType<typeof createDriver>>;

describe('pending requests', () => {
  test('schedules nothing when the plan is unchanged', async () => {
    const driver = await createDriver();
    const schedule = jest.spyOn(driver.scheduler, 'schedule');

    await driver.reconcile();

    expect(schedule).not.toHaveBeenCalled();
  });

  test.each([
    ['a process start', ({services}: Driver) => startStore(services)],
    [
      'a permission change',
      ({scheduler, reconcile}: Driver) => {
        scheduler.permissions.exactAlarms = false;
        return reconcile();
      },
    ],
    [
      'a zone change',
      ({services, setTime}: Driver) => {
        services.deviceLocale.timeZone = 'Europe/Lisbon';
        return setTime('2027-02-01T07:01Z');
      },
    ],
  ])('recreates every request after %s', async (_name, applyChange) => {
    const driver = await createDriver();
    const schedule = jest.spyOn(driver.scheduler, 'schedule');

    await applyChange(driver);
    await flushListeners();

    expect(schedule).toHaveBeenCalledTimes(60);
  });

  test('concurrent calls share one run', async () => {
    const driver = await createDriver();
    const listPending = jest.spyOn(driver.scheduler, 'listPending');

    await Promise.all([driver.reconcile(), driver.reconcile()]);

    expect(listPending).toHaveBeenCalledTimes(1);
  });

  test('a change made during a run is applied by the next', async () => {
    const {scheduler, dispatch, store} = await createDriver();
    jest
      .spyOn(scheduler, 'schedule')
      .mockImplementationOnce(() =>
        store.dispatch(commitAction(reminderSoundChanged('marimba'))),
      );

    await dispatch(commitAction(reminderSoundChanged('bell')));

    const sounds = (await scheduler.listPending()).map(({sound}) => sound);
    expect(new Set(sounds)).toEqual(new Set(['marimba']));
  });

  test('one failed request is shown and does not stop the others', async () => {
    const {scheduler, dispatch, store} = await createDriver();
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error());

    await dispatch(commitAction(reminderSoundChanged('bell')));

    const pending = await scheduler.listPending();
    expect(pending.filter(({sound}) => sound === 'bell')).toHaveLength(59);
    expect(selectReminderProblem(store.getState())).toBe('scheduleFailed');
  });

  test('schedules although the permissions cannot be read', async () => {
    const driver = await createDriver();
    jest
      .spyOn(driver.scheduler, 'getPermissions')
      .mockRejectedValue(new Error());

    await driver.applyMutations(createDailyMedicine('Warfarin', '18:00'));

    expect(await driver.listPendingOn('2027-02-01')).toContain(
      '2027-02-01T18:00Z reminder',
    );
  });

  test('keeps every request when the stored state cannot be read', async () => {
    const {services, scheduler} = await createDriver();
    jest
      .spyOn(services.keyValueStorage, 'getMany')
      .mockRejectedValue(new Error('locked'));

    await expect(startStore(services)).rejects.toThrow('locked');
    await flushListeners();

    expect(await scheduler.listPending()).toHaveLength(60);
  });

  test('keeps an overdue request while its dose is pending', async () => {
    const driver = await createDriver();
    await driver.setTime('2027-02-01T08:05Z');

    await driver.reconcile();

    expect(await driver.listPendingOn('2027-02-01')).toContain(
      '2027-02-01T08:00Z reminder',
    );
  });

  test('cancels an overdue request once its dose is missed', async () => {
    const driver = await createDriver();
    await driver.setTime('2027-02-01T11:00Z');

    await driver.reconcile();

    expect(await driver.listPendingOn('2027-02-01')).toEqual([]);
  });

  test('keeps the test reminder', async () => {
    const driver = await createDriver();
    await driver.dispatch(scheduleTestReminder());

    await driver.reconcile();

    expect(await driver.deliverAt('2027-02-01T07:00:10Z')).toMatchObject([
      {id: 'test'},
    ]);
  });

  test('cancels the requests of a member who does not ring on this phone', async () => {
    const {scheduler, dispatch} = await createDriver();

    await dispatch(
      commitAction(
        memberNotificationsChanged({memberId: MEMBER_ID, isEnabled: false}),
      ),
    );

    expect(await scheduler.listPending()).toEqual([]);
  });

  test('clearing the state removes pending and displayed notifications', async () => {
    const {scheduler, store, deliverAt} = await createDriver();
    await deliverAt('2027-02-01T08:00Z');

    await store.extra.persistence.clearState();
    await flushListeners();

    expect(await scheduler.listPending()).toEqual([]);
    expect(await scheduler.listDisplayed()).toEqual([]);
  });
});

describe('displayed notifications', () => {
  test('removes one whose doses are all answered', async () => {
    const driver = await createDriver();
    await driver.deliverAt('2027-02-01T08:00Z');

    await driver.takeMedicine('Metformin');
    await driver.takeMedicine('Ramipril');

    expect(await driver.scheduler.listDisplayed()).toEqual([]);
  });

  test('removes an answered medicine from the text without ringing again', async () => {
    const driver = await createDriver();
    await driver.deliverAt('2027-02-01T08:00Z');

    await driver.takeMedicine('Metformin');

    expect(await driver.scheduler.listDisplayed()).toMatchObject([
      {body: 'Ramipril 500 mg: 1 tablet'},
    ]);
    expect(driver.scheduler.deliveredRequests).toHaveLength(1);
  });

  test('keeps only the latest of a slot', async () => {
    const driver = await createDriver();
    await driver.deliverAt('2027-02-01T08:30Z');

    await driver.reconcile();

    expect(
      (await driver.scheduler.listDisplayed()).map(describeRequest),
    ).toEqual(['2027-02-01T08:30Z followUp30']);
  });

  test('keeps only the latest 16 of a month that was ignored', async () => {
    const driver = await createDriver();
    await driver.deliverAt('2027-02-28T08:00Z');

    await driver.reconcile();

    const displayed = await driver.scheduler.listDisplayed();
    expect(displayed).toHaveLength(16);
    expect(displayed.map(describeRequest)[0]).toBe(
      '2027-02-13T08:00Z reminder',
    );
  });

  test('gives a missed slot its date and no buttons', async () => {
    const driver = await createDriver();
    await driver.deliverAt('2027-02-01T11:00Z');

    await driver.reconcile();

    expect(await driver.scheduler.listDisplayed()).toMatchObject([
      {
        body: 'Not marked on Monday 1\u00A0February. Tap to say what happened.',
        actions: [],
      },
    ]);
  });
});
