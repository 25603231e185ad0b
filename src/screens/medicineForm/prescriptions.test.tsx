import {screen} from '@testing-library/react-native';
import {getMemberData} from '../../../test/createTestStore';
import {listDoseLines} from '../../../test/listDoseLines';
import {
  chooseAmountPattern,
  chooseOption,
  renderMedicineForm,
  submitDailyPreset,
  submitMedicineStep,
} from '../../../test/medicineFormSteps';
import {enterText, pressControl} from '../../../test/renderApp';

const FIRST_WEEK = [
  '02-01',
  '02-02',
  '02-03',
  '02-04',
  '02-05',
  '02-06',
  '02-07',
];

const repeatForWeek = (...dailyLines: string[]) =>
  FIRST_WEEK.flatMap(day => dailyLines.map(line => `${day} ${line}`));

const reviewAndSave = async () => {
  await pressControl('Next');
  await pressControl('Save');
  await screen.findByText(/is saved$/);
};

const enterTaperStep = async (stepNumber: number, amount: string) => {
  await enterText(`Tablets in step ${stepNumber}`, amount);
  await enterText(`Days in step ${stepNumber}`, '7');
};

test('saves warfarin as 2 tablets on Monday, Wednesday and Friday and 1 on other days', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Warfarin');
  await submitDailyPreset('Once a day');
  await chooseAmountPattern('No, it differs by weekday');
  for (const weekday of ['Monday', 'Wednesday', 'Friday']) {
    await enterText(`Tablets on ${weekday}`, '2');
  }
  for (const weekday of ['Tuesday', 'Thursday', 'Saturday', 'Sunday']) {
    await enterText(`Tablets on ${weekday}`, '1');
  }
  await pressControl('Change: 8:00 AM');
  await chooseOption('Evening');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual([
    '02-01 18:00 2 tablets',
    '02-02 18:00 1 tablet',
    '02-03 18:00 2 tablets',
    '02-04 18:00 1 tablet',
    '02-05 18:00 2 tablets',
    '02-06 18:00 1 tablet',
    '02-07 18:00 1 tablet',
  ]);
});

test('saves alendronate on Sundays', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Alendronate');
  await pressControl('Something else');
  await chooseOption('Once a week');
  await chooseOption('Sunday');
  await pressControl('Next');
  await chooseOption('1');
  await chooseOption('Before food');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-14')).toEqual([
    '02-07 08:00 1 tablet, before food',
    '02-14 08:00 1 tablet, before food',
  ]);
});

test('saves prednisolone as 6, 4, 2 and 1 tablets for a week each', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Prednisolone');
  await pressControl('Something else');
  await pressControl('An amount that changes in steps');
  await submitDailyPreset('Once a day');
  await enterTaperStep(1, '6');
  await enterTaperStep(2, '4');
  await pressControl('Add a step');
  await enterTaperStep(3, '2');
  await pressControl('Add a step');
  await enterTaperStep(4, '1');
  await reviewAndSave();

  const lines = listDoseLines(store, '02-01', '03-07');
  expect(lines.map(line => line.slice('02-01 '.length))).toEqual([
    ...Array(7).fill('08:00 6 tablets'),
    ...Array(7).fill('08:00 4 tablets'),
    ...Array(7).fill('08:00 2 tablets'),
    ...Array(7).fill('08:00 1 tablet'),
  ]);
  expect(lines.at(-1)).toBe('02-28 08:00 1 tablet');
});

test('saves eye drops for the left eye four times a day', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Hypromellose', 'Drops');
  await submitDailyPreset('4 times a day');
  await chooseOption('1');
  await pressControl('Next');
  await pressControl('Change: Directions');
  await enterText('Directions (optional)', 'left eye');
  await pressControl('Done');
  await pressControl('Save');

  expect(listDoseLines(store, '02-01', '02-07')).toEqual(
    repeatForWeek(
      '08:00 1 drop, left eye',
      '12:00 1 drop, left eye',
      '16:00 1 drop, left eye',
      '20:00 1 drop, left eye',
    ),
  );
});

test('saves an inhaler as 2 puffs twice a day', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Beclometasone', 'Inhaler');
  await submitDailyPreset('Twice a day');
  await chooseOption('2');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual(
    repeatForWeek('08:00 2 puffs', '20:00 2 puffs'),
  );
});

