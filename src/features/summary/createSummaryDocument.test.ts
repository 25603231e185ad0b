import {createMemberData} from '../../../test/factories/accounts';
import {createDoseHistory} from '../../../test/factories/doseHistory';
import {
  createConflictingEdits,
  createEdit,
  createEditableMedicine,
  createOnceDaily,
} from '../../../test/factories/medicineChanges';
import {
  createMedicineMutations,
  createSchedule,
} from '../../../test/factories/medicines';
import {createWeeklyReadings} from '../../../test/factories/readings';
import {createRecordMutations} from '../../../test/factories/records';
import {createTenPrescriptions} from '../../../test/factories/tenPrescriptions';
import type {Mutation} from '../../shared/api/types';
import {createDateTimeFormatter} from '../../shared/time';
import {createSummaryDocument} from './createSummaryDocument';

const SUMMARY = 'Medical summary';
const TIMETABLE = 'Medicines by time of day';

const formatter = createDateTimeFormatter({
  uses24HourClock: true,
  isMonthFirst: false,
});
const {antibiotic, paracetamol, prednisolone, warfarin} =
  createTenPrescriptions();

/** Returns the section's rows by table heading, each row as one line with plain spaces. */
const getTables = (
  title: string,
  mutations: Mutation[],
  now = '2027-02-09T07:00Z',
) => {
  const {sections} = createSummaryDocument(
    createMemberData(mutations),
    Date.parse(now),
    formatter,
  );
  const tables =
    sections.find(section => section.title === title)?.tables ?? [];
  return Object.fromEntries(
    tables.map(({heading, rows}) => [
      heading,
      rows.map(cells => cells.join(' | ').replace(/\s/g, ' ')),
    ]),
  );
};

describe('summary', () => {
  const stoppedMedicine = [
    ...createEditableMedicine(),
    createEdit({mode: 'stopped', effectiveFrom: '2027-02-05T12:00'}),
  ];

  test('says "Not entered" for every empty field', () => {
    expect(getTables(SUMMARY, [])).toEqual({
      'Personal details': [
        'Year of birth | Not entered',
        'Allergies | Not entered',
        'Conditions | Not entered',
        'Emergency contact | Not entered',
      ],
      'Current medicines': ['Not entered'],
      'Last 30 days': ['— | No doses to count'],
    });
  });

  test('lists a paused medicine apart from the current ones', () => {
    const mutations = [
      ...createEditableMedicine(),
      createEdit({mode: 'paused', effectiveFrom: '2027-02-05T12:00'}),
    ];

    expect(getTables(SUMMARY, mutations)['Paused medicines']).toEqual([
      'Metformin 500 mg | Paused since 5 Feb 2027. Before that: 1 tablet at 08:00, every day. No dose recorded as taken',
    ]);
  });

  test('lists a medicine 90 days after it was stopped', () => {
    expect(
      getTables(SUMMARY, stoppedMedicine, '2027-05-06T12:00Z'),
    ).toHaveProperty('Stopped in the last 90 days');
  });

  test('omits a medicine 91 days after it was stopped', () => {
    expect(
      getTables(SUMMARY, stoppedMedicine, '2027-05-07T12:00Z'),
    ).not.toHaveProperty('Stopped in the last 90 days');
  });

  test('names the earlier strength of the last recorded dose', () => {
    const medicine = createEditableMedicine();
    const answers = createDoseHistory(
      createMemberData(medicine),
      '2027-02-01',
      Date.parse('2027-02-01T12:00Z'),
    );
    const mutations = [
      ...medicine,
      ...answers.map((row): Mutation => ({
        operation: 'create',
        entityType: 'doseEvents',
        row,
      })),
      createEdit({strength: '1 g', effectiveFrom: '2027-02-02T00:00'}),
    ];

    expect(getTables(SUMMARY, mutations)['Current medicines']).toEqual([
      'Metformin 1 g | 1 tablet at 08:00, every day. Last recorded dose: 1 tablet of 500 mg on 1 Feb 2027 at 08:01',
    ]);
  });

  test('flags a schedule that two phones disagree on', () => {
    const mutations = [
      ...createEditableMedicine(),
      ...createConflictingEdits(),
    ];

    expect(getTables(SUMMARY, mutations)['Current medicines']).toEqual([
      expect.stringContaining('This one is not confirmed yet.'),
    ]);
  });

  test('lists only the latest reading of a series', () => {
    const mutations = createRecordMutations({
      readings: createWeeklyReadings([99, 104]),
    });

    expect(getTables(SUMMARY, mutations)['Latest readings']).toEqual([
      'Glucose | 104 mg/dL | 8 Jan 2027',
    ]);
  });
});

describe('timetable', () => {
  test('dates the remaining steps of a taper in one row', () => {
    expect(getTables(TIMETABLE, createMedicineMutations(prednisolone))).toEqual(
      {
        'Morning, 08:00': [
          'Prednisolone 5 mg | 9 Feb to 14 Feb: 4 tablets, after food 15 Feb to 21 Feb: 2 tablets, after food 22 Feb to 28 Feb: 1 tablet, after food',
        ],
      },
    );
  });

  test('names the weekdays of each amount', () => {
    expect(getTables(TIMETABLE, createMedicineMutations(warfarin))).toEqual({
      'Evening, 18:00': [
        'Warfarin 3 mg | On Monday, Wednesday and Friday: 2 tablets On Tuesday, Thursday, Saturday and Sunday: 1 tablet',
      ],
    });
  });

  test('ends each time of a counted course on the date of its last dose', () => {
    expect(
      getTables(
        TIMETABLE,
        createMedicineMutations(antibiotic),
        '2027-02-01T15:00Z',
      ),
    ).toEqual({
      'Morning, 08:00': ['Amoxicillin 500 mg | 2 Feb to 6 Feb: 1 capsule'],
      'Afternoon, 14:00': ['Amoxicillin 500 mg | 1 Feb to 5 Feb: 1 capsule'],
      'Evening, 20:00': ['Amoxicillin 500 mg | 1 Feb to 5 Feb: 1 capsule'],
    });
  });

  test('gives a planned change dates that do not overlap the current schedule', () => {
    const edit = createEdit({
      effectiveFrom: '2027-02-12T00:00',
      strength: '1 g',
      schedules: createOnceDaily('08:00', 2),
    });

    expect(getTables(TIMETABLE, [...createEditableMedicine(), edit])).toEqual({
      'Morning, 08:00': [
        'Metformin 500 mg | 9 Feb to 11 Feb: 1 tablet',
        'Metformin 1 g | From 12 Feb: 2 tablets',
      ],
    });
  });

  test('names the date that an interval counts from', () => {
    const schedules = [
      createSchedule({recurrence: {pattern: 'every_n_days', intervalDays: 3}}),
    ];

    expect(
      getTables(TIMETABLE, createMedicineMutations({version: {schedules}})),
    ).toEqual({
      'Morning, 08:00': [
        'Metformin 500 mg | Every 3 days, counting from 7 Feb: 1 tablet',
      ],
    });
  });

  test('lists an as-needed medicine without a time', () => {
    expect(getTables(TIMETABLE, createMedicineMutations(paracetamol))).toEqual({
      'Only when needed': ['Paracetamol 500 mg | 2 tablets, only when needed.'],
    });
  });

  test.each(['paused', 'stopped'] as const)('omits a %s medicine', mode => {
    expect(
      getTables(TIMETABLE, createMedicineMutations({version: {mode}})),
    ).toEqual({});
  });
});
