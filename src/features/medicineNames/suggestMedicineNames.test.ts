import brandNames from './brandNames.json';
import genericNames from './genericNames.json';
import {suggestMedicineNames} from './suggestMedicineNames';

const allNames = [...genericNames, ...brandNames];

test('bundles at least 1,200 distinct names', () => {
  expect(new Set(allNames).size).toBeGreaterThanOrEqual(1200);
});

test('suggests each bundled name first when it is typed in full', () => {
  expect(
    allNames.filter(name => suggestMedicineNames(name)[0] !== name),
  ).toEqual([]);
});

test('lists generics and brands with the prefix in alphabetical order', () => {
  expect(suggestMedicineNames('pred')).toEqual([
    'Pred Forte',
    'Prednisolone',
    'Prednisone',
  ]);
});

test('lists a match on the first word before a match on a later word', () => {
  expect(suggestMedicineNames('levod')).toEqual([
    'Levodopa',
    'Carbidopa/levodopa',
  ]);
});

test('matches several abbreviated words', () => {
  expect(suggestMedicineNames('ins glar')).toEqual(['Insulin glargine']);
});

test('returns at most 5 names', () => {
  expect(suggestMedicineNames('me')).toHaveLength(5);
});

test.each([
  ['  WARFA ', 'Warfarin'],
  ['paracéta', 'Paracetamol'],
  ['co amox', 'Co-amoxiclav'],
  ['coamox', 'Co-amoxiclav'],
])('normalizes "%s" to a prefix of %s', (text, expected) => {
  expect(suggestMedicineNames(text)).toEqual([expected]);
});

test.each([
  ['metfromin', 'Metformin'],
  ['asprin', 'Aspirin'],
  ['ibuprophen', 'Ibuprofen'],
  ['zanax', 'Xanax'],
  ['hydroclorothiazide', 'Hydrochlorothiazide'],
])('corrects the misspelling "%s" to %s', (text, expected) => {
  expect(suggestMedicineNames(text)[0]).toBe(expected);
});

test('omits similar names when the typed name is spelled correctly', () => {
  expect(suggestMedicineNames('Prednisone')).toEqual(['Prednisone']);
});

test.each(['', 'm', '--', 'my heart pill', '(.*', 'दवा', 'a'.repeat(40)])(
  'suggests nothing for "%s"',
  text => {
    expect(suggestMedicineNames(text)).toEqual([]);
  },
);
