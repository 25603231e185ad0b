import fc from 'fast-check';
import {MINUTE_MS} from './durations';
import {
  convertToInstant,
  convertToLocalTime,
  getTimeZoneCity,
  resolveDeviceTimeZone,
} from './timeZone';

test.each([
  [
    'a winter time',
    'Europe/London',
    '2027-02-01',
    '08:00',
    '2027-02-01T08:00Z',
  ],
  [
    'a summer time',
    'Europe/London',
    '2027-07-01',
    '08:00',
    '2027-07-01T07:00Z',
  ],
  [
    'Vancouver’s permanent summer time',
    'America/Vancouver',
    '2027-02-01',
    '08:00',
    '2027-02-01T15:00Z',
  ],
  [
    'a 45-minute offset',
    'Asia/Kathmandu',
    '2027-02-01',
    '08:00',
    '2027-02-01T02:15Z',
  ],
  [
    'an offset of 14 hours',
    'Pacific/Kiritimati',
    '2027-02-01',
    '08:00',
    '2027-01-31T18:00Z',
  ],
  [
    'a skipped time',
    'America/New_York',
    '2027-03-14',
    '02:30',
    '2027-03-14T07:30Z',
  ],
  [
    'a skipped midnight',
    'America/Santiago',
    '2027-09-05',
    '00:00',
    '2027-09-05T04:00Z',
  ],
  [
    'a time in a 30-minute gap',
    'Australia/Lord_Howe',
    '2027-10-03',
    '02:15',
    '2027-10-02T15:45Z',
  ],
  [
    'a repeated time',
    'America/New_York',
    '2027-11-07',
    '01:30',
    '2027-11-07T05:30Z',
  ],
  [
    'the time after a repeated hour',
    'America/New_York',
    '2027-11-07',
    '02:00',
    '2027-11-07T07:00Z',
  ],
])(
  'convertToInstant resolves %s',
  (_name, timeZone, localDate, timeOfDay, expected) => {
    expect(convertToInstant(localDate, timeOfDay, timeZone)).toBe(
      Date.parse(expected),
    );
  },
);

test('convertToInstant throws for an unknown zone', () => {
  expect(() =>
    convertToInstant('2027-02-01', '08:00', 'America/Nowhere'),
  ).toThrow(RangeError);
});

test('convertToLocalTime returns the date of the zone', () => {
  expect(
    convertToLocalTime(Date.parse('2027-02-01T03:00Z'), 'America/Los_Angeles'),
  ).toEqual({localDate: '2027-01-31', timeOfDay: '19:00'});
});

test('an existing local time survives conversion to an instant and back', () => {
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kolkata',
  );
  fc.assert(
    fc.property(zones, fc.nat(365 * 24 * 60), (timeZone, minuteOfYear) => {
      const localTime = convertToLocalTime(
        Date.parse('2027-01-01') + minuteOfYear * MINUTE_MS,
        timeZone,
      );
      const instant = convertToInstant(
        localTime.localDate,
        localTime.timeOfDay,
        timeZone,
      );
      expect(convertToLocalTime(instant, timeZone)).toEqual(localTime);
    }),
    {seed: 1},
  );
});

test('getTimeZoneCity returns the last segment with spaces', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe(
    'Buenos Aires',
  );
});

describe('resolveDeviceTimeZone', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each(['Europe/London', 'Asia/Calcutta', 'US/Pacific', 'GMT'])(
    'keeps %s',
    name => {
      expect(resolveDeviceTimeZone(name)).toBe(name);
    },
  );

  test('replaces an unknown name with a zone of the same offset', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('timeZone is not supported');
    });
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);

    expect(resolveDeviceTimeZone('GMT+05:30')).toBe('Asia/Kolkata');
  });
});
