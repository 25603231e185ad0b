import {
  addDays,
  buildLocalDate,
  countDaysBetween,
  countDaysInMonth,
  getIsoWeekday,
  listDates,
} from './localDate';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('addDays(%s, %i) returns %s', (localDate, dayCount, expected) => {
  expect(addDays(localDate, dayCount)).toBe(expected);
});

test('countDaysBetween is negative for an earlier endDate', () => {
  expect(countDaysBetween('2027-03-29', '2027-03-27')).toBe(-2);
});

test('listDates includes both ends', () => {
  expect(listDates({startDate: '2027-02-28', endDate: '2027-03-01'})).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});

test('listDates returns nothing for a reversed range', () => {
  expect(listDates({startDate: '2027-02-05', endDate: '2027-02-01'})).toEqual(
    [],
  );
});

test('getIsoWeekday numbers Monday 1 and Sunday 7', () => {
  expect(['2027-02-01', '2027-02-07'].map(getIsoWeekday)).toEqual([1, 7]);
});

test('buildLocalDate carries month 13 into the next year', () => {
  expect(buildLocalDate({year: 2027, month: 13, day: 1})).toBe('2028-01-01');
});

test('countDaysInMonth counts a leap day', () => {
  expect(countDaysInMonth(2028, 2)).toBe(29);
});