test('saves insulin as 18 units in the morning and 12 in the evening', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Insulin', 'Injection');
  await submitDailyPreset('Twice a day');
  await chooseOption('Units');
  await chooseAmountPattern('No, it differs by time of day');
  await enterText('Units at 8:00 AM', '18');
  await enterText('Units at 8:00 PM', '12');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual(
    repeatForWeek('08:00 18 units', '20:00 12 units'),
  );
});

test('saves half a bisoprolol tablet', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Bisoprolol');
  await submitDailyPreset('Once a day');
  await chooseOption('Half');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual(
    repeatForWeek('08:00 half a tablet'),
  );
});

test('saves paracetamol when needed, with no scheduled dose', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Paracetamol');
  await chooseOption('Only when needed');
  await chooseOption('2');
  await reviewAndSave();

  expect(Object.values(getMemberData(store).scheduleVersions)).toMatchObject([
    {mode: 'as_needed', asNeededDoseQty: 2},
  ]);
  expect(listDoseLines(store, '02-01', '02-07')).toEqual([]);
});

test('saves a monthly injection', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Hydroxocobalamin', 'Injection');
  await pressControl('Something else');
  await chooseOption('Once a month');
  await enterText('Day of the month', '3');
  await pressControl('Next');
  await pressControl('Injections each time: more');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '03-31')).toEqual([
    '02-03 08:00 1 injection',
    '03-03 08:00 1 injection',
  ]);
});

test('saves 15 antibiotic capsules at 15:00, including the dose of 14:00', async () => {
  const {store} = await renderMedicineForm({now: '2027-02-01T15:00Z'});
  await submitMedicineStep('Amoxicillin', 'Capsule');
  await pressControl('Something else');
  await pressControl('A set number of days or doses');
  await chooseOption('After a number of doses');
  await enterText('Number of doses', '15');
  await submitDailyPreset('3 times a day');
  await chooseOption('1');
  await pressControl('Next');
  await pressControl('Include today’s 2:00 PM dose', 'switch');
  await pressControl('Save');

  const lines = listDoseLines(store, '02-01', '02-07');
  expect(lines).toHaveLength(15);
  expect([lines[0], lines[14]]).toEqual([
    '02-01 14:00 1 capsule',
    '02-06 08:00 1 capsule',
  ]);
});

test('saves chosen weekdays', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Azithromycin');
  await chooseOption('On chosen weekdays');
  await pressControl('Friday', 'checkbox');
  await pressControl('Monday', 'checkbox');
  await pressControl('Next');
  await chooseOption('1');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual([
    '02-01 08:00 1 tablet',
    '02-05 08:00 1 tablet',
  ]);
});

test('saves every 3 days from tomorrow', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Fentanyl', 'Other');
  await chooseOption('Every few days');
  await chooseOption('3');
  await chooseOption('Tomorrow');
  await pressControl('Next');
  await chooseOption('Patches');
  await enterText('Patches each time', '1');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual([
    '02-02 08:00 1 patch',
    '02-05 08:00 1 patch',
  ]);
});

test('fills in the times for every 8 hours', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Cefalexin', 'Syrup');
  await pressControl('Something else');
  await chooseOption('Every few hours');
  await chooseOption('8 hours');
  await enterText('First dose of the day: hour', '6');
  await pressControl('Next');
  await enterText('mL each time', '7,5');
  await reviewAndSave();

  expect(listDoseLines(store, '02-02')).toEqual([
    '02-02 06:00 7.5 mL',
    '02-02 14:00 7.5 mL',
    '02-02 22:00 7.5 mL',
  ]);
});

test('saves 2 days on and 3 days off', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Dexamethasone');
  await pressControl('Something else');
  await chooseOption('Days on, then days off');
  await enterText('Days on', '2');
  await enterText('Days off', '3');
  await pressControl('Next');
  await enterText('Tablets each time', '1 1/2');
  await reviewAndSave();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual([
    '02-01 08:00 1.5 tablets',
    '02-02 08:00 1.5 tablets',
    '02-06 08:00 1.5 tablets',
    '02-07 08:00 1.5 tablets',
  ]);
});
