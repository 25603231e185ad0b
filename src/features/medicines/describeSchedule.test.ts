import {
  createSchedule,
  createScheduleVersion,
} from '../../../test/factories/medicines';
import {createTenPrescriptions} from '../../../test/factories/tenPrescriptions';
import type {Schedule, ScheduleVersion} from '../../shared/api/types';
import {createDateTimeFormatter} from '../../shared/time';
import {
  describeCourseEnd,
  describeRecurrence,
  describeSchedule,
} from './describeSchedule';
import {summarizeSchedule} from './summarizeSchedule';

const formatter = createDateTimeFormatter({
  uses24HourClock: true,
  isMonthFirst: false,
});
const prescriptions = createTenPrescriptions();

const createRegimen = (fields: Partial<ScheduleVersion>) =>
  createScheduleVersion('medicine-id', fields);

describe('describeSchedule', () => {
  test.each([
    ['alendronate', ['1 tablet at 08:00, every Sunday.']],
    ['bisoprolol', ['Half a tablet at 08:00, every day.']],
    ['eyeDrops', ['1 drop at 08:00, 12:00, 16:00 and 20:00, every day.']],
    ['insulin', ['18 units at 08:00 and 12 units at 20:00, every day.']],
    ['monthlyInjection', ['1 injection at 08:00, on the 3rd of each month.']],
    ['paracetamol', ['2 tablets, only when needed.']],
    [
      'warfarin',
      [
        '2 tablets at 18:00, on Monday, Wednesday and Friday.',
        '1 tablet at 18:00, on Tuesday, Thursday, Saturday and Sunday.',
      ],
    ],
  ] as const)('reads back %s', (name, expected) => {
    const regimen = createRegimen(prescriptions[name].version);
    expect(describeSchedule(regimen, 'any', formatter)).toEqual(expected);
  });

  test('puts the meal relation after the amount', () => {
    expect(describeSchedule(createRegimen({}), 'after', formatter)).toEqual([
      '1 tablet after food at 08:00, every day.',
    ]);
  });

  test('lists taper steps in date order', () => {
    const regimen = createRegimen({
      schedules: [
        createSchedule({doseQty: 2, startDate: '2027-02-04'}),
        createSchedule({doseQty: 4, endDate: '2027-02-03'}),
      ],
    });
    expect(describeSchedule(regimen, 'any', formatter)).toEqual([
      '1\u00A0Feb to 3\u00A0Feb: 4 tablets at 08:00, every day.',
      'From 4\u00A0Feb: 2 tablets at 08:00, every day.',
    ]);
  });
});

test.each<[Schedule['recurrence'], string]>([
  [{pattern: 'every_n_days', intervalDays: 3}, 'every 3 days'],
  [{pattern: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6, 7]}, 'every day'],
  [{pattern: 'monthly', dayOfMonth: 11}, 'on the 11th of each month'],
  [{pattern: 'monthly', dayOfMonth: 22}, 'on the 22nd of each month'],
  [{pattern: 'cyclic', daysOn: 21, daysOff: 1}, '21 days on, then 1 day off'],
])('describeRecurrence writes %j as %p', (recurrence, expected) => {
  expect(describeRecurrence(recurrence, formatter)).toBe(expected);
});

test.each([
  ['antibiotic', 'after 15 doses'],
  ['prednisolone', '28\u00A0February 2027'],
  ['insulin', null],
] as const)('describeCourseEnd for %s is %p', (name, expected) => {
  const regimen = createRegimen(prescriptions[name].version);
  expect(describeCourseEnd(regimen, formatter)).toBe(expected);
});

test.each([
  ['alendronate', '1 tablet at 08:00, every Sunday'],
  ['eyeDrops', '1 drop, 4 times a day'],
  ['inhaler', '2 puffs, twice a day'],
  ['insulin', '18 units at 08:00 and 12 units at 20:00'],
  ['paracetamol', '2 tablets, when needed'],
  ['prednisolone', '4 tablets at 08:00, until 14\u00A0Feb'],
  ['warfarin', 'differs by day, 18:00'],
] as const)('summarizeSchedule for %s on 02-10 is %p', (name, expected) => {
  const regimen = createRegimen(prescriptions[name].version);
  expect(summarizeSchedule(regimen, '2027-02-10', formatter)).toBe(expected);
});
