// Jest transforms libraries with the Babel preset of a release bundle. Removing the APIs that
// Hermes lacks before loading them makes polyfills and fallbacks run as they do on a phone.
const {randomFillSync} = require('node:crypto');

const MISSING_APIS = [
  [
    global,
    [
      'DOMException',
      'FinalizationRegistry',
      'SharedArrayBuffer',
      'TextDecoder',
      'crypto',
      'structuredClone',
    ],
  ],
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
  // Hermes has this method only on Android.
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
];

for (const [owner, names] of MISSING_APIS) {
  names.forEach(name => delete owner[name]);
}
// react-native-get-random-values defines only this method.
global.crypto = {getRandomValues: randomFillSync};
// Installs React Native's URL and its AbortSignal, which has no reason or throwIfAborted.
// eslint-disable-next-line @react-native/no-deep-imports
require('react-native/Libraries/Core/setUpXHR');

const {v4: createUuid} = require('uuid');
const yup = require('yup');
const {answerDoses} = require('../src/features/doses/answerDoses');
const {shareSummary} = require('../src/features/summary/shareSummary');
const {i18n} = require('../src/shared/i18n');
const {convertToInstant} = require('../src/shared/time');
const {
  createTestStore,
  getMemberData,
  startStore,
} = require('./createTestStore');
const {MEMBER_ID} = require('./factories/accounts');
const {createMedicineMutations} = require('./factories/medicines');

test('constructs an Intl.Locale', () => {
  expect(new Intl.Locale('en').maximize().toString()).toBe('en-Latn-US');
});

test('selects English plural categories', () => {
  const rules = new Intl.PluralRules('en', {type: 'ordinal'});

  expect([1, 2, 3, 11].map(count => rules.select(count))).toEqual([
    'one',
    'two',
    'few',
    'other',
  ]);
});

test.each([
  [1, 'tablet'],
  [1.5, 'tablets'],
])('translates count=%s as "%s"', (count, expected) => {
  expect(i18n.t('dosage:unit.tablet', {count})).toBe(expected);
});

test.each([
  ['Asia/Kolkata', '2027-07-01T02:30Z'],
  ['Asia/Calcutta', '2027-07-01T02:30Z'],
  ['Europe/London', '2027-07-01T07:00Z'],
  ['America/St_Johns', '2027-07-01T10:30Z'],
  ['GMT', '2027-07-01T08:00Z'],
])('converts 08:00 in %s to %s', (timeZone, expected) => {
  expect(convertToInstant('2027-07-01', '08:00', timeZone)).toBe(
    Date.parse(expected),
  );
});

test('creates a random UUID', () => {
  expect(createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});

test('validates with yup', async () => {
  const schema = yup.object({name: yup.string().trim().required()});

  await expect(schema.validate({name: ' '})).rejects.toThrow(
    'name is a required field',
  );
});

test('runs a TanStack query', async () => {
  const {store} = await createTestStore();
  const query = {
    queryKey: ['value'],
    queryFn: async () => 42,
    gcTime: Infinity,
  };

  expect(await store.extra.queryClient.fetchQuery(query)).toBe(42);
});

test('stores an answer without a listener error', async () => {
  const {store, services} = await createTestStore({
    now: '2027-02-01T08:02Z',
    mutations: createMedicineMutations(),
  });
  const slotId = {
    memberId: MEMBER_ID,
    localDate: '2027-02-01',
    timeOfDay: '08:00',
  };

  await store.dispatch(answerDoses(slotId, {status: 'taken'}));

  const {doseEventsByDate} = getMemberData(await startStore(services));
  expect(doseEventsByDate).toMatchObject({'2027-02-01': [{status: 'taken'}]});
  expect(services.crashReporter.errors).toEqual([]);
});

test('renders the summary PDF', async () => {
  const {store, services} = await createTestStore({
    mutations: createMedicineMutations(),
  });

  await store.dispatch(shareSummary(getMemberData(store), 'pdf'));

  expect(services.fileSharer.sharedFiles).toMatchObject([
    {mimeType: 'application/pdf'},
  ]);
});
