import {screen} from '@testing-library/react-native';
import {getMemberData} from '../../../test/createTestStore';
import {createDailyVersion} from '../../../test/editMedicine';
import {MEDICINE_ID} from '../../../test/factories/medicineChanges';
import {
  createMedicineMutations,
  type MedicineOptions,
} from '../../../test/factories/medicines';
import {
  createRecordMutations,
  RECORD_ID,
} from '../../../test/factories/records';
import {listDoseLines} from '../../../test/listDoseLines';
import {
  chooseOption,
  enterDailyTablet,
  renderMedicineForm,
  submitDailyPreset,
  submitMedicineStep,
} from '../../../test/medicineFormSteps';
import {enterText, pressControl} from '../../../test/renderApp';
import {navigationRef} from '../../app/navigation/RootStack';

describe('the name', () => {
  const submitExistingName = async () => {
    await renderMedicineForm({
      mutations: createMedicineMutations({id: MEDICINE_ID}),
    });
    await submitMedicineStep(' METFORMIN ');
  };

  test('is replaced by a suggestion only when that is pressed', async () => {
    await renderMedicineForm();
    await enterText('Medicine name', 'metfor');
    expect(screen.getByLabelText('Medicine name')).toHaveDisplayValue('metfor');

    await pressControl('Metformin');

    expect(screen.getByLabelText('Medicine name')).toHaveDisplayValue(
      'Metformin',
    );
  });

  test.each([
    {optionName: 'Update it', routeName: 'MedicineForm'},
    {optionName: 'Add a refill', routeName: 'Refill'},
  ])(
    'of a listed medicine offers "$optionName"',
    async ({optionName, routeName}) => {
      await submitExistingName();

      await pressControl(optionName);

      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: routeName,
        params: {medicineId: MEDICINE_ID},
      });
    },
  );

  test('of a listed medicine is accepted once a different strength is entered', async () => {
    await submitExistingName();
    await pressControl(/^Add a different strength/);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter the strength/);

    await enterText('Strength (optional)', '850 mg');
    await pressControl('Next');

    expect(screen.getByRole('heading', {name: 'How often?'})).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  const renderEditForm = (medicine: MedicineOptions = {}) =>
    renderMedicineForm(
      {
        now: '2027-02-01T10:00Z',
        mutations: createMedicineMutations({id: MEDICINE_ID, ...medicine}),
      },
      {medicineId: MEDICINE_ID},
    );

  const changeLateDoseToAfterMidnight = async () => {
    const app = await renderEditForm({version: createDailyVersion('23:30')});
    await pressControl('Change: How much and when');
    await pressControl('Change: 11:30 PM');
    await enterText('Time 1: hour', '0');
    await pressControl('Done');
    return app;
  };

  test('closes without a question when nothing was changed', async () => {
    await renderEditForm();
    await pressControl('Change: How much and when');
    await pressControl('Back');

    await pressControl('Back');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
  });

  test('states the consequence of each date', async () => {
    await changeLateDoseToAfterMidnight();

    expect(
      screen.getByText('Leaves out the dose today at 11:30 PM.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/^That is 1 hour after the dose before it/),
    ).toBeOnTheScreen();
  });

  test('with a warning is saved only after a date is chosen', async () => {
    const {store} = await changeLateDoseToAfterMidnight();
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose when the change begins.',
    );

    await chooseOption(/^From now/);
    await pressControl('Save');

    expect(listDoseLines(store, '02-01', '02-02')).toEqual([
      '02-02 00:30 1 tablet',
    ]);
  });

  test('forgets the chosen date when the dosage is changed again', async () => {
    await changeLateDoseToAfterMidnight();
    await chooseOption(/^From now/);

    await pressControl('Change: How much and when');
    await chooseOption('2');
    await pressControl('Done');

    expect(screen.getByRole('radio', {name: /^From now/})).not.toBeChecked();
  });

  test('to fewer times a day keeps none of the removed times', async () => {
    const {store} = await renderEditForm({
      version: createDailyVersion('09:00', '15:00', '21:00'),
    });
    await pressControl('Change: How much and when');
    await pressControl('Done');

    await pressControl('Change: How often');
    await submitDailyPreset('Once a day');
    await pressControl('Done');
    await chooseOption(/^From tomorrow/);
    await pressControl('Save');

    expect(listDoseLines(store, '02-02')).toEqual(['02-02 08:00 1 tablet']);
  });

  test('of the strength goes through the amount and asks for a stock count', async () => {
    const {store} = await renderEditForm({stockQty: 10});
    await pressControl('Change: Medicine');
    await enterText('Strength (optional)', '850 mg');
    await pressControl('Next');
    await pressControl('Done');

    await enterText('Tablets in stock', '56');
    await pressControl('Save');

    expect(Object.values(getMemberData(store).stockEntries)).toMatchObject([
      {quantity: 10},
      {quantity: 56},
    ]);
  });
});

describe('a prescription', () => {
  const mutations = createRecordMutations({id: RECORD_ID, pages: [{}]});

  test('can be chosen on the review', async () => {
    const {store} = await renderMedicineForm({mutations});
    await enterDailyTablet();

    await pressControl('Change: Prescription');
    await chooseOption(/^Diabetes review/);
    await pressControl('Done');
    await pressControl('Save');

    expect(Object.values(getMemberData(store).medicines)).toMatchObject([
      {recordId: RECORD_ID},
    ]);
  });

  test('can be viewed from a later step', async () => {
    await renderMedicineForm({mutations}, {recordId: RECORD_ID});
    await submitMedicineStep('Metformin');

    await pressControl(/prescription$/);

    expect(navigationRef.getCurrentRoute()?.name).toBe('PageViewer');
  });

  test('is linked to each medicine that is added from it', async () => {
    const {store} = await renderMedicineForm(
      {mutations},
      {recordId: RECORD_ID},
    );
    await enterDailyTablet('Metformin');
    await pressControl('Save');

    await pressControl('Add another medicine');
    await enterDailyTablet('Ramipril');
    await pressControl('Save');
    await pressControl('Done');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
    expect(Object.values(getMemberData(store).medicines)).toMatchObject([
      {name: 'Metformin', recordId: RECORD_ID},
      {name: 'Ramipril', recordId: RECORD_ID},
    ]);
  });
});
