import {createMedicineStore} from '../../../test/createMedicineStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createEdit,
  createOnceDaily,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import {createTenPrescriptions} from '../../../test/factories/tenPrescriptions';
import {calculateAdherence} from '../doses/calculateAdherence';
import {listMedicineStates} from '../doses/medicineState';
import {
  applyResumeDecisions,
  pauseMedicines,
  stopMedicine,
} from './changeMedicineMode';

const pauseThunk = pauseMedicines(MEMBER_ID, [MEDICINE_ID]);
const stopThunk = stopMedicine(MEMBER_ID, MEDICINE_ID);
const resumeThunk = applyResumeDecisions(MEMBER_ID, {[MEDICINE_ID]: 'resume'});

const {paracetamol, prednisolone} = createTenPrescriptions();

describe('a pause from 02-02 12:00 to 02-09 12:00', () => {
  const createResumedStore = async (medicine = {}) => {
    const medicineStore = await createMedicineStore(medicine);
    const {store, takeDoses, setTime} = medicineStore;
    await takeDoses('2027-02-01T08:00', '2027-02-02T08:00');
    setTime('2027-02-02T12:00');
    await store.dispatch(pauseThunk);
    setTime('2027-02-09T12:00');
    await store.dispatch(resumeThunk);
    return medicineStore;
  };

  test('has no doses from 02-03 to 02-09', async () => {
    const {listDosesBetween} = await createResumedStore();
    expect(
      listDosesBetween('2027-02-02', '2027-02-10').map(dose => dose.localDate),
    ).toEqual(['2027-02-02', '2027-02-10']);
  });

  test('leaves adherence unchanged', async () => {
    const {listDosesBetween} = await createResumedStore();
    const doses = listDosesBetween('2027-02-01', '2027-02-09');
    expect(calculateAdherence(doses).percent).toBe(100);
  });

  test('moves no taper date', async () => {
    const {listDosesBetween} = await createResumedStore(prednisolone);
    expect(listDosesBetween('2027-02-14', '2027-02-15')).toMatchObject([
      {doseQty: 4},
      {doseQty: 2},
    ]);
  });

  test('leaves a counted course its remaining doses', async () => {
    const {listDosesBetween} = await createResumedStore({
      version: {maxDoseCount: 3, courseStartedAt: '2027-02-01T00:00'},
    });
    expect(listDosesBetween('2027-02-03', '2027-02-28')).toMatchObject([
      {localDate: '2027-02-10'},
    ]);
  });

  test('leaves an as-needed medicine as needed', async () => {
    const {getData, clock} = await createResumedStore(paracetamol);
    expect(listMedicineStates(getData(), clock.time)).toMatchObject([
      {version: {mode: 'as_needed'}},
    ]);
  });
});

describe.each([
  ['pausing', pauseThunk],
  ['stopping', stopThunk],
])('%s', (_name, thunk) => {
  const plannedEdit = createEdit({
    effectiveFrom: '2027-02-05T00:00',
    schedules: createOnceDaily('08:00', 2),
  });

  test('removes a dose that is due and unanswered', async () => {
    const {store, setTime, listDosesBetween} = await createMedicineStore();
    setTime('2027-02-01T08:05');
    await store.dispatch(thunk);
    expect(listDosesBetween('2027-02-01', '2027-02-02')).toEqual([]);
  });

  test('keeps taken and missed doses', async () => {
    const {store, takeDoses, setTime, listDosesBetween} =
      await createMedicineStore();
    await takeDoses('2027-02-01T08:00');
    setTime('2027-02-02T12:00');
    await store.dispatch(thunk);
    expect(listDosesBetween('2027-02-01', '2027-02-03')).toMatchObject([
      {status: 'taken'},
      {status: 'missed'},
    ]);
  });

  test('does not end when a planned change takes effect', async () => {
    const {store, listDosesBetween} = await createMedicineStore({}, [
      plannedEdit,
    ]);
    await store.dispatch(thunk);
    expect(listDosesBetween('2027-02-01', '2027-02-28')).toEqual([]);
  });

  test('keeps a planned change that is still to come at resumption', async () => {
    const {store, setTime, listDosesBetween} = await createMedicineStore({}, [
      plannedEdit,
    ]);
    await store.dispatch(thunk);
    setTime('2027-02-03T12:00');
    await store.dispatch(resumeThunk);
    expect(listDosesBetween('2027-02-04', '2027-02-05')).toMatchObject([
      {doseQty: 1},
      {doseQty: 2},
    ]);
  });

  test('applies a planned change whose date passed before resumption', async () => {
    const {store, setTime, listDosesBetween} = await createMedicineStore({}, [
      plannedEdit,
    ]);
    await store.dispatch(thunk);
    setTime('2027-02-07T12:00');
    await store.dispatch(resumeThunk);
    expect(listDosesBetween('2027-02-01', '2027-02-08')).toMatchObject([
      {localDate: '2027-02-08', doseQty: 2},
    ]);
  });
});

test('resuming does not restore a dose from earlier today', async () => {
  const {store, setTime, listDosesBetween} = await createMedicineStore();
  await store.dispatch(pauseThunk);
  setTime('2027-02-03T09:00');
  await store.dispatch(resumeThunk);
  expect(listDosesBetween('2027-02-03', '2027-02-03')).toEqual([]);
});

test('pausing leaves a stopped medicine stopped', async () => {
  const {store, getData, clock} = await createMedicineStore();
  await store.dispatch(stopThunk);
  await store.dispatch(pauseThunk);
  expect(listMedicineStates(getData(), clock.time)).toMatchObject([
    {status: 'stopped'},
  ]);
});
