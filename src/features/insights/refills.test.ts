import {createMemberData} from '../../../test/factories/accounts';
import {
  createMedicineMutations,
  type MedicineOptions,
} from '../../../test/factories/medicines';
import {listMedicineOverviews} from '../stock/medicineOverviews';
import {listRefills} from './refills';

const listRefillNames = (...medicines: MedicineOptions[]) => {
  const data = createMemberData(medicines.flatMap(createMedicineMutations));
  const {low, upcoming} = listRefills(
    listMedicineOverviews(data, Date.parse('2027-02-01T07:00Z')),
  );
  return {
    low: low.map(({medicine}) => medicine.name),
    upcoming: upcoming.map(({medicine}) => medicine.name),
  };
};

test('orders upcoming refills by the day that the stock runs out', () => {
  expect(
    listRefillNames(
      {name: 'Aspirin', stockQty: 60},
      {name: 'Ramipril', stockQty: 9},
    ).upcoming,
  ).toEqual(['Ramipril', 'Aspirin']);
});

test('lists a low medicine once', () => {
  expect(listRefillNames({stockQty: 3})).toEqual({
    low: ['Metformin'],
    upcoming: [],
  });
});

test.each<[string, MedicineOptions]>([
  ['an untracked stock', {}],
  ['a stopped medicine', {stockQty: 3, version: {mode: 'stopped'}}],
  [
    'a stock that covers its course',
    {stockQty: 3, version: {endDate: '2027-02-03'}},
  ],
])('omits %s', (_name, medicine) => {
  expect(listRefillNames(medicine)).toEqual({low: [], upcoming: []});
});
