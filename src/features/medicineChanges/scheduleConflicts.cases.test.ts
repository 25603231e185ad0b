import {createMedicineStore} from '../../../test/createMedicineStore';
import {createMemberData, MEMBER_ID} from '../../../test/factories/accounts';
import {
  createConflictingEdits,
  createEdit,
  createEditableMedicine,
  createOnceDaily,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import {
  createSchedule,
  createStockEntry,
} from '../../../test/factories/medicines';
import type {MemberData} from '../entities/memberData';
import {upsertRows} from '../entities/upsertRows';
import {pauseMedicines, stopMedicine} from './changeMedicineMode';
import {resolveScheduleConflict} from './resolveScheduleConflict';
import {listConflictOptions} from './scheduleConflicts';

const NOW = Date.parse('2027-02-01T07:30Z');
const conflictingEdits = createConflictingEdits();

const listOptionTimes = (data: MemberData) =>
  listConflictOptions(data, MEDICINE_ID, NOW).map(
    ({head}) => head.schedules[0]?.timeOfDay,
  );

const getOption = (data: MemberData, timeOfDay: string) => {
  const option = listConflictOptions(data, MEDICINE_ID, NOW).find(
    ({head}) => head.schedules[0]?.timeOfDay === timeOfDay,
  );
  if (!option) {
    throw new Error(`no conflict option has timeOfDay=${timeOfDay}`);
  }
  return option;
};

const createResolvedStore = async (
  timeOfDay: string,
  {edits = conflictingEdits, resolvedAt = '2027-02-01T07:00'} = {},
) => {
  const medicineStore = await createMedicineStore({}, edits);
  const {store, getData, setTime} = medicineStore;
  const option = getOption(getData(), timeOfDay);
  setTime(resolvedAt);
  await store.dispatch(resolveScheduleConflict(MEMBER_ID, option));
  return medicineStore;
};

const resolveOnTwoPhones = async (firstTime: string, secondTime: string) => {
  const firstPhone = await createResolvedStore(firstTime);
  const secondPhone = await createResolvedStore(secondTime, {
    resolvedAt: '2027-02-01T07:20',
  });
  return upsertRows(firstPhone.getData(), {
    scheduleVersions: Object.values(secondPhone.getData().scheduleVersions),
  });
};

test('concurrent edits are both offered, the last in order first', async () => {
  const {getData} = await createMedicineStore({}, conflictingEdits);
  expect(listOptionTimes(getData())).toEqual(['10:00', '09:00']);
});

test('only the last edit in order has doses until the conflict is resolved', async () => {
  const {listDosesBetween} = await createMedicineStore({}, conflictingEdits);
  expect(listDosesBetween('2027-02-01', '2027-02-01')).toMatchObject([
    {timeOfDay: '10:00'},
  ]);
});

test('equal concurrent edits are no conflict', () => {
  const data = createMemberData([
    ...createEditableMedicine(),
    createEdit({schedules: [createSchedule({timeOfDay: '09:00'})]}),
    createEdit({schedules: [createSchedule({timeOfDay: '09:00'})]}),
  ]);
  expect(listOptionTimes(data)).toEqual([]);
});

test('the chosen schedule has the doses from then on', async () => {
  const {listDosesBetween} = await createResolvedStore('09:00');
  expect(listDosesBetween('2027-02-01', '2027-02-01')).toMatchObject([
    {timeOfDay: '09:00'},
  ]);
});

test('a chosen change that is planned for later keeps its date', async () => {
  const edits = [
    createEdit({schedules: createOnceDaily('10:00')}),
    createEdit({
      schedules: createOnceDaily('09:00'),
      effectiveFrom: '2027-02-03T00:00',
    }),
  ];
  const {listDosesBetween} = await createResolvedStore('09:00', {edits});
  expect(listDosesBetween('2027-02-02', '2027-02-03')).toMatchObject([
    {timeOfDay: '08:00'},
    {timeOfDay: '09:00'},
  ]);
});

test.each([
  {timeOfDay: '09:00', expectedStock: 56},
  {timeOfDay: '10:00', expectedStock: 0},
])(
  'the count of a change planned for 09:00 leaves $expectedStock when $timeOfDay is chosen',
  async ({timeOfDay, expectedStock}) => {
    const row = createStockEntry(MEDICINE_ID, {
      quantity: 56,
      at: Date.parse('2027-02-03T00:00Z'),
    });
    const {setTime, getStock} = await createResolvedStore(timeOfDay, {
      edits: [
        createEdit({schedules: createOnceDaily('10:00')}),
        createEdit({
          schedules: createOnceDaily('09:00'),
          strength: '850 mg',
          effectiveFrom: '2027-02-03T00:00',
        }),
        {operation: 'create', entityType: 'stockEntries', row},
      ],
    });
    setTime('2027-02-03T07:00');
    expect(getStock()).toBe(expectedStock);
  },
);

test('the same choice on two phones raises no new conflict', async () => {
  expect(listOptionTimes(await resolveOnTwoPhones('09:00', '09:00'))).toEqual(
    [],
  );
});

test('different choices on two phones raise the conflict again', async () => {
  expect(listOptionTimes(await resolveOnTwoPhones('10:00', '09:00'))).toEqual([
    '09:00',
    '10:00',
  ]);
});

test('pausing leaves the conflict open', async () => {
  const {store, getData} = await createMedicineStore({}, conflictingEdits);
  await store.dispatch(pauseMedicines(MEMBER_ID, [MEDICINE_ID]));
  expect(listOptionTimes(getData())).toEqual(['10:00', '09:00']);
});

test.each(['09:00', '10:00'])(
  'choosing %s during a pause leaves the medicine paused',
  async timeOfDay => {
    const {store, getData, listDosesBetween} = await createMedicineStore(
      {},
      conflictingEdits,
    );
    await store.dispatch(pauseMedicines(MEMBER_ID, [MEDICINE_ID]));

    await store.dispatch(
      resolveScheduleConflict(MEMBER_ID, getOption(getData(), timeOfDay)),
    );

    expect(listDosesBetween('2027-02-01', '2027-02-07')).toEqual([]);
  },
);

test('choosing an edit over a concurrent pause gives its doses', async () => {
  const edits = [
    createEdit({schedules: createOnceDaily('09:00')}),
    createEdit({mode: 'paused', createdAt: Date.parse('2027-02-01T06:30Z')}),
  ];
  const {listDosesBetween} = await createResolvedStore('09:00', {edits});
  expect(listDosesBetween('2027-02-01', '2027-02-01')).toMatchObject([
    {timeOfDay: '09:00'},
  ]);
});

test('stopping resolves the conflict', async () => {
  const {store, getData} = await createMedicineStore({}, conflictingEdits);
  await store.dispatch(stopMedicine(MEMBER_ID, MEDICINE_ID));
  expect(listOptionTimes(getData())).toEqual([]);
});
