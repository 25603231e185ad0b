import {createMedicineStore} from '../../../test/createMedicineStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createEdit,
  createOnceDaily,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import {
  createSchedule,
  createStockEntry,
} from '../../../test/factories/medicines';
import {listDates} from '../../shared/time';
import {recordAsNeededDose} from '../doses/asNeededDoses';
import {upsertRows} from '../entities/upsertRows';
import {calculateStock} from './calculateStock';
import {addRefill} from './stockEntries';

const FIRST_DOSE = '2027-02-01T08:00';
const THIRD_DOSE = '2027-02-03T08:00';
const THREE_DOSES = [FIRST_DOSE, '2027-02-02T08:00', THIRD_DOSE];

test('three doses of 0.3 mL leave exactly 0 of 0.9 mL', async () => {
  const {takeDoses, getStock} = await createMedicineStore({
    stockQty: 0.9,
    version: {doseUnit: 'ml', schedules: createOnceDaily('08:00', 0.3)},
  });
  await takeDoses(...THREE_DOSES);
  expect(getStock()).toBe(0);
});

test.each([
  [0.5, 'taken'],
  [0, 'taken'],
  [20, 'skipped'],
] as const)(
  'undo restores a stock of %p after a dose was %s',
  async (stockQty, status) => {
    const {answerDose, undoDose, getStock} = await createMedicineStore({
      stockQty,
    });
    await answerDose(FIRST_DOSE, {status});
    await undoDose(FIRST_DOSE);
    expect(getStock()).toBe(stockQty);
  },
);

test('a skipped dose deducts nothing', async () => {
  const {answerDose, getStock} = await createMedicineStore({stockQty: 20});
  await answerDose(FIRST_DOSE, {status: 'skipped'});
  expect(getStock()).toBe(20);
});

test('doses taken from an empty stock are not deducted from a refill dated today', async () => {
  const {store, takeDoses, getStock} = await createMedicineStore({stockQty: 0});
  await takeDoses(...THREE_DOSES);
  const refill = {medicineId: MEDICINE_ID, quantity: 30, date: '2027-02-03'};
  await store.dispatch(addRefill(MEMBER_ID, refill));
  expect(getStock()).toBe(30);
});

test('an as-needed dose of 2 leaves 10 of 12', async () => {
  const {store, getStock} = await createMedicineStore({
    stockQty: 12,
    version: {mode: 'as_needed', asNeededDoseQty: 1, schedules: []},
  });
  await store.dispatch(
    recordAsNeededDose({
      memberId: MEMBER_ID,
      medicineId: MEDICINE_ID,
      doseQty: 2,
    }),
  );
  expect(getStock()).toBe(10);
});

test('a taper of 4, 3 and 2 tablets over 17 days leaves 3 of 50', async () => {
  const schedules = [
    {doseQty: 4, startDate: '2027-02-01', endDate: '2027-02-03'},
    {doseQty: 3, startDate: '2027-02-04', endDate: '2027-02-10'},
    {doseQty: 2, startDate: '2027-02-11', endDate: '2027-02-17'},
  ].map(step => createSchedule(step));
  const {takeDoses, getStock} = await createMedicineStore({
    stockQty: 50,
    version: {schedules},
  });
  const dates = listDates({startDate: '2027-02-01', endDate: '2027-02-18'});
  await takeDoses(...dates.map(date => `${date}T08:00`));
  expect(getStock()).toBe(3);
});

test('a refill in the middle of 100 days of doses applies at its own time', async () => {
  const {store, takeDoses, getStock} = await createMedicineStore({stockQty: 5});
  const dates = listDates({startDate: '2027-02-01', endDate: '2027-05-11'});
  await takeDoses(...dates.map(date => `${date}T08:00`));
  const refill = {medicineId: MEDICINE_ID, quantity: 100, date: '2027-02-11'};
  await store.dispatch(addRefill(MEMBER_ID, refill));
  expect(getStock()).toBe(10);
});

test('undo restores the amount that was taken, not the amount after an edit', async () => {
  const edit = createEdit({
    effectiveFrom: '2027-02-03T09:00',
    schedules: createOnceDaily('08:00', 2),
  });
  const {takeDoses, setTime, undoDose, getStock} = await createMedicineStore(
    {stockQty: 30},
    [edit],
  );
  await takeDoses(...THREE_DOSES);
  setTime('2027-02-03T10:00');
  await undoDose(THIRD_DOSE);
  expect(getStock()).toBe(28);
});

test('a dose that is taken, undone and taken again is deducted once', async () => {
  const {takeDoses, undoDose, getStock} = await createMedicineStore({
    stockQty: 10,
  });
  await takeDoses(FIRST_DOSE);
  await undoDose(FIRST_DOSE);
  await takeDoses(FIRST_DOSE);
  expect(getStock()).toBe(9);
});

test('two taps on Taken deduct once', async () => {
  const {takeDoses, getStock} = await createMedicineStore({stockQty: 10});
  await Promise.all([takeDoses(FIRST_DOSE), takeDoses(FIRST_DOSE)]);
  expect(getStock()).toBe(9);
});

test('a missed dose that is recorded later is deducted once', async () => {
  const {setTime, answerDose, getStock} = await createMedicineStore({
    stockQty: 10,
  });
  setTime('2027-02-02T07:00');
  const takenAt = Date.parse('2027-02-01T08:10Z');
  await answerDose(FIRST_DOSE, {status: 'taken', takenAt});
  expect(getStock()).toBe(9);
});

test('a dose that two phones marked taken is deducted once', async () => {
  const {takeDoses, getData, clock} = await createMedicineStore({stockQty: 10});
  await takeDoses(FIRST_DOSE);
  const doseEvents = getData().doseEventsByDate['2027-02-01']?.map(event => ({
    ...event,
    id: 'event-from-second-phone',
  }));
  const data = upsertRows(getData(), {doseEvents});
  expect(calculateStock(data, MEDICINE_ID, clock.time)).toBe(9);
});

test.each([
  ['2027-02-01T23:59Z', 10],
  ['2027-02-02T00:00Z', 28],
])(
  'with a count of 28 planned for 02-02, the stock at %s is %p',
  async (now, expected) => {
    const {getData} = await createMedicineStore({stockQty: 10});
    const plannedCount = createStockEntry(MEDICINE_ID, {
      quantity: 28,
      at: Date.parse('2027-02-02T00:00Z'),
    });
    const data = upsertRows(getData(), {stockEntries: [plannedCount]});
    expect(calculateStock(data, MEDICINE_ID, Date.parse(now))).toBe(expected);
  },
);
