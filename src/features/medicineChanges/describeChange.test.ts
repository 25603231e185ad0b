import {createMedicineStore} from '../../../test/createMedicineStore';
import {
  createMemberData,
  MEMBER_ID,
  PEER_USER_ID,
  USER_ID,
} from '../../../test/factories/accounts';
import {
  createEdit,
  createEditableMedicine,
  createOnceDaily,
  LINKED_MEMBER,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import type {ScheduleVersion} from '../../shared/api/types';
import {createDateTimeFormatter} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {applyResumeDecisions, pauseMedicines} from './changeMedicineMode';
import {describeChange} from './describeChange';
import {
  listMedicineChanges,
  listRecentPeerChanges,
} from './listMedicineChanges';

const formatter = createDateTimeFormatter({
  uses24HourClock: true,
  isMonthFirst: false,
});

const PLANNED_EDIT = {
  effectiveFrom: '2027-02-05T00:00',
  schedules: createOnceDaily('08:00', 2),
};
const PLANNED_EDIT_TEXT =
  'Changed: from 5\u00A0Feb, 2 tablets instead of 1 tablet';

const createEditedData = (edits: Partial<ScheduleVersion>[], member = {}) =>
  createMemberData(
    [...createEditableMedicine(), ...edits.map(createEdit)],
    member,
  );

const describeChanges = (data: MemberData) =>
  Object.values(data.medicines)
    .flatMap(medicine => listMedicineChanges(data, medicine))
    .map(change => describeChange(change, data.member, USER_ID, formatter));

test.each<[string, Partial<ScheduleVersion>]>([
  ['Changed: was 08:00, now 09:00', {schedules: createOnceDaily('09:00')}],
  [
    'Changed: was 1 tablet, now half a tablet; was 500 mg, now 1 g',
    {strength: '1 g', schedules: createOnceDaily('08:00', 0.5)},
  ],
  [
    'Changed: was ongoing, now ending 9\u00A0February 2027',
    {endDate: '2027-02-09'},
  ],
  [
    'Changed: was “1 tablet at 08:00, every day”, now “2 tablets, only when needed”',
    {mode: 'as_needed', asNeededDoseQty: 2, schedules: []},
  ],
  [PLANNED_EDIT_TEXT, PLANNED_EDIT],
  ['Stopped', {mode: 'stopped'}],
])('writes %p', (expected, edit) => {
  expect(describeChanges(createEditedData([edit]))).toEqual([
    expected,
    'Added',
  ]);
});

test('names the authors when the member is linked', () => {
  const edit = {
    schedules: createOnceDaily('08:00', 2),
    createdByUserId: PEER_USER_ID,
  };
  expect(describeChanges(createEditedData([edit], LINKED_MEMBER))).toEqual([
    'Changed by Anil: was 1 tablet, now 2 tablets',
    'Added by you',
  ]);
});

test('marks a planned change that a later edit overrode', () => {
  const data = createEditedData([PLANNED_EDIT, {sequenceNumber: 3}]);
  expect(describeChanges(data)).toContain(
    `${PLANNED_EDIT_TEXT} (replaced before it began)`,
  );
});

test('lists a planned change once after a pause and a resumption', async () => {
  const {store, getData, setTime} = await createMedicineStore({}, [
    createEdit(PLANNED_EDIT),
  ]);
  await store.dispatch(pauseMedicines(MEMBER_ID, [MEDICINE_ID]));
  setTime('2027-02-02T12:00');
  await store.dispatch(
    applyResumeDecisions(MEMBER_ID, {[MEDICINE_ID]: 'resume'}),
  );
  expect(describeChanges(getData())).toEqual([
    'Resumed',
    'Paused',
    PLANNED_EDIT_TEXT,
    'Added',
  ]);
});

test.each([
  ['2027-02-03T05:59Z', 1],
  ['2027-02-03T06:00Z', 0],
])(
  'at %s, a peer’s edit of 02-01 06:00 gives %p recent changes',
  (now, expected) => {
    const data = createEditedData(
      [{createdByUserId: PEER_USER_ID}],
      LINKED_MEMBER,
    );
    expect(listRecentPeerChanges(data, USER_ID, Date.parse(now))).toHaveLength(
      expected,
    );
  },
);
