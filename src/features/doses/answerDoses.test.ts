import {createTestStore, getMemberData} from '../../../test/createTestStore';
import {getStockQuantity, listStoredDoses} from '../../../test/doseQueries';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {appendAnswers} from '../../../test/factories/answers';
import {createMedicineMutations} from '../../../test/factories/medicines';
import type {AppStore} from '../../app/store/createStore';
import {answerDoses} from './answerDoses';
import {findLastTakenAnswer, recordAsNeededDose} from './asNeededDoses';
import {listUndoableAnswers, undoAnswers} from './undoAnswers';

const NOW = '2027-02-01T08:02Z';
const DATE = '2027-02-01';
const SLOT_ID = {memberId: MEMBER_ID, localDate: DATE, timeOfDay: '08:00'};
const MEDICINE = createMedicineMutations({id: 'metformin', stockQty: 10});

const takeSlot = (store: AppStore) =>
  store.dispatch(answerDoses(SLOT_ID, {status: 'taken'}));

const undoSlot = (store: AppStore) =>
  store.dispatch(
    undoAnswers(
      MEMBER_ID,
      listUndoableAnswers(listStoredDoses(store), Date.parse(NOW)),
    ),
  );

test.each([
  ['2027-02-01T10:59Z', 'pending'],
  ['2027-02-01T11:00Z', 'missed'],
])('at %s an unanswered 08:00 dose is %s', async (now, status) => {
  const {store} = await createTestStore({now, mutations: MEDICINE});
  expect(listStoredDoses(store)).toMatchObject([{status}]);
});

test('two concurrent answers store one event', async () => {
  const {store} = await createTestStore({now: NOW, mutations: MEDICINE});
  await Promise.all([takeSlot(store), takeSlot(store)]);
  expect(getMemberData(store).doseEventsByDate[DATE]).toHaveLength(1);
});

test('take, undo and take deducts one dose', async () => {
  const {store} = await createTestStore({now: NOW, mutations: MEDICINE});
  await takeSlot(store);
  await undoSlot(store);
  await takeSlot(store);
  expect(listStoredDoses(store)).toMatchObject([{status: 'taken'}]);
  expect(getStockQuantity(store, 'metformin')).toBe(9);
});

test.each([
  ['2027-02-02T08:01Z', 'missed'],
  ['2027-02-02T08:02Z', 'taken'],
])(
  'undo at %s leaves an answer of 08:02 the day before %s',
  async (undoTime, status) => {
    const {store, services} = await createTestStore({
      now: NOW,
      mutations: MEDICINE,
    });
    await takeSlot(store);
    services.clock.time = Date.parse(undoTime);
    await undoSlot(store);
    expect(listStoredDoses(store)).toMatchObject([{status}]);
  },
);

test('undoing Taken all keeps an earlier Skip', async () => {
  const mutations = appendAnswers(
    [...MEDICINE, ...createMedicineMutations({name: 'Ramipril'})],
    [`${DATE}T08:00`],
    {status: 'skipped', medicineName: 'Metformin'},
  );
  const {store} = await createTestStore({now: '2027-02-01T08:05Z', mutations});
  await takeSlot(store);
  await undoSlot(store);
  expect(listStoredDoses(store)).toMatchObject([
    {status: 'skipped'},
    {status: 'pending'},
  ]);
});

describe('a dose that one phone skipped and another took', () => {
  const mutations = [
    ...appendAnswers(MEDICINE, [`${DATE}T08:00`], {status: 'skipped'}),
    ...appendAnswers(MEDICINE, [`${DATE}T08:00`]),
  ];

  test('is taken', async () => {
    const {store} = await createTestStore({now: NOW, mutations});
    expect(listStoredDoses(store)).toMatchObject([{status: 'taken'}]);
  });

  test('loses both answers on undo', async () => {
    const {store} = await createTestStore({now: NOW, mutations});
    await undoSlot(store);
    expect(listStoredDoses(store)).toMatchObject([{status: 'pending'}]);
  });
});

describe('recordAsNeededDose', () => {
  const mutations = createMedicineMutations({
    id: 'paracetamol',
    version: {mode: 'as_needed', schedules: []},
  });
  const dose = {memberId: MEMBER_ID, medicineId: 'paracetamol', doseQty: 2};

  test('stores the local time of the member', async () => {
    const {store} = await createTestStore({
      now: NOW,
      members: [{member: {timeZone: 'Asia/Kolkata'}, mutations}],
    });
    await store.dispatch(recordAsNeededDose(dose));
    expect(listStoredDoses(store)).toMatchObject([
      {timeOfDay: '13:32', doseQty: 2, status: 'taken'},
    ]);
  });

  test('keeps the latest dose as last taken when an earlier one is added', async () => {
    const {store} = await createTestStore({now: NOW, mutations});
    await store.dispatch(recordAsNeededDose(dose));
    await store.dispatch(
      recordAsNeededDose({...dose, takenAt: Date.parse('2027-02-01T02:00Z')}),
    );
    expect(
      findLastTakenAnswer(getMemberData(store), 'paracetamol')?.timeOfDay,
    ).toBe('08:02');
  });

  test('rejects a scheduled medicine', async () => {
    const {store} = await createTestStore({now: NOW, mutations: MEDICINE});
    await expect(
      store.dispatch(recordAsNeededDose({...dose, medicineId: 'metformin'})),
    ).rejects.toThrow('medicineId=metformin has no as_needed version in force');
  });
});
