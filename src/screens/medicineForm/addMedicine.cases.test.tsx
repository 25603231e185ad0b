import {screen} from '@testing-library/react-native';
import {listDoseLines} from '../../../test/listDoseLines';
import {
  chooseOption,
  enterDailyTablet,
  renderMedicineForm,
  submitDailyPreset,
  submitMedicineStep,
} from '../../../test/medicineFormSteps';
import {enterText, pressControl} from '../../../test/renderApp';

test('gives a daily 08:00 that is saved at 08:20 its first dose tomorrow', async () => {
  const {store} = await renderMedicineForm({now: '2027-02-01T08:20Z'});
  await enterDailyTablet();
  expect(screen.getByText('Tomorrow at 8:00 AM')).toBeOnTheScreen();

  await pressControl('Save');

  expect(listDoseLines(store, '02-01', '02-02')).toEqual([
    '02-02 08:00 1 tablet',
  ]);
});

test('has no dose before 02-10 for every 3 days from that date, saved on 02-01', async () => {
  const {store} = await renderMedicineForm();
  await submitMedicineStep('Metformin');
  await chooseOption('Every few days');
  await chooseOption('3');
  await pressControl(/Type a date$/);
  await enterText('First day: Day', '10');
  await pressControl('Next');
  await chooseOption('1');
  await pressControl('Next');

  await pressControl('Save');

  expect(listDoseLines(store, '02-01', '02-14')).toEqual([
    '02-10 08:00 1 tablet',
    '02-13 08:00 1 tablet',
  ]);
});

test.each(['1,000', '1.2.3', '-1'])(
  'says how to write an amount typed as %s',
  async text => {
    await renderMedicineForm();
    await submitMedicineStep('Metformin');
    await submitDailyPreset('Once a day');

    await enterText('Tablets each time', text);
    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Write the amount in digits/,
    );
  },
);
