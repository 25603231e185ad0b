import {createRecord} from '../../../test/factories/records';
import {searchRecords, type RecordFilter} from './searchRecords';

const records = [
  createRecord({title: 'Eye clinic', doctorName: 'Dr. Müller'}),
  createRecord({title: 'Chest X-ray', type: 'other', doctorName: 'O’Neill'}),
  createRecord({title: 'Échographie', type: 'bill', facility: 'Eye Hospital'}),
];

const listTitles = (filter: Partial<RecordFilter>) =>
  searchRecords(records, {query: '', type: null, ...filter}).map(
    ({title}) => title,
  );

test.each([
  ['MULLER', 'Eye clinic'],
  ['dr müller', 'Eye clinic'],
  ['  muller   eye ', 'Eye clinic'],
  ['echo', 'Échographie'],
  ['E\u0301cho', 'Échographie'],
  ['hospital', 'Échographie'],
  ["o'neill", 'Chest X-ray'],
  ['xray', 'Chest X-ray'],
  ['x ray', 'Chest X-ray'],
])('the query %p finds %p', (query, expected) => {
  expect(listTitles({query})).toEqual([expected]);
});

test('keeps every record for a blank query', () => {
  expect(listTitles({query: '  '})).toHaveLength(3);
});

test('treats regular expression syntax as text', () => {
  expect(listTitles({query: '(e*'})).toEqual([]);
});

test('combines the query with the type', () => {
  expect(listTitles({query: 'eye', type: 'bill'})).toEqual(['Échographie']);
});
