import {CommonActions} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {getMemberData} from '../../../test/createTestStore';
import {listDoseLines} from '../../../test/listDoseLines';
import {
  chooseAmountPattern,
  chooseOption,
  enterDailyTablet,
  renderDoseStep,
  renderMedicineForm,
  submitDailyPreset,
  submitMedicineStep,
} from '../../../test/medicineFormSteps';
import {enterText, pressControl} from '../../../test/renderApp';
import {navigationRef} from '../../app/navigation/RootStack';

afterEach(() => jest.restoreAllMocks());

describe('removing a row', () => {
  test('keeps the amounts of the remaining times', async () => {
    const {store} = await renderDoseStep('3 times a day');
    await chooseAmountPattern('No, it differs by time of day');
    await enterText('Tablets at 8:00 AM', '1');
    await enterText('Tablets at 2:00 PM', '2');
    await enterText('Tablets at 8:00 PM', '3');

    await pressControl('Change: 8:00 AM');
    await pressControl('Remove time 1');
    await pressControl('Next');
    await pressControl('Save');

    expect(listDoseLines(store, '02-01')).toEqual([
      '02-01 14:00 2 tablets',
      '02-01 20:00 3 tablets',
    ]);
  });

  test('keeps the values of the remaining taper steps', async () => {
    const {store} = await renderDoseStep();
    await chooseAmountPattern('No, it changes in steps');
    await pressControl('Add a step');
    for (const stepNumber of ['1', '2', '3']) {
      await enterText(`Tablets in step ${stepNumber}`, stepNumber);
      await enterText(`Days in step ${stepNumber}`, '1');
    }

    await pressControl('Remove step 2');
    await pressControl('Next');
    await pressControl('Save');

    expect(listDoseLines(store, '02-01', '02-07')).toEqual([
      '02-01 08:00 1 tablet',
      '02-02 08:00 3 tablets',
    ]);
  });
});

describe('going back', () => {
  test('keeps the amount when the frequency is changed', async () => {
    await renderDoseStep('4 times a day');
    await enterText('Tablets each time', '1,5');

    await pressControl('Back');
    await submitDailyPreset('Twice a day');
    await pressControl('Next');

    expect(
      screen.getByText('1.5 tablets at 8:00 AM and 8:00 PM, every day.'),
    ).toBeOnTheScreen();
  });

  test.each([
    'An amount that changes in steps',
    'A set number of days or doses',
  ])('from "%s" leaves nothing of it behind', async optionName => {
    await renderMedicineForm();
    await submitMedicineStep('Metformin');
    await pressControl('Something else');
    await pressControl(optionName);

    await pressControl('Back');
    await pressControl('Back');
    await submitDailyPreset('Once a day');
    await chooseOption('1');
    await pressControl('Next');

    expect(
      screen.getByText('1 tablet at 8:00 AM, every day.'),
    ).toBeOnTheScreen();
  });

  test('with Android’s back button opens the previous step', async () => {
    await renderMedicineForm();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await submitMedicineStep('Metformin');

    await act(async () => {
      addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0});
    });

    expect(screen.getByLabelText('Medicine name')).toHaveDisplayValue(
      'Metformin',
    );
  });

  test('from the first step asks before typed text is lost', async () => {
    await renderMedicineForm();
    await enterText('Medicine name', 'Metformin');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('from an unfinished change offers to restore the reviewed values', async () => {
    await renderMedicineForm();
    await enterDailyTablet();
    await pressControl('Change: How much and when');
    await chooseAmountPattern('No, it differs by weekday');

    await pressControl('Back');
    await pressControl('Go back');

    expect(
      screen.getByText('1 tablet at 8:00 AM, every day.'),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('stores the stock and its threshold', async () => {
    const {store} = await renderMedicineForm();
    await enterDailyTablet();
    await pressControl('Change: Stock');
    await enterText('Tablets in stock', '60');
    await enterText('Remind me to refill at', '14');
    await pressControl('Done');

    await pressControl('Save');

    const {medicines, stockEntries} = getMemberData(store);
    expect(Object.values(medicines)).toMatchObject([
      {isStockTracked: true, refillThreshold: 14},
    ]);
    expect(Object.values(stockEntries)).toMatchObject([
      {reason: 'correction', quantity: 60},
    ]);
  });

  test('can be repeated after a failed write, and stores one medicine', async () => {
    const {store, services} = await renderMedicineForm();
    await enterDailyTablet();
    jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockRejectedValueOnce(new Error('simulated full disk'));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^That was not saved/);

    await pressControl('Save');

    expect(listDoseLines(store, '02-01')).toEqual(['02-01 08:00 1 tablet']);
  });

  test('ignores a second press while the screen is closing', async () => {
    const {store} = await renderMedicineForm();
    await enterDailyTablet();
    // As the only route, the form cannot go back and stays mounted, as it does in a transition.
    await act(async () =>
      navigationRef.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 0,
          routes: state.routes.slice(-1),
        }),
      ),
    );
    jest.spyOn(console, 'error').mockImplementation();

    await pressControl('Save');
    await pressControl('Save');

    expect(Object.values(getMemberData(store).scheduleVersions)).toHaveLength(
      1,
    );
  });

  test.each([
    {isReminderSetupComplete: false, expected: 'ReminderSetup'},
    {isReminderSetupComplete: true, expected: 'Home'},
  ])(
    'opens $expected with isReminderSetupComplete=$isReminderSetupComplete',
    async ({isReminderSetupComplete, expected}) => {
      await renderMedicineForm({isReminderSetupComplete});
      await enterDailyTablet();

      await pressControl('Save');

      expect(navigationRef.getCurrentRoute()?.name).toBe(expected);
    },
  );
});
