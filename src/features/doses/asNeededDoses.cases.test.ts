import {createTestStore} from '../../../test/createTestStore';
import {listStoredDoses} from '../../../test/doseQueries';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {appendAnswers, createMedicineAt} from '../../../test/factories/answers';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {recordAsNeededDose} from './asNeededDoses';
import {calculateAdherence} from './calculateAdherence';

test('an as-needed dose leaves an adherence of 50% unchanged', async () => {
  const {store} = await createTestStore({
    now: '2027-02-01T16:00Z',
    mutations: [
      ...appendAnswers(createMedicineAt('08:00', '12:00'), [
        '2027-02-01T08:00',
      ]),
      ...createMedicineMutations({
        id: 'paracetamol',
        version: {mode: 'as_needed', schedules: []},
      }),
    ],
  });

  await store.dispatch(
    recordAsNeededDose({
      memberId: MEMBER_ID,
      medicineId: 'paracetamol',
      doseQty: 2,
    }),
  );

  const doses = listStoredDoses(store);
  expect(doses).toHaveLength(3);
  expect(calculateAdherence(doses).percent).toBe(50);
});
