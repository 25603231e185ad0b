import {screen} from '@testing-library/react-native';
import {
  getStockQuantity,
  listDoseStatuses,
  listStoredDoses,
} from '../../../test/doseQueries';
import {createMedicineAt} from '../../../test/factories/answers';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {enterText, pressControl, renderApp} from '../../../test/renderApp';

const NOW = '2027-02-01T08:02Z';
const TWO_MEDICINES = [
  ...createMedicineMutations(),
  ...createMedicineMutations({name: 'Ramipril', stockQty: 6}),
];

test('a new account is offered a first medicine and a first record', async () => {
  await renderApp();

  expect(
    screen.getByRole('button', {name: 'Add a medicine'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'No records yet — add your first'}),
  ).toBeOnTheScreen();
});

test('one tap marks a combined slot taken', async () => {
  const {store} = await renderApp({now: NOW, mutations: TWO_MEDICINES});

  await pressControl('Taken all');

  expect(screen.getByText('All taken')).toBeOnTheScreen();
  expect(listDoseStatuses(store)).toEqual(['taken', 'taken']);
});

test('a failed write is shown and leaves the doses due', async () => {
  const {store, services} = await renderApp({
    now: NOW,
    mutations: TWO_MEDICINES,
  });
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockRejectedValue(new Error('storage is full'));

  await pressControl('Taken all');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That was not saved/);
  expect(listDoseStatuses(store)).toEqual(['pending', 'pending']);
});

test('Undo makes the slot due again', async () => {
  await renderApp({now: NOW, mutations: TWO_MEDICINES});

  await pressControl('Skip');
  await pressControl('Undo: 8:00 AM');

  expect(screen.getByRole('button', {name: 'Taken all'})).toBeOnTheScreen();
});

test('the next slot replaces an answered card after a few minutes', async () => {
  const {setTime} = await renderApp({
    now: NOW,
    mutations: createMedicineAt('08:00', '20:00'),
  });

  await pressControl('Taken');
  await setTime('2027-02-01T08:06Z');

  expect(screen.getByRole('heading', {name: '8:00 PM'})).toBeOnTheScreen();
});

test('leaving Home dismisses an answered card', async () => {
  const {setTime} = await renderApp({now: NOW, mutations: TWO_MEDICINES});

  await pressControl('Taken all');
  await setTime('2027-02-01T08:02:05Z');
  await pressControl('Reminders', 'tab');
  await pressControl('Home', 'tab');

  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

test('Snooze shows when the slot rings again', async () => {
  await renderApp({now: NOW, mutations: TWO_MEDICINES});

  await pressControl('Snooze');

  expect(screen.getByText('Snoozed until 8:12 AM')).toBeOnTheScreen();
});

test('asks about a missed slot', async () => {
  await renderApp({now: '2027-02-01T11:00Z', mutations: TWO_MEDICINES});

  expect(
    screen.getByText('Did you take your 8:00 AM medicines?'),
  ).toBeOnTheScreen();
});

test('a dose is recorded despite the stock-empty warning', async () => {
  const {store} = await renderApp({
    now: NOW,
    mutations: createMedicineMutations({stockQty: 0}),
  });
  expect(screen.getByText('Stock empty: Metformin')).toBeOnTheScreen();

  await pressControl('Taken');

  expect(listDoseStatuses(store)).toEqual(['taken']);
});

test('the Medicines tile counts a stock that an answer made low', async () => {
  await renderApp({now: NOW, mutations: TWO_MEDICINES});

  await pressControl('Taken all');

  expect(
    screen.getByRole('button', {name: 'Medicines, 1 running low'}),
  ).toBeOnTheScreen();
});

test('a member chip shows that member’s doses', async () => {
  await renderApp({
    now: NOW,
    members: [
      {},
      {
        member: {id: 'dad', name: 'Dad', relation: 'parent'},
        mutations: createMedicineMutations(),
      },
    ],
  });

  await pressControl('Dad', 'radio');

  expect(screen.getByText('Metformin 500 mg')).toBeOnTheScreen();
});

describe('I took this', () => {
  const mutations = createMedicineMutations({
    id: 'paracetamol',
    name: 'Paracetamol',
    stockQty: 12,
    version: {mode: 'as_needed', asNeededDoseQty: 2, schedules: []},
  });

  test('records the prescribed amount and shows when it was last taken', async () => {
    const {store} = await renderApp({now: NOW, mutations});

    await pressControl('I took this: Paracetamol');
    await pressControl('Save');

    expect(
      await screen.findByText('Last taken: 2 tablets at 8:02 AM'),
    ).toBeOnTheScreen();
    expect(getStockQuantity(store, 'paracetamol')).toBe(10);
  });

  test('refuses an ambiguous amount', async () => {
    const {store} = await renderApp({now: NOW, mutations});

    await pressControl('I took this: Paracetamol');
    await enterText('Amount taken (tablets)', '1,000');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^Write the amount in digits/,
    );
    expect(listStoredDoses(store)).toEqual([]);
  });
});
