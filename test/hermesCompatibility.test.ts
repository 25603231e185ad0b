// Jest transforms libraries with the Babel preset of a release bundle. Removing the APIs that
// Hermes lacks before loading them makes polyfills and fallbacks run as they do on a phone.
const MISSING_APIS: [object, string[]][] = [
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [
    globalThis,
    [
      'FinalizationRegistry',
      'SharedArrayBuffer',
      'TextDecoder',
      'crypto',
      'structuredClone',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
];

beforeAll(() => {
  for (const [owner, names] of MISSING_APIS) {
    names.forEach(name => Reflect.deleteProperty(owner, name));
  }
});

test('selects English plural categories', () => {
  require('../src/shared/i18n/intlPolyfills');
  const rules = new Intl.PluralRules('en');

  expect([0, 1, 1.5, 2].map(count => rules.select(count))).toEqual([
    'other',
    'one',
    'other',
    'other',
  ]);
});

test.each([
  ['Asia/Kolkata', '2027-07-01T02:30:00.000Z'],
  ['Asia/Calcutta', '2027-07-01T02:30:00.000Z'],
  ['Europe/London', '2027-07-01T07:00:00.000Z'],
  ['America/St_Johns', '2027-07-01T10:30:00.000Z'],
  ['UTC', '2027-07-01T08:00:00.000Z'],
])('converts 08:00 in %s to %s', (timeZone, expected) => {
  const {convertToInstant} = require('../src/shared/time');

  expect(
    new Date(convertToInstant('2027-07-01', '08:00', timeZone)).toISOString(),
  ).toBe(expected);
});
