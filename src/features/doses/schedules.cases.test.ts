import {
  createTestStore,
  getMemberData,
  startStore,
} from '../../../test/createTestStore';
import {createMemberData} from '../../../test/factories/accounts';
import {appendAnswers} from '../../../test/factories/answers';
import {
  createDailySchedules,
  createMedicineMutations,
  createSchedule,
  createScheduleVersion,
} from '../../../test/factories/medicines';
import type {Schedule, ScheduleVersion} from '../../shared/api/types';
import {buildLocalDateTime, listDates} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {upsertRows} from '../entities/upsertRows';
import {calculateStock} from '../stock/calculateStock';
import {listDoses} from './listDoses';

const NOW = Date.parse('2027-02-01T00:00Z');

const createData = (
  schedule: Partial<Schedule>,
  version: Partial<ScheduleVersion> = {},
  timeZone = 'Europe/London',
) =>
  createMemberData(
    createMedicineMutations({
      version: {schedules: [createSchedule(schedule)], ...version},
    }),
    {timeZone},
  );

const listDosesBetween = (
  data: MemberData,
  startDate: string,
  endDate = startDate,
  now = NOW,
) => listDoses(data, {startDate, endDate}, now);

const listDoseDates = (data: MemberData, startDate: string, endDate: string) =>
  listDosesBetween(data, startDate, endDate).map(dose => dose.localDate);

const listDoseInstants = (
  data: MemberData,
  startDate: string,
  endDate?: string,
) => listDosesBetween(data, startDate, endDate).map(dose => dose.scheduledAt);

test.each([
  ['2027-03-28', '2027-03-28T01:30Z'],
  ['2027-10-31', '2027-10-31T00:30Z'],
])('02:30 in Berlin on %s is one dose at %s', (localDate, expected) => {
  const data = createData({timeOfDay: '02:30'}, {}, 'Europe/Berlin');
  expect(listDoseInstants(data, localDate)).toEqual([Date.parse(expected)]);
});

test('every 2 days keeps 08:00 across daylight saving in New York', () => {
  const data = createData(
    {recurrence: {pattern: 'every_n_days', intervalDays: 2}},
    {startDate: '2027-03-12'},
    'America/New_York',
  );
  expect(listDoseInstants(data, '2027-03-01', '2027-03-17')).toEqual(
    ['2027-03-12T13:00Z', '2027-03-14T12:00Z', '2027-03-16T12:00Z'].map(
      Date.parse,
    ),
  );
});

test('a startDate in Los Angeles is unchanged after a restart', async () => {
  const {services} = await createTestStore({
    members: [
      {
        member: {timeZone: 'America/Los_Angeles'},
        mutations: createMedicineMutations({
          version: {effectiveFrom: '2027-01-20T20:00'},
        }),
      },
    ],
  });
  const data = getMemberData(await startStore(services));
  expect(listDoseDates(data, '2027-01-20', '2027-02-01')).toEqual([
    '2027-02-01',
  ]);
});

test('an interval counts from a future startDate', () => {
  const data = createData(
    {recurrence: {pattern: 'every_n_days', intervalDays: 3}},
    {startDate: '2027-02-10'},
  );
  expect(listDoseDates(data, '2027-02-01', '2027-02-15')).toEqual([
    '2027-02-10',
    '2027-02-13',
  ]);
});

test('endDate is inclusive', () => {
  const data = createData({}, {startDate: '2027-02-04', endDate: '2027-02-05'});
  expect(listDoseDates(data, '2027-02-01', '2027-02-06')).toEqual([
    '2027-02-04',
    '2027-02-05',
  ]);
});

