import {createDateTimeFormatter} from '../../shared/time';
import {formatDayHeading, formatZoneNote} from './formatMemberTime';

const formatter = createDateTimeFormatter({
  uses24HourClock: true,
  isMonthFirst: false,
});

test.each([
  ['America/New_York', 'London (03:00 your time)'],
  ['Pacific/Honolulu', 'London (Sunday 22:00 your time)'],
  ['Europe/Lisbon', null],
])(
  'formatZoneNote for 08:00 in London on a phone in %s returns %j',
  (deviceTimeZone, expected) => {
    expect(
      formatZoneNote(
        {localDate: '2027-02-01', timeOfDay: '08:00'},
        {memberTimeZone: 'Europe/London', deviceTimeZone},
        formatter,
      ),
    ).toBe(expected);
  },
);

test.each([
  ['2027-02-02', 'Tomorrow, 2\u00A0February'],
  ['2027-02-03', 'Wednesday, 3\u00A0February'],
  ['2026-02-03', 'Tuesday, 3\u00A0February 2026'],
])('formatDayHeading writes %s as %s on 2027-02-01', (localDate, expected) => {
  expect(formatDayHeading(localDate, '2027-02-01', formatter)).toBe(expected);
});
