import {createMedicineStore} from '../../../test/createMedicineStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {MEDICINE_ID} from '../../../test/factories/medicineChanges';
import {addRefill, saveStockCount} from './stockEntries';
import {listStockHistory} from './stockHistory';

const addRefillOf30 = (date: string) =>
  addRefill(MEMBER_ID, {medicineId: MEDICINE_ID, quantity: 30, date});

const saveCount = (quantity: number) =>
  saveStockCount(MEMBER_ID, {
    medicineId: MEDICINE_ID,
    quantity,
    refillThreshold: 5,
  });

test('a backdated refill applies before the doses of its date', async () => {
  const {store, takeDoses, getStock} = await createMedicineStore({stockQty: 0});
  await takeDoses('2027-02-01T08:00', '2027-02-02T08:00', '2027-02-03T08:00');
  await store.dispatch(addRefillOf30('2027-02-02'));
  expect(getStock()).toBe(28);
});

test('a refill dated before the latest count changes nothing', async () => {
  const {store, getStock} = await createMedicineStore({stockQty: 3});
  await store.dispatch(addRefillOf30('2027-01-31'));
  expect(getStock()).toBe(3);
});

test('a count includes a dose recorded with a later clock time', async () => {
  const {store, takeDoses, setTime, getStock} = await createMedicineStore({
    stockQty: 10,
  });
  await takeDoses('2027-02-01T08:00');
  setTime('2027-02-01T07:55');
  await store.dispatch(saveCount(20));
  expect(getStock()).toBe(20);
});

test('a dose taken before a count and recorded after it is not deducted', async () => {
  const {store, answerDose, setTime, getStock} = await createMedicineStore({
    stockQty: 10,
  });
  setTime('2027-02-01T15:00');
  await store.dispatch(saveCount(9));
  const takenAt = Date.parse('2027-02-01T08:00Z');
  await answerDose('2027-02-01T08:00', {status: 'taken', takenAt});
  expect(getStock()).toBe(9);
});

test('the history groups the doses between two entries', async () => {
  const {store, takeDoses, getData, clock} = await createMedicineStore({
    stockQty: 10,
  });
  await takeDoses('2027-02-01T08:00', '2027-02-02T08:00');
  await store.dispatch(addRefillOf30('2027-02-02'));
  await takeDoses('2027-02-03T08:00');
  expect(listStockHistory(getData(), MEDICINE_ID, clock.time)).toMatchObject([
    {reason: 'dose', doseCount: 1, change: -1, balance: 37},
    {reason: 'refill', change: 30, balance: 38},
    {reason: 'dose', doseCount: 2, change: -2, balance: 8},
    {reason: 'correction', balance: 10},
  ]);
});