test('day 31 falls on the last day of a shorter month', () => {
  const data = createData(
    {recurrence: {pattern: 'monthly', dayOfMonth: 31}},
    {startDate: '2027-01-01', effectiveFrom: '2027-01-01T00:00'},
  );
  expect(listDoseDates(data, '2027-01-01', '2027-03-31')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('21 days on and 7 off has no dose on the days off', () => {
  const data = createData({
    recurrence: {pattern: 'cyclic', daysOn: 21, daysOff: 7},
  });
  expect(listDoseDates(data, '2027-02-21', '2027-03-01')).toEqual([
    '2027-02-21',
    '2027-03-01',
  ]);
});

describe('a taper of 4 tablets for 3 days, 3 for 7 days and 2 for 7 days', () => {
  const schedules = [
    {doseQty: 4, startDate: '2027-02-01', endDate: '2027-02-03'},
    {doseQty: 3, startDate: '2027-02-04', endDate: '2027-02-10'},
    {doseQty: 2, startDate: '2027-02-11', endDate: '2027-02-17'},
  ].map(step => createSchedule({doseTimeId: 'morning', ...step}));
  const mutations = createMedicineMutations({
    id: 'taper',
    stockQty: 50,
    version: {schedules},
  });

  test('has one dose on the first day of a step', () => {
    expect(
      listDosesBetween(createMemberData(mutations), '2027-02-04'),
    ).toMatchObject([{doseQty: 3}]);
  });

  test('has no dose after the last step', () => {
    expect(listDosesBetween(createMemberData(mutations), '2027-02-18')).toEqual(
      [],
    );
  });

  test('leaves 3 of 50 tablets', () => {
    const slotTimes = listDates({
      startDate: '2027-02-01',
      endDate: '2027-02-28',
    }).map(localDate => `${localDate}T08:00`);
    const data = createMemberData(appendAnswers(mutations, slotTimes));
    expect(calculateStock(data, 'taper', Date.parse('2027-03-01'))).toBe(3);
  });
});

test('a course of 15 doses from Monday 14:00 ends on Saturday 08:00', () => {
  const data = createData(
    {},
    {
      effectiveFrom: '2027-02-01T14:00',
      courseStartedAt: '2027-02-01T14:00',
      maxDoseCount: 15,
      schedules: createDailySchedules('08:00', '14:00', '20:00'),
    },
  );
  const doseTimes = listDosesBetween(data, '2027-02-01', '2027-02-28').map(
    buildLocalDateTime,
  );
  expect(doseTimes).toHaveLength(15);
  expect(doseTimes.at(-1)).toBe('2027-02-06T08:00');
});

test('a course counts a dose answered early when an edit ends it sooner', () => {
  const course = {courseStartedAt: '2027-02-01T00:00', maxDoseCount: 2};
  const [morning, noon, evening] = [
    createSchedule(),
    createSchedule({timeOfDay: '12:00'}),
    createSchedule({timeOfDay: '20:00'}),
  ];
  const mutations = appendAnswers(
    createMedicineMutations({
      id: 'course',
      version: {...course, schedules: [morning, evening]},
    }),
    ['2027-02-01T20:00'],
    {actedAt: Date.parse('2027-02-01T09:00Z')},
  );
  const edit = createScheduleVersion('course', {
    ...course,
    sequenceNumber: 2,
    effectiveFrom: '2027-02-01T10:00',
    createdAt: Date.parse('2027-02-01T10:00Z'),
    schedules: [morning, noon, evening],
  });
  const data = upsertRows(createMemberData(mutations), {
    scheduleVersions: [edit],
  });
  expect(listDosesBetween(data, '2027-02-01')).toMatchObject([
    {timeOfDay: '08:00'},
    {timeOfDay: '20:00'},
  ]);
});

test('08:00 saved at 08:20 starts tomorrow with nothing missed', () => {
  const data = createData({}, {effectiveFrom: '2027-02-01T08:20'});
  expect(
    listDosesBetween(
      data,
      '2027-02-01',
      '2027-02-02',
      Date.parse('2027-02-01T12:00Z'),
    ),
  ).toMatchObject([{localDate: '2027-02-02', status: 'pending'}]);
});

test('a dose taken in New York is not repeated in Los Angeles', () => {
  const mutations = appendAnswers(
    createMedicineMutations(),
    ['2027-02-01T08:00'],
    {member: {timeZone: 'America/New_York'}},
  );
  const data = createMemberData(mutations, {timeZone: 'America/Los_Angeles'});
  expect(
    listDosesBetween(
      data,
      '2027-02-01',
      '2027-02-01',
      Date.parse('2027-02-01T15:00Z'),
    ),
  ).toMatchObject([
    {status: 'taken', scheduledAt: Date.parse('2027-02-01T13:00Z')},
  ]);
});
