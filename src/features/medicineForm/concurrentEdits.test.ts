import {getMemberData} from '../../../test/createTestStore';
import {
  changeAmount,
  createEditFixture,
  FROM_TOMORROW,
} from '../../../test/editMedicine';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createConflictingEdits,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import {listDoseLines} from '../../../test/listDoseLines';
import {stopMedicine} from '../medicineChanges/changeMedicineMode';
import {listConflictOptions} from '../medicineChanges/scheduleConflicts';
import {findReviewError} from './findReviewError';
import {createReview} from './review';
import {saveMedicine} from './saveMedicine';

/** Opens the form and enters `edit`, so that a test can change the store before it is saved. */
const openForm = async (edit = changeAmount('3')) => {
  const fixture = await createEditFixture('02-01T07:00');
  const {store} = fixture;
  const {origin, values} = fixture.reviewEdit(edit).draft;
  return {
    ...fixture,
    saveForm: () => store.dispatch(saveMedicine(MEMBER_ID, origin, values)),
    findError: () =>
      findReviewError(
        createReview(origin, values, {
          data: getMemberData(store),
          now: store.extra.services.clock.getTime(),
        }),
      ),
  };
};

test('asks before replacing a dosage that was saved while the form was open', async () => {
  const {saveEdit, findError} = await openForm();

  await saveEdit(changeAmount('2'));

  expect(findError()?.message).toBe('Choose which schedule to use.');
});

test('asks nothing when only the colour was saved while the form was open', async () => {
  const {saveEdit, findError} = await openForm();

  await saveEdit({color: 'mint'});

  expect(findError()).toBeNull();
});

test('asks before replacing a planned change that began while the form was open', async () => {
  const {saveEdit, reviewEdit} = await createEditFixture('02-01T23:58');
  await saveEdit(changeAmount('2'), FROM_TOMORROW);
  const {origin, values, data} = reviewEdit(changeAmount('3'), {
    keepsPlannedChange: true,
  }).draft;

  const review = createReview(origin, values, {
    data,
    now: Date.parse('2027-02-02T00:01Z'),
  });

  expect(findReviewError(review)?.message).toBe(
    'Choose which schedule to use.',
  );
});

test('an edit of the directions reverts nothing that was saved in the meantime', async () => {
  const {store, saveEdit, saveForm} = await openForm({
    instructions: 'with water',
  });
  await saveEdit(changeAmount('2'), {mealRelation: 'after'});

  await saveForm();

  expect(listDoseLines(store, '02-01')).toEqual([
    '02-01 08:00 2 tablets, after food, with water',
  ]);
});

test('keeps a medicine stopped that was stopped while the form was open', async () => {
  const {store, saveForm} = await openForm();
  await store.dispatch(stopMedicine(MEMBER_ID, MEDICINE_ID));

  await saveForm();

  expect(listDoseLines(store, '02-01', '02-07')).toEqual([]);
});

test('an edit during a conflict leaves the other schedule to be asked about', async () => {
  const {store, saveEdit} = await createEditFixture(
    '02-01T07:00',
    {},
    createConflictingEdits(),
  );

  await saveEdit(changeAmount('2'));

  const options = listConflictOptions(
    getMemberData(store),
    MEDICINE_ID,
    Date.parse('2027-02-01T07:00Z'),
  );
  expect(options.flatMap(({version}) => version.schedules)).toMatchObject([
    {timeOfDay: '10:00', doseQty: 2},
    {timeOfDay: '09:00', doseQty: 1},
  ]);
});
