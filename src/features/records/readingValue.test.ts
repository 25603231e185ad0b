import {
  formatReading,
  formatReadingValue,
  parseReadingValue,
} from './readingValue';

test.each([
  ['5.4', 5.4],
  ['5,4', 5.4],
  [' 104 ', 104],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['1.025', 1.025],
  ['-2.5', -2.5],
  ['− 2,5', -2.5],
  ['+1.75', 1.75],
  ['-0', 0],
  ['１２０', 120],
  ['250 000', 250000],
  ['2,50,000', 250000],
  ['4,500,000', 4500000],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
])('parses %p as %p', (text, expected) => {
  expect(parseReadingValue(text)).toEqual({value: expected});
});

test.each(['', '-', 'positive', '<5', '5.4 mmol/L', '1.2.3', '1e5', '4-6'])(
  'asks for only the number in %p',
  text => {
    expect(parseReadingValue(text).error).toBe(
      'Enter only the number, such as 5.4 or 120.',
    );
  },
);

test.each([
  ['250,000', 'This could mean 250 or 250000. Type the one you mean.'],
  ['1,025', 'This could mean 1.025 or 1025. Type the one you mean.'],
  ['7.500', 'This could mean 7.5 or 7500. Type the one you mean.'],
])('names both meanings of %p', (text, expected) => {
  expect(parseReadingValue(text).error).toBe(expected);
});

test('asks for a blood pressure as two readings', () => {
  expect(parseReadingValue('120/80').error).toContain('two readings');
});

test('refuses a value that the server would reject', () => {
  expect(parseReadingValue('1000000000000').error).toContain('too large');
});

test.each([5.4, -2.5, 1.025, 7500, 250000, 0.0000001])(
  'reads back %p after formatting it',
  value => {
    expect(parseReadingValue(formatReadingValue(value))).toEqual({value});
  },
);

test('formats a reading that has no unit without a trailing space', () => {
  expect(formatReading({value: 2.4, unit: ''})).toBe('2.4');
});
