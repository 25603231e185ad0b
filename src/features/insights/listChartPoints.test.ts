import {listChartPoints} from './listChartPoints';

test.each([
  ['centres a single value', [99], [0.5]],
  ['centres equal values', [0, 0, 0], [0.5, 0.5, 0.5]],
  ['spans two values', [104, 99], [1, 0]],
  ['scales negative values', [-3, 1, -1], [0, 1, 0.5]],
])('%s vertically', (_name, values, expected) => {
  const points = listChartPoints(
    values.map(value => ({value, takenOn: '2027-01-01'})),
  );

  expect(points.map(point => point.y)).toEqual(expected);
});

test.each([
  ['centres a single reading', ['2027-01-01'], [0.5]],
  [
    'spaces readings by date',
    ['2027-01-01', '2027-01-02', '2027-01-11'],
    [0, 0.1, 1],
  ],
  [
    'separates the readings of one date',
    ['2027-01-01', '2027-01-01', '2027-01-02'],
    [0, 0.5, 1],
  ],
])('%s horizontally', (_name, dates, expected) => {
  const points = listChartPoints(dates.map(takenOn => ({value: 1, takenOn})));

  expect(points.map(point => point.x)).toEqual(expected);
});
