import fc from 'fast-check';
import {createAnswerEvent} from '../src/features/doses/answerDoses';
import {getImmediateEffectiveFrom} from '../src/features/doses/getImmediateEffectiveFrom';
import {listDoses} from '../src/features/doses/listDoses';
import type {MemberData} from '../src/features/entities/memberData';
import {upsertRows} from '../src/features/entities/upsertRows';
import {
  getSuccessorFields,
  listScheduleVersions,
} from '../src/features/medicines/scheduleVersions';
import type {
  DoseEvent,
  Schedule,
  ScheduleVersion,
} from '../src/shared/api/types';
import {addDays, convertToLocalTime, MINUTE_MS} from '../src/shared/time';
import {createMemberData, USER_ID} from './factories/accounts';
import {
  createMedicine,
  createMedicineMutations,
  createSchedule,
  createScheduleVersion,
} from './factories/medicines';

type Edit = {
  kind: 'edit';
  mode: ScheduleVersion['mode'];
  schedules: Schedule[];
  strength: string;
  delayDayCount: number;
};

type Operation =
  | Edit
  | {kind: 'answer'; status: DoseEvent['status']; doseIndex: number}
  | {kind: 'zoneChange'; timeZone: string};

export type ScenarioStep = {
  operation: Operation;
  now: number;
  before: MemberData;
  after: MemberData;
};

// Europe starts daylight saving on 2027-03-28, and Lord Howe Island ends it on 2027-04-04.
const START_DATE = '2027-03-26';
const DATE_RANGE = {startDate: START_DATE, endDate: '2027-04-08'};
const MEDICINE = createMedicine();

const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);

const recurrenceArbitrary: fc.Arbitrary<Schedule['recurrence']> = fc.oneof(
  {weight: 4, arbitrary: fc.record({pattern: fc.constant('daily')})},
  fc.record({
    pattern: fc.constant('weekdays'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
  }),
  fc.record({
    pattern: fc.constant('every_n_days'),
    intervalDays: fc.integer({min: 2, max: 4}),
  }),
  fc.record({
    pattern: fc.constant('monthly'),
    dayOfMonth: fc.integer({min: 26, max: 31}),
  }),
  fc.record({
    pattern: fc.constant('cyclic'),
    daysOn: fc.integer({min: 1, max: 4}),
    daysOff: fc.integer({min: 1, max: 3}),
  }),
);

// The times are shuffled, so an edit can also exchange the times of two doseTimeIds.
const schedulesArbitrary = fc
  .tuple(
    fc.shuffledSubarray(
      ['00:00', '02:30', '03:30', '08:00', '14:00', '20:00', '23:30'],
      {minLength: 1, maxLength: 4},
    ),
    recurrenceArbitrary,
    fc.constantFrom(0.5, 1, 2),
  )
  .map(([times, recurrence, doseQty]) =>
    times.map((timeOfDay, index) =>
      createSchedule({
        doseTimeId: `time-${index}`,
        timeOfDay,
        recurrence,
        doseQty,
      }),
    ),
  );

const operationArbitrary: fc.Arbitrary<Operation> = fc.oneof(
  fc.record({
    kind: fc.constant('edit'),
    mode: fc.constantFrom(
      'scheduled',
      'scheduled',
      'scheduled',
      'paused',
      'stopped',
      'as_needed',
    ),
    schedules: schedulesArbitrary,
    strength: fc.constantFrom('5 mg', '10 mg'),
    delayDayCount: fc.nat(2),
  }),
  fc.record({
    kind: fc.constant('answer'),
    status: fc.constantFrom('taken', 'skipped'),
    doseIndex: fc.nat(11),
  }),
  fc.record({kind: fc.constant('zoneChange'), timeZone: timeZoneArbitrary}),
);

const applyEdit = (
  data: MemberData,
  {mode, schedules, strength, delayDayCount}: Edit,
  now: number,
) => {
  const versions = listScheduleVersions(data, MEDICINE.id);
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const version = createScheduleVersion(MEDICINE.id, {
    ...versions.at(-1),
    ...getSuccessorFields(versions),
    id: `version-${versions.length}`,
    createdAt: now,
    mode,
    schedules,
    strength,
    effectiveFrom:
      delayDayCount === 0
        ? getImmediateEffectiveFrom(data, MEDICINE, now)
        : `${addDays(today, delayDayCount)}T00:00`,
  });
  return upsertRows(data, {scheduleVersions: [version]});
};

const applyOperation = (
  data: MemberData,
  operation: Operation,
  now: number,
): MemberData => {
  if (operation.kind === 'edit') {
    return applyEdit(data, operation, now);
  }
  if (operation.kind === 'zoneChange') {
    return {...data, member: {...data.member, timeZone: operation.timeZone}};
  }
  // The dose may already have an answer, as it does when two offline phones answer it.
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const doses = listDoses(
    data,
    {startDate: addDays(today, -1), endDate: addDays(today, 1)},
    now,
  );
  const dose = doses[operation.doseIndex % doses.length];
  return dose
    ? upsertRows(data, {
        doseEvents: [
          createAnswerEvent(dose, operation, {userId: USER_ID, now}),
        ],
      })
    : data;
};

export const listScenarioDoses = (data: MemberData, now: number) =>
  listDoses(data, DATE_RANGE, now);

/** One medicine under a random sequence of edits, answers and zone changes. */
export const scenarioArbitrary: fc.Arbitrary<ScenarioStep[]> = fc
  .record({
    timeZone: timeZoneArbitrary,
    schedules: schedulesArbitrary,
    maxDoseCount: fc.option(fc.integer({min: 1, max: 20}), {freq: 2}),
    operations: fc.array(fc.tuple(fc.nat(36 * 60), operationArbitrary), {
      minLength: 4,
      maxLength: 12,
    }),
  })
  .map(({timeZone, schedules, maxDoseCount, operations}) => {
    const startedAt = `${START_DATE}T00:00`;
    const version = {
      startDate: START_DATE,
      effectiveFrom: startedAt,
      courseStartedAt: startedAt,
      maxDoseCount,
      schedules,
    };
    let data = createMemberData(
      createMedicineMutations({...MEDICINE, version}),
      {timeZone},
    );
    let now = Date.parse(`${START_DATE}T12:00Z`);
    return operations.map(([elapsedMinutes, operation]) => {
      const before = data;
      now += elapsedMinutes * MINUTE_MS;
      data = applyOperation(before, operation, now);
      return {operation, now, before, after: data};
    });
  });
