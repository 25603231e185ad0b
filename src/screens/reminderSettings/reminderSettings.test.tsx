import {act, screen} from '@testing-library/react-native';
import {
  createDailyMedicine,
  createReminderDriver,
  MORNING_SLOT,
} from '../../../test/createReminderDriver';
import {getMemberData} from '../../../test/createTestStore';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {openRoute, pressControl, renderStore} from '../../../test/renderApp';
import {navigationRef} from '../../app/navigation/RootStack';
import {handleNotificationEvent} from '../../features/reminders/handleNotificationEvent';
import type {ReminderPermissions} from '../../shared/services/ReminderScheduler';

const PARENT_ID = '33333333-3333-4333-8333-333333333333';

type RenderOptions = Parameters<typeof createReminderDriver>[0] & {
  permissions?: ReminderPermissions;
};

const renderDriver = async ({permissions, ...options}: RenderOptions = {}) => {
  const driver = await createReminderDriver({
    mutations: createDailyMedicine('Metformin', '08:00', '20:00'),
    ...options,
  });
  Object.assign(driver.scheduler.permissions, permissions);
  await driver.reconcile();
  await renderStore(driver.store);
  return driver;
};

const listRouteNames = () =>
  navigationRef.getRootState()?.routes.map(route => route.name);

describe('set-up', () => {
  const NEW_PHONE = {
    isReminderSetupComplete: false,
    permissions: {notifications: false},
  };

  test('asks for permission and applies the choice of names', async () => {
    const driver = await renderDriver(NEW_PHONE);

    await pressControl(/Set up reminders$/);
    await pressControl('Turn on reminders');
    await pressControl(/^Show the names/, 'radio');
    await pressControl('Done');
    await act(driver.reconcile);

    expect(screen.queryByText(/^Set up reminders/)).toBeNull();
    expect(
      await act(() => driver.deliverAt('2027-02-01T08:00Z')),
    ).toMatchObject([{body: 'Metformin 500 mg: 1 tablet'}]);
  });

  test('a denied prompt leaves a banner on Home', async () => {
    const {scheduler} = await renderDriver(NEW_PHONE);
    scheduler.isPromptAccepted = false;

    await pressControl(/Set up reminders$/);
    await pressControl('Turn on reminders');
    await pressControl('Not now');
    await pressControl('Done');

    expect(screen.getByText('Reminders cannot ring')).toBeVisible();
  });
});

test('Reminders shows a banner above its list while notifications are denied', async () => {
  await renderDriver({permissions: {notifications: false}});

  await pressControl('Reminders', 'tab');

  expect(screen.getByText('Reminders cannot ring')).toBeVisible();
  expect(
    screen.getByRole('button', {name: /^8:00 PM.*Metformin/}),
  ).toBeVisible();
});

describe('Check my reminders', () => {
  test('says until when reminders are set', async () => {
    await renderDriver();

    await openRoute('ReminderCheck');

    expect(
      screen.getByText('Reminders are set until Saturday 27 February'),
    ).toBeVisible();
  });

  test.each([
    ['notifications', 'Allow notifications'],
    ['sound', 'Turn the sound on'],
    ['exactAlarms', 'Allow alarms'],
    ['battery', 'Open battery settings'],
  ])('opens the setting for %s', async (name, buttonName) => {
    const {scheduler} = await renderDriver({permissions: {[name]: false}});
    scheduler.isPromptAccepted = false;
    await openRoute('ReminderCheck');

    await pressControl(buttonName);

    expect(scheduler.openedSettings).toEqual([name]);
  });

  test('sends a test reminder after 10 seconds', async () => {
    const {scheduler} = await renderDriver();
    await openRoute('ReminderCheck');

    await pressControl('Send a test reminder');

    expect((await scheduler.listPending())[0]).toMatchObject({
      title: 'Your test reminder',
      triggerAt: Date.parse('2027-02-01T07:00:10Z'),
    });
  });
});

test('choosing a sound plays it', async () => {
  const {scheduler} = await renderDriver();
  await openRoute('ReminderSound');

  await pressControl('Marimba', 'radio');

  expect(scheduler.deliveredRequests).toMatchObject([{sound: 'marimba'}]);
});

test('a reminder that is already set uses the chosen sound', async () => {
  const driver = await renderDriver();
  await openRoute('ReminderSound');

  await pressControl(/^Marimba/, 'radio');
  await act(driver.reconcile);

  expect(await act(() => driver.deliverAt('2027-02-01T08:00Z'))).toMatchObject([
    {sound: 'marimba'},
  ]);
});

test('the time-zone question states the gap and applies the choice', async () => {
  const driver = await renderDriver({now: '2027-02-01T08:02Z'});
  await act(() => driver.takeMedicine('Metformin'));
  driver.services.deviceLocale.timeZone = 'America/New_York';
  await act(() => driver.setTime('2027-02-01T17:00Z'));

  await pressControl(/Keep or change$/);
  await pressControl(
    'Use New York times. Next reminder: Today at 8:00 PM. 16 hours 58 minutes after the last dose (Today at 3:02 AM)',
    'radio',
  );
  await pressControl('Save');

  expect(getMemberData(driver.store).member.timeZone).toBe('America/New_York');
});

describe('a tapped notification', () => {
  test('opens its own member and slot once the app has started', async () => {
    const driver = await createReminderDriver({
      members: [
        {},
        {
          member: {id: PARENT_ID, name: 'Dad', relation: 'parent'},
          mutations: createMedicineMutations(),
        },
      ],
    });
    await driver.deliverAt('2027-02-03T12:00Z');
    await driver.pressNotification();

    await renderStore(driver.store);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Dose',
      params: {...MORNING_SLOT, memberId: PARENT_ID},
    });
  });

  test('opens one screen when the tap is reported twice', async () => {
    const driver = await renderDriver();
    await act(() => driver.deliverAt('2027-02-01T08:00Z'));
    const event = await act(() => driver.pressNotification());

    await act(() => driver.dispatch(handleNotificationEvent(event)));

    expect(listRouteNames()).toEqual(['Tabs', 'Dose']);
  });

  test('opens Refill for low stock', async () => {
    const driver = await renderDriver({
      mutations: createMedicineMutations({stockQty: 3}),
    });

    await act(() => driver.pressNotification());

    expect(listRouteNames()).toEqual(['Tabs', 'Refill']);
  });
});
