import {createMemberData} from '../../../test/factories/accounts';
import {createRecordMutations} from '../../../test/factories/records';
import {suggestReadings} from './labReadings';

const data = createMemberData(
  createRecordMutations({
    readings: [
      {label: 'glucose', unit: 'mg/dL', createdAt: 1},
      {label: 'HbA1c', unit: '%', createdAt: 2},
      {label: 'Glucose', unit: 'mmol/L', createdAt: 3},
    ],
  }),
);

test('suggests each label once, with its latest spelling and unit', () => {
  expect(suggestReadings(data, '')).toMatchObject([
    {label: 'Glucose', unit: 'mmol/L'},
    {label: 'HbA1c', unit: '%'},
  ]);
});

test('suggests only the labels that contain the typed text', () => {
  expect(suggestReadings(data, 'a1C')).toMatchObject([{label: 'HbA1c'}]);
});
