import {screen} from '@testing-library/react-native';
import {
  chooseAmountPattern,
  chooseOption,
  enterDailyTablet,
  renderDoseStep,
  renderMedicineForm,
  submitMedicineStep,
} from '../../../test/medicineFormSteps';
import {enterText, pressControl} from '../../../test/renderApp';

const listAlerts = () =>
  screen.queryAllByRole('alert').map(alert => alert.props.children);

test('acceptance check 7: an end date before the start blocks saving with a message', async () => {
  await renderMedicineForm();
  await enterDailyTablet();
  await pressControl('Change: Ends');
  await chooseOption('On a date');

  await pressControl('Last day: one day earlier');
  await pressControl('Done');

  expect(listAlerts()).toEqual([
    'The end date is before the start date. Choose a later day.',
  ]);
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
});

test('opens the end date when the start is moved past it', async () => {
  await renderMedicineForm();
  await enterDailyTablet();
  await pressControl('Change: Ends');
  await chooseOption('On a date');
  await pressControl('Done');

  await pressControl('Change: Starts');
  await chooseOption('Tomorrow');
  await pressControl('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/before the start date/);
});

test.each([
  {name: '  ', expected: 'Enter the medicine’s name.'},
  {name: 'a'.repeat(81), expected: 'Use 80 characters or fewer. This has 81.'},
])('refuses a name with "$expected"', async ({name, expected}) => {
  await renderMedicineForm();

  await submitMedicineStep(name);

  expect(listAlerts()).toEqual([expected]);
});

test('preselects no frequency', async () => {
  await renderMedicineForm();
  await submitMedicineStep('Metformin');

  await pressControl('Next');

  expect(listAlerts()).toEqual(['Choose how often it is taken.']);
});

test('preselects no amount', async () => {
  await renderDoseStep();

  await pressControl('Next');

  expect(listAlerts()).toEqual(['Enter the amount.']);
});

test('asks for the amount of each time when amounts differ by time', async () => {
  await renderDoseStep('Twice a day');
  await chooseAmountPattern('No, it differs by time of day');

  await pressControl('Next');

  expect(listAlerts()).toEqual(['Enter the amount.', 'Enter the amount.']);
});

test('refuses a dose of 0 until it is corrected', async () => {
  await renderDoseStep();
  await enterText('Tablets each time', '0');
  await pressControl('Next');
  expect(listAlerts()).toEqual(['The amount must be more than 0.']);

  await enterText('Tablets each time', '0.5');

  expect(listAlerts()).toEqual([]);
});

test('refuses a schedule without a time', async () => {
  await renderDoseStep();
  await chooseOption('1');
  await pressControl('Change: 8:00 AM');

  await pressControl('Remove time 1');
  await pressControl('Next');

  expect(listAlerts()).toEqual(['Add at least one time.']);
});

test('marks both rows of a duplicate time', async () => {
  await renderDoseStep('Twice a day');
  await chooseOption('1');
  await pressControl('Change: 8:00 PM');

  await chooseOption('Morning');
  await pressControl('Next');

  expect(listAlerts()).toEqual(
    Array(2).fill('This time is listed twice. Change or remove one.'),
  );
});

test('stays on an invalid typed time and keeps its text', async () => {
  await renderDoseStep();
  await chooseOption('1');
  await pressControl('Change: 8:00 AM');

  await enterText('Time 1: minutes', '75');
  await pressControl('Next');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Check the hour/);
  expect(screen.getByLabelText('Time 1: minutes')).toHaveDisplayValue('75');
});
