import {createMemberData} from '../../../test/factories/accounts';
import {createWeeklyReadings} from '../../../test/factories/readings';
import {createRecordMutations} from '../../../test/factories/records';
import type {LabReading} from '../../shared/api/types';
import {createDateTimeFormatter} from '../../shared/time';
import {describeSeries, listReadingSeries} from './readingSeries';

const createSeries = (readings: Partial<LabReading>[]) =>
  listReadingSeries(createMemberData(createRecordMutations({readings})));

const listSeriesValues = (readings: Partial<LabReading>[]) =>
  createSeries(readings).map(series => series.readings.map(({value}) => value));

test('keeps each unit in a series of its own, without conversion', () => {
  expect(
    listSeriesValues([
      {label: 'Glucose', value: 99, unit: 'mg/dL', takenOn: '2027-01-01'},
      {label: 'Glucose', value: 5.4, unit: 'mmol/L', takenOn: '2027-01-02'},
      {label: 'glucose ', value: 104, unit: 'mg/dl', takenOn: '2027-01-03'},
    ]),
  ).toEqual([[99, 104], [5.4]]);
});

test.each([
  [{label: 'HbA1c'}, {label: 'HB A1C'}],
  [{unit: 'mg/dL'}, {unit: 'mg / dl'}],
  [{unit: '\u00B5g/L'}, {unit: '\u03BCg/L'}],
  [{label: 'H\u00E9moglobine'}, {label: 'He\u0301moglobine'}],
])('puts %j and %j in one series', (first, second) => {
  expect(createSeries([first, second])).toHaveLength(1);
});

test('orders a series by date, whatever the order of entry', () => {
  expect(listSeriesValues(createWeeklyReadings([1, 2, 3]).reverse())).toEqual([
    [1, 2, 3],
  ]);
});

test('describes a long series by its ends and extremes', () => {
  const formatter = createDateTimeFormatter({
    uses24HourClock: false,
    isMonthFirst: false,
  });
  const seriesList = createSeries(
    createWeeklyReadings([3, 9, 4, -2, 5, 6, 7], {unit: ''}),
  );

  expect(seriesList.map(series => describeSeries(series, formatter))).toEqual([
    'Line chart of Glucose, 7 readings: first 3 on 27\u00A0November 2026; latest 7 on 8\u00A0January 2027; smallest -2; largest 9',
  ]);
});
