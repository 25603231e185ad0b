import {createMemberData} from '../../../test/factories/accounts';
import {createMedicineAt} from '../../../test/factories/answers';
import {
  createMedicineMutations,
  createSchedule,
} from '../../../test/factories/medicines';
import {buildLocalDateTime} from '../../shared/time';
import {
  findEarlierMonth,
  getRecentDateRange,
  listHistoryMonths,
  listHistorySlots,
} from './history';

test('listHistorySlots lists the newest first and omits a due dose', () => {
  const data = createMemberData(createMedicineAt('08:00', '20:00'));
  const slots = listHistorySlots(
    data,
    getRecentDateRange('2027-02-02'),
    Date.parse('2027-02-02T09:00Z'),
  );
  expect(slots.map(buildLocalDateTime)).toEqual([
    '2027-02-01T20:00',
    '2027-02-01T08:00',
  ]);
});

test('listHistoryMonths omits months without a dose', () => {
  const schedules = [
    createSchedule({recurrence: {pattern: 'every_n_days', intervalDays: 84}}),
  ];
  const data = createMemberData(
    createMedicineMutations({version: {schedules}}),
  );
  expect(listHistoryMonths(data, '2027-07-01')).toEqual([
    {startDate: '2027-04-26', endDate: '2027-04-30'},
    {startDate: '2027-02-01', endDate: '2027-02-28'},
  ]);
});

test.each([
  ['2027-03-11', undefined],
  ['2027-03-12', {startDate: '2027-02-10', endDate: '2027-02-28'}],
])(
  'on %s findEarlierMonth returns %j for a first dose on 2027-02-10',
  (today, expected) => {
    const data = createMemberData(
      createMedicineMutations({version: {startDate: '2027-02-10'}}),
    );
    expect(
      findEarlierMonth(
        listHistoryMonths(data, today),
        getRecentDateRange(today),
      ),
    ).toEqual(expected);
  },
);
