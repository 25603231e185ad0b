import {act, screen} from '@testing-library/react-native';
import {listDoseStatuses} from '../../../test/doseQueries';
import {appendAnswers} from '../../../test/factories/answers';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {openRoute, pressControl, renderApp} from '../../../test/renderApp';
import {reconcileNotifications} from '../../features/reminders/reconcileNotifications';

const TAKEN_ON_MONDAY = appendAnswers(
  createMedicineMutations(),
  ['2027-02-01T08:00'],
  {userId: 'anil'},
);

const openHistory = () =>
  openRoute('Tabs', {screen: 'Reminders', params: {tab: 'history'}});

describe('two medicines at 08:00 daily', () => {
  const mutations = [
    ...createMedicineMutations(),
    ...createMedicineMutations({name: 'Ramipril', version: {strength: '5 mg'}}),
  ];

  test('acceptance check 3: Upcoming shows one 08:00 row a day, listing both', async () => {
    await renderApp({mutations});

    await pressControl('Reminders', 'tab');
    await pressControl('Upcoming', 'tab');

    expect(screen.getAllByText('8:00 AM')).toHaveLength(7);
    expect(
      screen.getAllByRole('button', {
        name: '8:00 AM. 2 medicines. Metformin 500 mg, 1 tablet. Ramipril 5 mg, 1 tablet',
      }),
    ).toHaveLength(7);
  });

  test('acceptance check 3: one notification fires at 08:00', async () => {
    const {store, services, setTime} = await renderApp({mutations});
    await act(() => store.dispatch(reconcileNotifications()));

    await setTime('2027-02-01T08:00Z');

    expect(await services.reminderScheduler.deliverDueRequests()).toHaveLength(
      1,
    );
  });
});

test('acceptance check 5: a dose untouched for 3 hours is missed in History and lowers adherence', async () => {
  const {setTime} = await renderApp({
    now: '2027-02-02T10:59Z',
    mutations: TAKEN_ON_MONDAY,
  });
  await openHistory();
  expect(screen.getByText('100%')).toBeOnTheScreen();

  await setTime('2027-02-02T11:00Z');

  expect(
    screen.getByRole('button', {name: /^8:00 AM. Missed/}),
  ).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('a row opens its Dose screen', async () => {
  await renderApp({mutations: createMedicineMutations()});

  await pressControl('Reminders', 'tab');
  await pressControl(/^8:00 AM/);

  expect(screen.getByText('Your morning medicine')).toBeOnTheScreen();
});

test('History undoes an answer within 24 hours', async () => {
  const {store} = await renderApp({
    now: '2027-02-02T08:01Z',
    mutations: TAKEN_ON_MONDAY,
  });
  await openHistory();

  await pressControl('Undo: yesterday at 8:00 AM');

  expect(listDoseStatuses(store)).toEqual(['missed']);
});

test('History offers no Undo after 24 hours', async () => {
  await renderApp({now: '2027-02-02T08:02Z', mutations: TAKEN_ON_MONDAY});
  await openHistory();

  expect(screen.getByText('Taken at 8:02 AM')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Undo/})).toBeNull();
});

test('History names who answered for a linked member', async () => {
  const link = {
    ownerName: 'Margaret',
    linkedUserId: 'anil',
    linkedUserName: 'Anil',
    isLinkedUserPatient: false,
    peerSyncedVersion: 0,
    peerSyncedAt: null,
  };
  await renderApp({
    now: '2027-02-01T12:00Z',
    members: [
      {member: {linkStatus: 'linked', link}, mutations: TAKEN_ON_MONDAY},
    ],
  });

  await openHistory();

  expect(
    screen.getByText('Taken at 8:02 AM, marked by Anil'),
  ).toBeOnTheScreen();
});

test('History crosses a gap of three years in one step', async () => {
  await renderApp({
    now: '2030-02-01T12:00Z',
    mutations: createMedicineMutations({version: {endDate: '2027-02-03'}}),
  });
  await openHistory();

  await pressControl('Show February 2027');

  expect(
    screen.getByRole('heading', {name: 'Wednesday, 3 February 2027'}),
  ).toBeOnTheScreen();
});

test('History opens a chosen month of an earlier year', async () => {
  await renderApp({
    now: '2029-02-01T07:00Z',
    mutations: createMedicineMutations(),
  });
  await openHistory();

  await pressControl('Last 30 days. Choose a month');
  await pressControl('2027', 'radio');
  await pressControl('June 2027', 'radio');

  expect(
    screen.getByRole('heading', {name: 'Wednesday, 30 June 2027'}),
  ).toBeOnTheScreen();
});
