import {
  changeAmount,
  createEditFixture,
  FROM_NOW,
} from '../../../test/editMedicine';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {createEdit, MEDICINE_ID} from '../../../test/factories/medicineChanges';
import {createSchedule} from '../../../test/factories/medicines';
import {listDoseLines} from '../../../test/listDoseLines';
import {
  applyResumeDecisions,
  pauseMedicines,
  stopMedicine,
} from '../medicineChanges/changeMedicineMode';
import {ALL_TIMES_KEY} from './formValues';

const pauseThunk = pauseMedicines(MEMBER_ID, [MEDICINE_ID]);
const stopThunk = stopMedicine(MEMBER_ID, MEDICINE_ID);
const resumeThunk = applyResumeDecisions(MEMBER_ID, {[MEDICINE_ID]: 'resume'});

test('keeps a paused medicine paused, and resumes it with the edit', async () => {
  const {store, saveEdit, setTime} = await createEditFixture('02-01T07:00');
  await store.dispatch(pauseThunk);

  await saveEdit(changeAmount('2'));
  setTime('02-03T07:00');
  await store.dispatch(resumeThunk);

  expect(listDoseLines(store, '02-01', '02-03')).toEqual([
    '02-03 08:00 2 tablets',
  ]);
});

test('a taper that is entered during a pause can begin today', async () => {
  const {store, saveEdit} = await createEditFixture('02-10T07:00');
  await store.dispatch(pauseThunk);
  const taperSteps = [{amounts: {[ALL_TIMES_KEY]: '3'}, dayCount: '1'}];

  await saveEdit({amountPattern: 'taper', taperSteps}, FROM_NOW);
  await store.dispatch(resumeThunk);

  expect(listDoseLines(store, '02-10', '02-11')).toEqual([
    '02-10 08:00 3 tablets',
  ]);
});

test('a kept change that another phone planned does not end a pause', async () => {
  const {store, saveEdit} = await createEditFixture('02-01T07:00', {}, [
    createEdit({mode: 'paused'}),
    createEdit({
      effectiveFrom: '2027-02-03T00:00',
      createdAt: Date.parse('2027-02-01T06:30Z'),
    }),
  ]);

  await saveEdit(changeAmount('2'), {keepsPlannedChange: true});

  expect(listDoseLines(store, '02-01', '02-07')).toEqual([]);
});

test('an edit of a stopped medicine does not move its next dose to today', async () => {
  const recurrence = {pattern: 'every_n_days', intervalDays: 14} as const;
  const {store, saveEdit} = await createEditFixture('02-02T07:00', {
    version: {schedules: [createSchedule({recurrence})]},
  });
  await store.dispatch(stopThunk);

  await saveEdit(changeAmount('2'));
  await store.dispatch(resumeThunk);

  expect(listDoseLines(store, '02-02', '02-16')).toEqual([
    '02-15 08:00 2 tablets',
  ]);
});

test('starts a stopped course again today when it has no dose left', async () => {
  const {store, saveEdit} = await createEditFixture('03-01T07:00', {
    version: {mode: 'stopped', endDate: '2027-02-01'},
  });

  await saveEdit();

  expect(listDoseLines(store, '02-02', '03-31')).toEqual([
    '03-01 08:00 1 tablet',
  ]);
});
