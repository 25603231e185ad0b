import {
  changeAmount,
  changeTime,
  createDailyVersion,
  createEditFixture,
} from '../../../test/editMedicine';
import {createSchedule} from '../../../test/factories/medicines';
import {createDateTimeFormatter} from '../../shared/time';
import {describeWarning} from './describeWarning';
import {findReviewError} from './findReviewError';
import type {Review} from './review';

const formatter = createDateTimeFormatter({
  uses24HourClock: true,
  isMonthFirst: false,
});

const describeFromNowWarnings = ({dateOptions, draft}: Review) =>
  dateOptions[0]?.warnings.map(warning =>
    describeWarning(warning, draft.localNow.localDate, formatter),
  );

const createWeeklyFixture = (weekday: number) =>
  createEditFixture('02-03T12:00', {
    version: {
      schedules: [
        createSchedule({
          recurrence: {pattern: 'weekdays', weekdays: [weekday]},
        }),
      ],
    },
  });

test('preselects "from now" when no choice has a warning', async () => {
  const {reviewEdit} = await createEditFixture('02-01T07:00');

  expect(reviewEdit(changeAmount('2')).draft.values.changeDateChoice).toBe(
    'today',
  );
});

test('warns of a total for today that matches neither dosage', async () => {
  const {reviewEdit, takeDose} = await createEditFixture('02-01T09:00', {
    version: createDailyVersion('08:00', '20:00'),
  });
  await takeDose('02-01', '08:00');

  expect(describeFromNowWarnings(reviewEdit(changeAmount('2')))).toEqual([
    'Today adds up to 3\u00A0tablets of 500\u00A0mg, which matches neither schedule.',
  ]);
});

test('warns when a weekly dose moves closer to the last one', async () => {
  const {reviewEdit} = await createWeeklyFixture(2);

  expect(describeFromNowWarnings(reviewEdit({weekdays: [4]}))).toEqual([
    'That is 2 days after the dose before it, instead of 7 days.',
  ]);
});

test('warns when a weekly dose moves to a day that has passed this week', async () => {
  const {reviewEdit} = await createWeeklyFixture(5);

  expect(describeFromNowWarnings(reviewEdit({weekdays: [1]}))).toEqual([
    'Leaves out the dose on 5\u00A0February at 08:00.',
  ]);
});

test('warns when a dose moves from after midnight to before it', async () => {
  const {reviewEdit} = await createEditFixture('02-02T12:00', {
    version: createDailyVersion('00:30'),
  });

  expect(
    describeFromNowWarnings(reviewEdit(changeTime('00:30', '23:30'))),
  ).toEqual([
    'That is 1 day 23 hours after the dose before it, instead of 1 day.',
  ]);
});

test('does not repeat a dropped dose as a total for today', async () => {
  const {reviewEdit} = await createEditFixture('02-02T12:00', {
    version: createDailyVersion('08:00', '20:00'),
  });

  expect(
    describeFromNowWarnings(reviewEdit({frequency: 'weekdays', weekdays: [3]})),
  ).toEqual(['Leaves out the dose today at 20:00.']);
});

test('does not offer today for the next dose once its time has passed', async () => {
  const {reviewEdit} = await createEditFixture('02-02T12:00');

  const {dateOptions} = reviewEdit({
    frequency: 'everyNDays',
    intervalDays: '3',
  });

  expect(dateOptions.map(option => option.choice)).toEqual([
    'tomorrow',
    'date',
  ]);
});

test.each([
  {
    edit: {frequency: 'everyNDays', intervalDays: '3'},
    expected: 'Choose the day of the next dose.',
  },
  {
    edit: {strength: '850 mg'},
    expected: 'Enter how much of the new medicine there is. 0 is fine.',
  },
  {
    edit: {form: 'syrup', doseUnit: 'ml'},
    expected: 'Enter how much of the new medicine there is. 0 is fine.',
  },
  {
    edit: {endMode: 'none', changeDateChoice: 'date', changeDate: '2027-01-31'},
    expected: 'Choose a day after today.',
  },
  {
    edit: {endMode: 'none', changeDateChoice: 'date', changeDate: null},
    expected: 'Choose a day after today.',
  },
  {
    edit: {
      endDate: '2027-02-05',
      changeDateChoice: 'date',
      changeDate: '2027-02-06',
    },
    expected:
      'That is after the end date. Choose an earlier day, or change the end.',
  },
] as const)('blocks saving $edit', async ({edit, expected}) => {
  const {reviewEdit} = await createEditFixture('02-02T07:00', {
    stockQty: 10,
    version: {endDate: '2027-02-28'},
  });

  expect(findReviewError(reviewEdit(edit))?.message).toBe(expected);
});

describe('with a change planned for tomorrow', () => {
  const createFixture = async () => {
    const fixture = await createEditFixture('02-01T07:00');
    await fixture.saveEdit(changeAmount('3'), {changeDateChoice: 'tomorrow'});
    return fixture;
  };

  test('asks whether to keep it', async () => {
    const {reviewEdit} = await createFixture();

    expect(findReviewError(reviewEdit(changeAmount('2')))?.message).toBe(
      'Choose whether to keep the planned change.',
    );
  });

  test('refuses to keep it under an edit from the same day', async () => {
    const {reviewEdit} = await createFixture();

    const review = reviewEdit(changeAmount('2'), {
      keepsPlannedChange: true,
      changeDateChoice: 'tomorrow',
    });

    expect(findReviewError(review)?.message).toMatch(/begins by that day/);
  });

  test('refuses to keep it when it would replace a new interval before its first dose', async () => {
    const {reviewEdit} = await createFixture();

    const review = reviewEdit({
      frequency: 'everyNDays',
      intervalDays: '7',
      keepsPlannedChange: true,
      changeDateChoice: 'date',
      changeDate: '2027-02-08',
    });

    expect(findReviewError(review)?.message).toMatch(/begins by that day/);
  });
});
