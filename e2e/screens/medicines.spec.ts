import {
  createDemoHousehold,
  PARENT_MEMBER_ID,
} from '../../dev/demo/createDemoHousehold';
import {MEMBER_ID, PEER_USER_ID} from '../../test/factories/accounts';
import {
  createConflictingEdits,
  createEdit,
  createEditableMedicine,
  createOnceDaily,
  LINKED_MEMBER,
  MEDICINE_ID,
} from '../../test/factories/medicineChanges';
import {createMedicineMutations} from '../../test/factories/medicines';
import {
  createTenPrescriptionMutations,
  createTenPrescriptions,
} from '../../test/factories/tenPrescriptions';
import {expect, test} from '../fixtures';

test('no medicines', async ({phone}) => {
  await phone.launchSeeded();
  await phone.pressControl('Medicines', 'tab');
  await phone.captureScreen('medicines-empty');
  await phone.pressControl('Past', 'tab');
  await phone.captureScreen('medicines-past-empty');
});

test('list, detail, stop and delete', async ({phone}) => {
  await phone.launchSeeded({members: createDemoHousehold()});
  await phone.pressControl('Medicines', 'tab');
  await phone.captureScreen('medicines-list');
  await phone.pressControl(/^Metformin 500 mg, /);
  await phone.captureScreen('medicines-detail');
  await phone.pressControl('Delete this medicine');
  await phone.captureScreen('medicines-delete');
  await phone.pressControl('Cancel');
  await phone.pressControl(/^Stop, /);
  await phone.pressControl('Stop this medicine');
  await phone.captureScreen('medicines-detail-stopped');
  await phone.pressControl('Back');
  await phone.pressControl('Past', 'tab');
  await phone.captureScreen('medicines-past');
});

test('every kind of regimen', async ({phone}) => {
  const longNamedMedicine = createMedicineMutations({
    name: 'Losartan potassium and hydrochlorothiazide',
    stockQty: 28,
    version: {strength: '100 mg / 12.5 mg', startDate: '2027-02-10'},
  });
  await phone.launchSeeded({
    members: [
      {mutations: [...createTenPrescriptionMutations(), ...longNamedMedicine]},
    ],
  });
  await phone.pressControl('Medicines', 'tab');
  await phone.captureScreen('medicines-regimens');
  await phone.pressControl(/^Prednisolone 5 mg, /);
  await phone.captureScreen('medicines-detail-taper');
  await phone.pressControl('Back');
  await phone.pressControl(/^Paracetamol 500 mg, /);
  await phone.captureScreen('medicines-detail-as-needed');
  await phone.pressControl('Back');
  await phone.pressControl(/^Losartan/);
  await phone.captureScreen('medicines-detail-not-started');
});

test('a hospital stay', async ({phone}) => {
  const {prednisolone, insulin} = createTenPrescriptions();
  const shortCourse = {name: 'Amoxicillin', version: {endDate: '2027-02-05'}};
  const mutations = [prednisolone, insulin, shortCourse].flatMap(
    createMedicineMutations,
  );
  await phone.launchSeeded({members: [{mutations}]});
  await phone.pressControl('Medicines', 'tab');
  await phone.pressControl(/^Pause all medicines/);
  await phone.captureScreen('medicines-pause-all');
  await phone.pressControl('Pause 3 medicines');
  await phone.getControl('Review and resume').waitFor();
  await phone.setTime('2027-02-09T12:00Z');
  await phone.captureScreen('medicines-paused');
  await phone.pressControl('Review and resume');
  await phone.captureScreen('medicines-resume');
  await phone.pressControl('Keep paused: Insulin', 'radio');
  await phone.pressControl('Save these choices');
  await phone.pressControl(/^Insulin, /);
  await phone.captureScreen('medicines-detail-paused');
  await phone.pressControl('Resume');
  await phone.captureScreen('medicines-resume-one');
  await phone.pressControl('Yes, resume it');
  await phone.getControl(/^Pause, /).waitFor();
  await phone.pressControl('Back');
  await phone.pressControl('Past', 'tab');
  await phone.pressControl(/^Amoxicillin/);
  await phone.captureScreen('medicines-detail-finished');
});

test('a change planned by the linked account', async ({phone}) => {
  const edit = createEdit({
    effectiveFrom: '2027-02-04T00:00',
    schedules: createOnceDaily('08:00', 2),
    createdByUserId: PEER_USER_ID,
  });
  const medicine = createEditableMedicine({instructions: 'swallow whole'});
  await phone.launchSeeded({
    members: [{member: LINKED_MEMBER, mutations: [...medicine, edit]}],
  });
  await phone.captureScreen('medicines-recent-change');
  await phone.pressControl('Medicines', 'tab');
  await phone.pressControl(/^Metformin 500 mg, /);
  await phone.captureScreen('medicines-detail-pending-change');
});

test('a schedule changed on two phones', async ({phone}) => {
  const mutations = [...createEditableMedicine(), ...createConflictingEdits()];
  await phone.launchSeeded({
    now: '2027-02-01T09:30Z',
    members: [{member: LINKED_MEMBER, mutations}],
  });
  await phone.pressControl('Medicines', 'tab');
  await phone.captureScreen('medicines-conflict-banner');
  await phone.pressControl('Compare them: Metformin');
  await phone.captureScreen('medicines-conflict');
});

test('questions that another phone has answered', async ({phone}) => {
  const params = {memberId: MEMBER_ID, medicineId: MEDICINE_ID};
  await phone.launchSeeded({members: [{mutations: createEditableMedicine()}]});
  await phone.openRoute('ScheduleConflict', params);
  await phone.captureScreen('medicines-conflict-resolved');
  await phone.openRoute('ResumeMedicines', params);
  await phone.captureScreen('medicines-resume-empty');
});

test('a member with a 40-character name', async ({phone}) => {
  const member = {
    id: PARENT_MEMBER_ID,
    name: 'Venkatanarasimha Rajuvaripeta Srinivasan',
    relation: 'parent',
  } as const;
  const mutations = createEditableMedicine({stockQty: 3});
  await phone.launchSeeded({members: [{}, {member, mutations}]});
  await phone.openRoute('MedicineDetail', {
    memberId: member.id,
    medicineId: MEDICINE_ID,
  });
  await phone.captureScreen('medicines-detail-long-member-name');
  await phone.pressControl('Add a refill');
  await phone.captureScreen('stock-refill-long-member-name');
});

test('a double tap on Stop leaves its confirmation open', async ({phone}) => {
  await phone.launchSeeded({members: [{mutations: createMedicineMutations()}]});
  await phone.pressControl('Medicines', 'tab');
  await phone.pressControl(/^Metformin/);

  await phone.getControl(/^Stop/).dblclick({delay: 50});

  await expect(phone.getControl('Stop this medicine')).toBeVisible();
});
