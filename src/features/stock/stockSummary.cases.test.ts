import {createMemberData} from '../../../test/factories/accounts';
import {
  createEdit,
  createEditableMedicine,
  createOnceDaily,
} from '../../../test/factories/medicineChanges';
import {
  createSchedule,
  type MedicineOptions,
} from '../../../test/factories/medicines';
import {createTenPrescriptions} from '../../../test/factories/tenPrescriptions';
import type {Mutation, Schedule} from '../../shared/api/types';
import {listMedicineOverviews} from './medicineOverviews';

const {antibiotic, paracetamol, prednisolone} = createTenPrescriptions();

const findStock = (medicine: MedicineOptions, edits: Mutation[] = []) =>
  listMedicineOverviews(
    createMemberData([...createEditableMedicine(medicine), ...edits]),
    Date.parse('2027-02-01T07:00Z'),
  )[0]?.stock;

test.each<[number, string, number, Partial<Schedule>[]]>([
  [0.3, '0.1 a day', 3, [{doseQty: 0.1}]],
  [
    80,
    '2 every 3 days',
    120,
    [{doseQty: 2, recurrence: {pattern: 'every_n_days', intervalDays: 3}}],
  ],
  [4, '1 on Mondays', 28, [{recurrence: {pattern: 'weekdays', weekdays: [1]}}]],
  [30, '1 plus 0.5 daily', 20, [{}, {timeOfDay: '20:00', doseQty: 0.5}]],
  [
    21,
    '21 days on and 7 off',
    28,
    [{recurrence: {pattern: 'cyclic', daysOn: 21, daysOff: 7}}],
  ],
  [12, '1 a month', 365, [{recurrence: {pattern: 'monthly', dayOfMonth: 3}}]],
])('a stock of %p at %s lasts %p days', (stockQty, _rate, daysLeft, fields) => {
  const schedules = fields.map(schedule => createSchedule(schedule));
  expect(findStock({stockQty, version: {schedules}})?.forecast).toEqual({
    kind: 'daysLeft',
    daysLeft,
  });
});

test('a taper runs out on the date of the first dose that is not covered', () => {
  expect(findStock({...prednisolone, stockQty: 50})?.forecast).toEqual({
    kind: 'runOutDate',
    runOutDate: '2027-02-10',
    daysLeft: 9,
  });
});

test('the run-out date follows a pending change', () => {
  const edit = createEdit({
    effectiveFrom: '2027-02-03T00:00',
    schedules: createOnceDaily('08:00', 2),
  });
  expect(findStock({stockQty: 10}, [edit])?.forecast).toMatchObject({
    runOutDate: '2027-02-07',
  });
});

test('15 capsules cover a course of 15 doses', () => {
  expect(findStock(antibiotic)?.forecast).toEqual({kind: 'wholeCourse'});
});

test('14 capsules run out at the last of 15 doses', () => {
  expect(findStock({...antibiotic, stockQty: 14})?.forecast).toMatchObject({
    runOutDate: '2027-02-06',
  });
});

test('an as-needed medicine has no forecast', () => {
  expect(findStock(paracetamol)?.forecast).toEqual({kind: 'unknown'});
});

test.each([
  [6, false],
  [5, true],
])(
  'with a threshold of 5, a stock of %p has isLow=%p',
  (stockQty, expected) => {
    expect(findStock({stockQty, refillThreshold: 5})?.isLow).toBe(expected);
  },
);

test('a stock that covers the whole course is not low', () => {
  expect(findStock({...antibiotic, refillThreshold: 20})?.isLow).toBe(false);
});

test('the stock of a stopped medicine is not low', () => {
  expect(findStock({stockQty: 1}, [createEdit({mode: 'stopped'})])?.isLow).toBe(
    false,
  );
});

test('an untracked stock has no summary', () => {
  expect(findStock({isStockTracked: false})).toBeNull();
});
