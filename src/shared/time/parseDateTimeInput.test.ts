import {parseDateInput, parseTimeInput} from './parseDateTimeInput';

test.each([
  [' 1 ', '02', '2027', '2027-02-01'],
  ['29', '2', '2028', '2028-02-29'],
  ['29', '2', '2027', null],
  ['1', '13', '2027', null],
  ['1', '2', '27', null],
  ['', '2', '2027', null],
])(
  'parseDateInput reads day=%j month=%j year=%j as %j',
  (day, month, year, expected) => {
    expect(parseDateInput({day, month, year})).toBe(expected);
  },
);

test.each([
  ['12', '00', 'am', '00:00'],
  ['12', '00', 'pm', '12:00'],
  ['8', '', 'pm', '20:00'],
  ['8', ' ', 'am', '08:00'],
  ['20', '30', 'am', '20:30'],
  ['8', '5', null, '08:05'],
  ['８', '３０', null, '08:30'],
  ['24', '00', null, null],
  ['8', '60', 'am', null],
  ['8.5', '00', 'am', null],
] as const)(
  'parseTimeInput reads hour=%j minute=%j meridiem=%j as %j',
  (hour, minute, meridiem, expected) => {
    expect(parseTimeInput({hour, minute, meridiem})).toBe(expected);
  },
);
