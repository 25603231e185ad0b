import {createDateTimeFormatter} from './dateTimeFormatter';

const usFormatter = createDateTimeFormatter({
  uses24HourClock: false,
  isMonthFirst: true,
});
const ukFormatter = createDateTimeFormatter({
  uses24HourClock: true,
  isMonthFirst: false,
});

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['20:30', '8:30\u00A0PM'],
])('formatTime writes %s as %s on a 12-hour clock', (timeOfDay, expected) => {
  expect(usFormatter.formatTime(timeOfDay)).toBe(expected);
});

test('formatTime keeps the leading zero on a 24-hour clock', () => {
  expect(ukFormatter.formatTime('08:00')).toBe('08:00');
});

test('formatShortTime omits only zero minutes', () => {
  expect(['10:00', '10:30'].map(usFormatter.formatShortTime)).toEqual([
    '10\u00A0AM',
    '10:30\u00A0AM',
  ]);
});

test('formatDate follows the date order', () => {
  expect(usFormatter.formatDate('2027-02-01', 'withYear')).toBe(
    'February\u00A01, 2027',
  );
  expect(ukFormatter.formatDate('2027-02-01', 'withYear')).toBe(
    '1\u00A0February 2027',
  );
});

test.each([
  ['2026-12-31', 'Yesterday'],
  ['2027-01-01', 'Today'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-03', '3\u00A0January'],
  ['2026-12-30', '30\u00A0December 2026'],
])(
  'formatRelativeDate writes %s as %s on 2027-01-01',
  (localDate, expected) => {
    expect(ukFormatter.formatRelativeDate(localDate, '2027-01-01')).toBe(
      expected,
    );
  },
);
