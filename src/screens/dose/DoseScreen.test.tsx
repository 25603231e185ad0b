import {screen} from '@testing-library/react-native';
import type {TestStoreOptions} from '../../../test/createTestStore';
import {
  getStockQuantity,
  listDoseStatuses,
  listStoredDoses,
} from '../../../test/doseQueries';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineAt} from '../../../test/factories/answers';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const TWO_MEDICINES = [
  ...createMedicineMutations({id: 'metformin', stockQty: 10}),
  ...createMedicineMutations({
    id: 'ramipril',
    name: 'Ramipril',
    stockQty: 10,
    version: {strength: '5 mg'},
  }),
];

const openMorningSlot = async (
  options: TestStoreOptions = {},
  memberId = MEMBER_ID,
) => {
  const app = await renderApp({
    now: '2027-02-01T08:02Z',
    mutations: TWO_MEDICINES,
    ...options,
  });
  await openRoute('Dose', {
    memberId,
    localDate: '2027-02-01',
    timeOfDay: '08:00',
  });
  return app;
};

test('acceptance check 4: Taken all marks both medicines taken and leaves 9 of each', async () => {
  const {store} = await openMorningSlot();

  await pressControl('Taken all');

  expect(listDoseStatuses(store)).toEqual(['taken', 'taken']);
  expect(getStockQuantity(store, 'metformin')).toBe(9);
  expect(getStockQuantity(store, 'ramipril')).toBe(9);
});

test('each medicine has its own Taken and Skip', async () => {
  const {store} = await openMorningSlot();

  await pressControl('Skip: Metformin 500 mg');
  await pressControl('Taken: Ramipril 5 mg');

  expect(listDoseStatuses(store)).toEqual(['skipped', 'taken']);
});

test('Undo affects one medicine', async () => {
  const {store} = await openMorningSlot();

  await pressControl('Taken all');
  await pressControl('Undo: Ramipril 5 mg');

  expect(listDoseStatuses(store)).toEqual(['taken', 'pending']);
});

test('Snooze 10 min closes the screen with the slot snoozed', async () => {
  await openMorningSlot();

  await pressControl('Snooze 10 min');

  expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
  expect(screen.getByText('Snoozed until 8:12 AM')).toBeOnTheScreen();
});

test('an answer exactly 60 minutes early needs no confirmation', async () => {
  const {store} = await openMorningSlot({now: '2027-02-01T07:00Z'});

  await pressControl('Taken all');

  expect(listDoseStatuses(store)).toEqual(['taken', 'taken']);
});

test('cancelling the confirmation of an early Skip stores nothing', async () => {
  const {store} = await openMorningSlot({now: '2027-02-01T06:59Z'});

  await pressControl('Skip: Metformin 500 mg');
  await pressControl('Cancel');

  expect(listDoseStatuses(store)).toEqual(['pending', 'pending']);
});

test('answers the route’s member while another is selected', async () => {
  const dad = {
    member: {id: 'dad', name: 'Dad', relation: 'parent' as const},
    mutations: createMedicineMutations(),
  };
  const {store} = await openMorningSlot(
    {members: [{mutations: TWO_MEDICINES}, dad]},
    'dad',
  );

  await pressControl('Taken');

  expect(screen.getByText('Dad’s morning medicine')).toBeOnTheScreen();
  expect(listDoseStatuses(store, '2027-02-01', 'dad')).toEqual(['taken']);
  expect(listDoseStatuses(store)).toEqual(['pending', 'pending']);
});

test('explains a slot that no longer exists', async () => {
  await openMorningSlot({mutations: createMedicineAt('09:00')});

  expect(screen.getByText('Nothing is listed for this time')).toBeOnTheScreen();
});

test('explains a member that no longer exists', async () => {
  await openMorningSlot({}, 'deleted-member');

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

describe('a missed dose recorded at 12:00', () => {
  const saveTakenHour = async (hour: string) => {
    const {store} = await openMorningSlot({now: '2027-02-01T12:00Z'});
    await pressControl('I did take it: Metformin 500 mg');
    await pressControl('At another time', 'radio');
    await enterText('Time: hour', hour);
    await pressControl('Save');
    return store;
  };

  test('stores the time that was entered', async () => {
    const store = await saveTakenHour('9');

    expect(listStoredDoses(store)).toMatchObject([
      {answer: {takenAt: Date.parse('2027-02-01T09:00Z')}},
      {answer: null},
    ]);
  });

  test('refuses a time in the future', async () => {
    const store = await saveTakenHour('13');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^That time has not come yet/,
    );
    expect(listDoseStatuses(store)).toEqual(['missed', 'missed']);
  });
});

test('shows today’s due dose in place of a screen left open since yesterday', async () => {
  const {setTime} = await openMorningSlot();
  await pressControl('Taken all');

  await setTime('2027-02-02T08:05Z');

  expect(screen.getByRole('button', {name: 'Taken all'})).toBeOnTheScreen();
});

test('keeps a due dose on screen when the next one becomes due', async () => {
  const {setTime} = await openMorningSlot({
    mutations: createMedicineAt('08:00', '08:30'),
  });

  await setTime('2027-02-01T08:30Z');

  expect(screen.getByRole('heading', {name: /^8:00/})).toBeOnTheScreen();
});

test('keeps a missed dose on screen that was opened while another was due', async () => {
  await openMorningSlot({now: '2027-02-02T08:05Z'});

  expect(
    screen.getByRole('button', {name: 'I did take them'}),
  ).toBeOnTheScreen();
});
