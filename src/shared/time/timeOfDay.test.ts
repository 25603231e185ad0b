import {addMinutes, getDayPeriod} from './timeOfDay';

test.each([
  ['23:45', 30, '00:15'],
  ['00:15', -30, '23:45'],
])('addMinutes(%s, %i) wraps to %s', (timeOfDay, minuteCount, expected) => {
  expect(addMinutes(timeOfDay, minuteCount)).toBe(expected);
});

test.each([
  ['03:59', 'night'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
  ['21:00', 'night'],
])('getDayPeriod(%s) returns %s', (timeOfDay, expected) => {
  expect(getDayPeriod(timeOfDay)).toBe(expected);
});
