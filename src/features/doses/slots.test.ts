import {createMemberData} from '../../../test/factories/accounts';
import {appendAnswers, createMedicineAt} from '../../../test/factories/answers';
import {
  createMedicine,
  createMedicineMutations,
  createSchedule,
} from '../../../test/factories/medicines';
import {getImmediateEffectiveFrom} from './getImmediateEffectiveFrom';
import {listScheduledSlots, listSlotDoses, listUpcomingSlots} from './slots';

describe('02:30 and 03:30 on the date when Berlin skips 02:30', () => {
  const localDate = '2027-03-28';
  const data = createMemberData(
    [...createMedicineAt('02:30'), ...createMedicineAt('03:30')],
    {timeZone: 'Europe/Berlin'},
  );

  test('are one slot', () => {
    const slots = listScheduledSlots(
      data,
      {startDate: localDate, endDate: localDate},
      0,
    );
    expect(slots.map(slot => slot.doses.length)).toEqual([2]);
  });

  test.each(['02:30', '03:30'])('are both found under %s', timeOfDay => {
    expect(listSlotDoses(data, {localDate, timeOfDay}, 0)).toHaveLength(2);
  });
});

test('an answer from a previous zone does not absorb the slot that now has its instant', () => {
  const data = createMemberData(
    appendAnswers(createMedicineAt('08:00', '13:00'), ['2027-02-01T08:00'], {
      member: {timeZone: 'America/New_York'},
    }),
  );
  const slots = listScheduledSlots(
    data,
    {startDate: '2027-02-01', endDate: '2027-02-01'},
    0,
  );
  expect(slots.map(slot => slot.timeOfDay)).toEqual(['08:00', '13:00']);
});

test.each([
  ['2027-02-01T07:59Z', '2027-02-01', '2027-02-07'],
  ['2027-02-01T08:00Z', '2027-02-02', '2027-02-08'],
])(
  'at %s the upcoming 08:00 slots run from %s to %s',
  (now, firstDate, lastDate) => {
    const slots = listUpcomingSlots(
      createMemberData(createMedicineAt('08:00')),
      Date.parse(now),
    );
    expect([slots[0]?.localDate, slots.at(-1)?.localDate]).toEqual([
      firstDate,
      lastDate,
    ]);
  },
);

test.each([
  ['covers a due dose', '2027-02-01T02:00Z', '2027-02-01T02:30'],
  ['leaves a missed dose', '2027-02-01T05:00Z', '2027-02-01T06:00'],
  [
    'is not in the future during a repeated hour',
    '2027-10-31T01:15Z',
    '2027-10-31T02:15',
  ],
])('getImmediateEffectiveFrom %s', (_name, now, expected) => {
  const medicine = createMedicine();
  const data = createMemberData(
    createMedicineMutations({
      ...medicine,
      version: {schedules: [createSchedule({timeOfDay: '02:30'})]},
    }),
    {timeZone: 'Europe/Berlin'},
  );
  expect(getImmediateEffectiveFrom(data, medicine, Date.parse(now))).toBe(
    expected,
  );
});
