import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {getStockQuantity, listDoseStatuses} from '../../../test/doseQueries';
import {appendAnswers, createMedicineAt} from '../../../test/factories/answers';
import {
  createDailySchedules,
  createMedicineMutations,
} from '../../../test/factories/medicines';
import {pressControl, renderApp} from '../../../test/renderApp';
import {reconcileNotifications} from '../../features/reminders/reconcileNotifications';

test('Taken at 00:20 answers the previous day’s 23:30 dose', async () => {
  const {store} = await renderApp({
    now: '2027-02-02T00:20Z',
    mutations: createMedicineAt('23:30'),
  });

  await pressControl('Taken');

  expect(listDoseStatuses(store, '2027-02-01')).toEqual(['taken']);
  expect(listDoseStatuses(store, '2027-02-02')).toEqual(['pending']);
});

test('resuming the next morning shows the new date and its due dose', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const {services} = await renderApp({
    now: '2027-02-01T22:00Z',
    mutations: appendAnswers(createMedicineAt('08:00'), ['2027-02-01T08:00']),
  });

  services.clock.time = Date.parse('2027-02-02T08:05Z');
  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByText('Tuesday 2 February')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Today at 8:00 AM: Due now'}),
  ).toBeOnTheScreen();
});

test('two taps on Taken answer one dose', async () => {
  const {store, services} = await renderApp({
    now: '2027-02-01T08:02Z',
    mutations: createMedicineMutations({
      id: 'metformin',
      stockQty: 10,
      version: {schedules: createDailySchedules('08:00', '20:00')},
    }),
  });
  const button = screen.getByRole('button', {name: 'Taken'});

  await act(async () => {
    await fireEvent.press(button);
    services.clock.time += 300;
    await fireEvent.press(button);
  });

  expect(screen.queryByLabelText('Taken')).toBeNull();
  expect(listDoseStatuses(store, '2027-02-01')).toEqual(['taken', 'pending']);
  expect(getStockQuantity(store, 'metformin')).toBe(9);
});

describe('Taken at 16:45 for an 18:00 dose', () => {
  const options = {
    now: '2027-02-01T16:45Z',
    mutations: createMedicineAt('18:00'),
  };

  test('asks for confirmation and names the time', async () => {
    const {store} = await renderApp(options);

    await pressControl('Taken');

    expect(
      screen.getByText('This medicine is due at 6:00 PM.'),
    ).toBeOnTheScreen();
    expect(listDoseStatuses(store, '2027-02-01')).toEqual(['pending']);
  });

  test('cancels the 18:00 notification once confirmed', async () => {
    const {store, services, setTime} = await renderApp(options);

    await pressControl('Taken');
    await pressControl('Mark as taken now');
    await act(() => store.dispatch(reconcileNotifications()));
    await setTime('2027-02-01T18:00Z');

    expect(await services.reminderScheduler.deliverDueRequests()).toEqual([]);
  });
});

test('Taken all leaves a skipped medicine skipped', async () => {
  const mutations = appendAnswers(
    [
      ...createMedicineMutations(),
      ...createMedicineMutations({name: 'Ramipril'}),
    ],
    ['2027-02-01T08:00'],
    {status: 'skipped', medicineName: 'Metformin'},
  );
  const {store} = await renderApp({now: '2027-02-01T08:10Z', mutations});

  await pressControl('Taken all');

  expect(listDoseStatuses(store, '2027-02-01')).toEqual(['skipped', 'taken']);
});
