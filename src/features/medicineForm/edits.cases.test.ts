import {getMemberData} from '../../../test/createTestStore';
import {
  changeAmount,
  changeTime,
  createDailyVersion,
  createEditFixture,
  FROM_NOW,
  FROM_TOMORROW,
} from '../../../test/editMedicine';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {createSchedule} from '../../../test/factories/medicines';
import {listDoseLines} from '../../../test/listDoseLines';
import {HOUR_MS} from '../../shared/time';
import {listDoses} from '../doses/listDoses';
import {undoAnswers} from '../doses/undoAnswers';
import {reconcileNotifications} from '../reminders/reconcileNotifications';

test('adds no dose today when a taken 08:00 is changed to 09:00', async () => {
  const {store, takeDose, saveEdit} = await createEditFixture('02-01T08:30');
  await takeDose('02-01', '08:00');

  await saveEdit(changeTime('08:00', '09:00'), FROM_NOW);

  expect(listDoseLines(store, '02-01', '02-02')).toEqual([
    '02-01 08:00 1 tablet (taken)',
    '02-02 09:00 1 tablet',
  ]);
});

describe('16:00 is changed at 10:00', () => {
  const createFixture = () =>
    createEditFixture('02-01T10:00', {version: createDailyVersion('16:00')});

  test('to 17:30, which leaves one dose today', async () => {
    const {store, saveEdit} = await createFixture();

    await saveEdit(changeTime('16:00', '17:30'));

    expect(listDoseLines(store, '02-01')).toEqual(['02-01 17:30 1 tablet']);
  });

  test('to 17:30, which leaves one reminder and its follow-ups today', async () => {
    const {store, saveEdit} = await createFixture();
    await store.dispatch(reconcileNotifications());

    await saveEdit(changeTime('16:00', '17:30'));
    await store.dispatch(reconcileNotifications());

    const requests = await store.extra.services.reminderScheduler.listPending();
    const todayTimes = requests
      .map(request => new Date(request.triggerAt).toISOString().slice(5, 16))
      .filter(time => time.startsWith('02-01'));
    expect(todayTimes.sort()).toEqual([
      '02-01T17:30',
      '02-01T17:45',
      '02-01T18:00',
    ]);
  });

  test('to 09:00, which warns that "from now" drops today’s dose', async () => {
    const {reviewEdit} = await createFixture();

    const {dateOptions} = reviewEdit(changeTime('16:00', '09:00'));

    expect(dateOptions[0]).toMatchObject({
      choice: 'today',
      warnings: [
        {
          kind: 'droppedDose',
          dose: {localDate: '2027-02-01', timeOfDay: '16:00'},
        },
      ],
    });
  });

  test('to 09:00, which cannot be saved without choosing a day', async () => {
    const {saveEdit} = await createFixture();

    await expect(saveEdit(changeTime('16:00', '09:00'))).rejects.toThrow(
      'Choose when the change begins.',
    );
  });
});

describe('a dose of 1 is taken on three days and then changed to 2', () => {
  const createFixture = async () => {
    const fixture = await createEditFixture('02-01T08:00', {stockQty: 30});
    for (const day of ['02-01', '02-02', '02-03']) {
      fixture.setTime(`${day}T08:05`);
      await fixture.takeDose(day, '08:00');
    }
    await fixture.saveEdit(changeAmount('2'));
    return fixture;
  };

  const undoLastDose = ({store}: Awaited<ReturnType<typeof createFixture>>) =>
    store.dispatch(
      undoAnswers(
        MEMBER_ID,
        getMemberData(store).doseEventsByDate['2027-02-03'] ?? [],
      ),
    );

  test('keeps 1 for each past dose, also for one that is undone', async () => {
    const fixture = await createFixture();

    await undoLastDose(fixture);

    expect(listDoseLines(fixture.store, '02-01', '02-04')).toEqual([
      '02-01 08:00 1 tablet (taken)',
      '02-02 08:00 1 tablet (taken)',
      '02-03 08:00 1 tablet',
      '02-04 08:00 2 tablets',
    ]);
  });

  test('returns 1 to the stock when the last dose is undone', async () => {
    const fixture = await createFixture();

    await undoLastDose(fixture);

    expect(fixture.getStock()).toBe(28);
  });
});

test('keeps a missed 08:00 and adds nothing today when it is changed to 20:00', async () => {
  const {store, saveEdit} = await createEditFixture('02-01T12:00');

  await saveEdit(changeTime('08:00', '20:00'), FROM_NOW);

  expect(listDoseLines(store, '02-01', '02-02')).toEqual([
    '02-01 08:00 1 tablet (missed)',
    '02-02 20:00 1 tablet',
  ]);
});

test('keeps 2 tablets of 5 mg tonight when 1 of 10 mg applies from tomorrow', async () => {
  const {store, saveEdit} = await createEditFixture('02-01T12:00', {
    version: {
      strength: '5 mg',
      schedules: [createSchedule({timeOfDay: '20:00', doseQty: 2})],
    },
  });

  await saveEdit({strength: '10 mg'}, changeAmount('1'), FROM_TOMORROW);

  const dateRange = {startDate: '2027-02-01', endDate: '2027-02-02'};
  expect(listDoses(getMemberData(store), dateRange, 0)).toMatchObject([
    {doseQty: 2, strength: '5 mg'},
    {doseQty: 1, strength: '10 mg'},
  ]);
});

test('warns of a one-hour gap when 23:30 is changed to 00:30 from tomorrow', async () => {
  const {reviewEdit} = await createEditFixture('02-01T12:00', {
    version: createDailyVersion('23:30'),
  });

  const {dateOptions} = reviewEdit(changeTime('23:30', '00:30'));

  expect(dateOptions[1]).toMatchObject({
    choice: 'tomorrow',
    warnings: [{kind: 'changedGap', gapMs: HOUR_MS, usualGapMs: 24 * HOUR_MS}],
  });
});
