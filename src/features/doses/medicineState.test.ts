import {createMemberData} from '../../../test/factories/accounts';
import {
  createEdit,
  createEditableMedicine,
} from '../../../test/factories/medicineChanges';
import {createTenPrescriptions} from '../../../test/factories/tenPrescriptions';
import type {Mutation} from '../../shared/api/types';
import {listMedicineStates} from './medicineState';

const {antibiotic, prednisolone} = createTenPrescriptions();

const findState = (mutations: Mutation[], now: string) =>
  listMedicineStates(createMemberData(mutations), Date.parse(now))[0];

test.each([
  ['2027-01-31T12:00Z', 'notStarted'],
  ['2027-02-28T23:59Z', 'taking'],
  ['2027-03-01T00:00Z', 'finished'],
])('a course over February at %s is %s', (now, expected) => {
  const mutations = createEditableMedicine(prednisolone);
  expect(findState(mutations, now)?.status).toBe(expected);
});

test.each([
  ['2027-02-06T23:00Z', 'taking'],
  ['2027-02-07T00:00Z', 'finished'],
])('a counted course that ends on 02-06 at %s is %s', (now, expected) => {
  const mutations = createEditableMedicine(antibiotic);
  expect(findState(mutations, now)?.status).toBe(expected);
});

test('a change from tomorrow is pending while the old version is displayed', () => {
  const mutations = [
    ...createEditableMedicine(),
    createEdit({strength: '1000 mg', effectiveFrom: '2027-02-02T00:00'}),
  ];
  expect(findState(mutations, '2027-02-01T20:00Z')).toMatchObject({
    version: {strength: '500 mg'},
    pendingVersions: [{strength: '1000 mg'}],
  });
});

test('a future version is not pending once a later one overrides it', () => {
  const mutations = [
    ...createEditableMedicine(),
    createEdit({effectiveFrom: '2027-02-05T00:00'}),
    createEdit({sequenceNumber: 3}),
  ];
  expect(findState(mutations, '2027-02-01T20:00Z')?.pendingVersions).toEqual(
    [],
  );
});

test('a medicine whose version has not been pulled yet is omitted', () => {
  const mutations = createEditableMedicine().slice(0, 1);
  expect(findState(mutations, '2027-02-01T20:00Z')).toBeUndefined();
});
