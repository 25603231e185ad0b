import {act, screen} from '@testing-library/react-native';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createEdit,
  createEditableMedicine,
  createOnceDaily,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import type {MedicineOptions} from '../../../test/factories/medicines';
import {listDoseLines} from '../../../test/listDoseLines';
import {
  chooseOption,
  enterDailyTablet,
  renderMedicineForm,
} from '../../../test/medicineFormSteps';
import {pressControl} from '../../../test/renderApp';
import {commitMutations} from '../../features/entities/commitMutations';

const renderEditToTwoTablets = async (medicine?: MedicineOptions) => {
  const app = await renderMedicineForm(
    {now: '2027-02-01T12:00Z', mutations: createEditableMedicine(medicine)},
    {medicineId: MEDICINE_ID},
  );
  await pressControl('Change: How much and when');
  await chooseOption('2');
  await pressControl('Done');
  return app;
};

test.each([
  {buttonName: 'Keep this schedule', expected: '02-02 07:00 3 tablets'},
  {buttonName: 'Use mine, below', expected: '02-02 08:00 2 tablets'},
])(
  'after another phone’s edit arrives, "$buttonName" gives $expected',
  async ({buttonName, expected}) => {
    const {store} = await renderEditToTwoTablets();
    await act(() =>
      store.dispatch(
        commitMutations(MEMBER_ID, () => [
          createEdit({schedules: createOnceDaily('07:00', 3)}),
        ]),
      ),
    );

    await pressControl(buttonName);
    await pressControl('Save');

    expect(listDoseLines(store, '02-02')).toEqual([expected]);
  },
);

test('says that food changes on saving, whichever day is chosen', async () => {
  await renderEditToTwoTablets();

  await pressControl('Change: Food');
  await chooseOption('After food');
  await pressControl('Done');

  expect(
    screen.getByText(/food and directions change as soon as you save/),
  ).toBeOnTheScreen();
});

test('says that nothing will ring after an edit of a course that has no dose left', async () => {
  await renderEditToTwoTablets({
    version: {maxDoseCount: 1, courseStartedAt: '2027-02-01T00:00'},
  });

  expect(screen.getByText('No reminders will ring')).toBeOnTheScreen();
});

test('says that yesterday is day 1 of a course that was left unsaved overnight', async () => {
  const {setTime} = await renderMedicineForm({now: '2027-02-01T21:00Z'});
  await enterDailyTablet();
  await pressControl('Change: Ends');
  await chooseOption('After a number of days');
  await chooseOption('7');
  await pressControl('Done');

  await setTime('2027-02-02T07:00Z');

  expect(screen.getByText(/^Yesterday counts as day 1/)).toBeOnTheScreen();
});
