import {getMemberData} from '../../../test/createTestStore';
import {
  changeAmount,
  changeTime,
  createDailyVersion,
  createEditFixture,
  FROM_NOW,
  FROM_TOMORROW,
} from '../../../test/editMedicine';
import {MEDICINE_ID} from '../../../test/factories/medicineChanges';
import {createTenPrescriptions} from '../../../test/factories/tenPrescriptions';
import {listDoseLines} from '../../../test/listDoseLines';
import {ALL_TIMES_KEY} from './formValues';
import {applyDailyPreset} from './frequencyChoices';

const FROM_THURSDAY = {
  changeDateChoice: 'date',
  changeDate: '2027-02-04',
} as const;

describe('an edit that changes no dose', () => {
  test.each(Object.entries(createTenPrescriptions()))(
    'creates no version of %s',
    async (_name, medicine) => {
      const {saveEdit, listVersions} = await createEditFixture(
        '02-03T10:00',
        medicine,
      );

      await saveEdit({instructions: 'with water'});

      expect(listVersions()).toHaveLength(1);
    },
  );
});

describe('a taken dose is not repeated', () => {
  test('when a preset replaces its time', async () => {
    const {store, takeDose, saveEdit} = await createEditFixture('02-01T07:10', {
      version: createDailyVersion('07:00'),
    });
    await takeDose('02-01', '07:00');

    await saveEdit(values => applyDailyPreset(values, 2), FROM_NOW);

    expect(listDoseLines(store, '02-01')).toEqual([
      '02-01 07:00 1 tablet (taken)',
      '02-01 20:00 1 tablet',
    ]);
  });

  test('when its time is deleted and another is added', async () => {
    const {store, takeDose, saveEdit} = await createEditFixture('02-01T08:10');
    await takeDose('02-01', '08:00');

    await saveEdit({doseTimes: [{doseTimeId: 'added', timeOfDay: '12:00'}]});

    expect(listDoseLines(store, '02-01')).toEqual([
      '02-01 08:00 1 tablet (taken)',
    ]);
  });

  test('when one edit deletes its time and a second edit adds another', async () => {
    const {store, takeDose, saveEdit} = await createEditFixture('02-01T08:10', {
      version: createDailyVersion('08:00', '20:00'),
    });
    await takeDose('02-01', '08:00');
    await saveEdit(
      ({doseTimes}) => ({doseTimes: doseTimes.slice(1)}),
      FROM_NOW,
    );

    await saveEdit(
      ({doseTimes}) => ({
        doseTimes: [...doseTimes, {doseTimeId: 'added', timeOfDay: '09:00'}],
      }),
      FROM_NOW,
    );

    expect(listDoseLines(store, '02-01')).toEqual([
      '02-01 08:00 1 tablet (taken)',
      '02-01 20:00 1 tablet',
    ]);
  });
});

test('applies an edit from now to a dose that is due and unanswered', async () => {
  const {store, saveEdit} = await createEditFixture('02-01T08:30');

  await saveEdit(changeAmount('2'));

  expect(listDoseLines(store, '02-01')).toEqual(['02-01 08:00 2 tablets']);
});

test('keeps counting the doses of a course across an edit', async () => {
  const {store, saveEdit} = await createEditFixture('02-02T07:00', {
    version: {maxDoseCount: 3, courseStartedAt: '2027-02-01T00:00'},
  });

  await saveEdit(changeTime('08:00', '09:00'));

  expect(listDoseLines(store, '02-02', '02-07')).toEqual([
    '02-02 09:00 1 tablet',
    '02-03 09:00 1 tablet',
  ]);
});

test('begins a taper on the day of the change, not on the old start date', async () => {
  const {store, saveEdit} = await createEditFixture('02-10T07:00');
  const taperSteps = ['3', '2'].map(amount => ({
    amounts: {[ALL_TIMES_KEY]: amount},
    dayCount: '1',
  }));

  await saveEdit({amountPattern: 'taper', taperSteps}, FROM_TOMORROW);

  expect(listDoseLines(store, '02-10', '02-14')).toEqual([
    '02-10 08:00 1 tablet',
    '02-11 08:00 3 tablets',
    '02-12 08:00 2 tablets',
  ]);
});

test('counts a new interval from the chosen date of the next dose', async () => {
  const {store, saveEdit} = await createEditFixture('02-02T07:00');

  await saveEdit({frequency: 'everyNDays', intervalDays: '2'}, FROM_THURSDAY);

  expect(listDoseLines(store, '02-02', '02-07')).toEqual([
    '02-04 08:00 1 tablet',
    '02-06 08:00 1 tablet',
  ]);
});

test('starts a finished course again today, with the same length', async () => {
  const {store, saveEdit} = await createEditFixture('03-01T07:00', {
    version: {endDate: '2027-02-02'},
  });

  await saveEdit();

  expect(listDoseLines(store, '02-03', '03-31')).toEqual([
    '03-01 08:00 1 tablet',
    '03-02 08:00 1 tablet',
  ]);
});

describe('with a change to 3 tablets planned for Thursday', () => {
  const createFixture = async () => {
    const fixture = await createEditFixture('02-03T07:00');
    await fixture.saveEdit(changeAmount('3'), FROM_THURSDAY);
    return fixture;
  };

  test.each([
    {keepsPlannedChange: true, expected: '02-04 08:00 3 tablets'},
    {keepsPlannedChange: false, expected: '02-04 08:00 2 tablets'},
  ])(
    'an edit to 2 with keepsPlannedChange=$keepsPlannedChange gives $expected',
    async ({keepsPlannedChange, expected}) => {
      const {store, saveEdit} = await createFixture();

      await saveEdit(changeAmount('2'), {keepsPlannedChange});

      expect(listDoseLines(store, '02-03', '02-04')).toEqual([
        '02-03 08:00 2 tablets',
        expected,
      ]);
    },
  );

  test('cancelling it alone continues the dosage in force', async () => {
    const {store, saveEdit} = await createFixture();

    await saveEdit({keepsPlannedChange: false});

    expect(listDoseLines(store, '02-04')).toEqual(['02-04 08:00 1 tablet']);
  });

  test('an edit of the colour keeps it', async () => {
    const {store, saveEdit} = await createFixture();

    await saveEdit({color: 'mint'});

    expect(listDoseLines(store, '02-04')).toEqual(['02-04 08:00 3 tablets']);
  });
});

describe('the count of a new strength that applies from tomorrow', () => {
  const createFixture = async () => {
    const fixture = await createEditFixture('02-01T07:00', {stockQty: 10});
    await fixture.saveEdit(
      {strength: '850 mg', stockQuantity: '56'},
      FROM_TOMORROW,
    );
    return fixture;
  };

  test('is not reduced by today’s dose of the old strength', async () => {
    const {takeDose, setTime, getStock} = await createFixture();
    setTime('02-01T08:00');

    await takeDose('02-01', '08:00');
    setTime('02-02T07:00');

    expect(getStock()).toBe(56);
  });

  test('is dropped when the change is cancelled', async () => {
    const {saveEdit, setTime, getStock} = await createFixture();

    await saveEdit({keepsPlannedChange: false});
    setTime('02-02T07:00');

    expect(getStock()).toBe(10);
  });
});

test('stops tracking the stock when counting is switched off', async () => {
  const {store, saveEdit} = await createEditFixture('02-01T07:00', {
    stockQty: 10,
  });

  await saveEdit({isStockTrackingStopped: true});

  expect(getMemberData(store).medicines[MEDICINE_ID]?.isStockTracked).toBe(
    false,
  );
});
