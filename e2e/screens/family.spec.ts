import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {createMemberLink, MEMBER_ID} from '../../test/factories/accounts';
import {createMedicineAt} from '../../test/factories/answers';
import {addParent, claimFamilyCode, createFamilyCode} from '../familySteps';
import {test} from '../fixtures';
import {signUp} from '../signIn';

const LINKED_MEMBER = {
  id: 'linked-member',
  name: 'Annapurna Venkataraman Krishnamurthy Rao',
  relation: 'other',
  linkStatus: 'linked',
  link: createMemberLink({linkedUserName: 'Anna', isLinkedUserPatient: true}),
} as const;

test('members', async ({phone}) => {
  await phone.launchSeeded({
    members: [...createDemoHousehold(), {member: LINKED_MEMBER}],
  });
  await phone.pressControl('Family');
  await phone.captureScreen('family');

  await phone.pressControl('Dad, Parent');
  await phone.captureScreen('family-member');

  await phone.pressControl(/^Share with another phone/);
  await phone.pressControl('Make a family code');
  await phone.getText(/There is no connection/).waitFor();
  await phone.captureScreen('family-invitation-offline');

  await phone.openRoute('MemberDetail', {memberId: LINKED_MEMBER.id});
  await phone.captureScreen('family-member-linked');

  await phone.pressControl('Unlink');
  await phone.captureScreen('family-unlink');

  await phone.pressControl('Cancel');
  await phone.pressControl(/^Delete/);
  await phone.pressControl('Delete for good');
  await phone.captureScreen('family-deletion');

  await phone.openRoute('MemberDetail', {memberId: 'removed-member'});
  await phone.captureScreen('family-member-removed');
});

test('member form', async ({phone}) => {
  await phone.launchSeeded();
  await phone.pressControl('Family');
  await phone.captureScreen('family-alone');

  await phone.pressControl('Add a person');
  await phone.pressControl('Save');
  await phone.getText('Choose who they are to you.').waitFor();
  await phone.captureScreen('family-form-invalid');

  await phone.pressControl(/^Change/);
  await phone.enterText('City or country', 'new');
  await phone.captureScreen('family-form-time-zone');
});

test('moving a member to another time zone', async ({phone}) => {
  await phone.launchSeeded({members: createDemoHousehold()});
  await phone.openRoute('MemberForm', {memberId: MEMBER_ID});
  await phone.pressControl(/^Change/);
  await phone.enterText('City or country', 'mumbai');
  await phone.pressControl(/^India/);
  await phone.captureScreen('family-form-edit');
});

test('a patient with two own members', async ({phone}) => {
  const copy = {
    id: 'copied-member',
    name: 'Mum',
    createdAt: Date.parse('2027-01-20T09:00Z'),
  };
  await phone.launchSeeded({
    members: [
      {mutations: createMedicineAt('20:00')},
      {member: copy, mutations: createMedicineAt('20:00')},
    ],
  });
  await phone.captureScreen('family-duplicates-home');

  await phone.pressControl('Medicines', 'tab');
  await phone.pressControl(/Choose a person$/);
  await phone.captureScreen('family-switcher');

  await phone.pressControl('Cancel');
  await phone.openRoute('MemberDeletion', {memberId: MEMBER_ID});
  await phone.captureScreen('family-deletion-own-list');
});

test('the state of a link on Home', async ({phone}) => {
  const unlinkedMember = {
    id: 'unlinked-member',
    name: 'Dad',
    relation: 'parent',
    linkStatus: 'unlinked',
  } as const;
  await phone.launchSeeded({
    members: [
      {},
      {member: LINKED_MEMBER, mutations: createMedicineAt('20:00')},
      {member: unlinkedMember, mutations: createMedicineAt('20:00')},
    ],
  });
  await phone.pressControl('Annapurna', 'radio');
  await phone.getText(/^Not on Anna/).scrollIntoViewIfNeeded();
  await phone.captureScreen('family-delivery-home');

  await phone.pressControl('Dad', 'radio');
  await phone.getText('No longer shared').scrollIntoViewIfNeeded();
  await phone.captureScreen('family-unlinked-home');
});

test('linking', async ({phone, secondPhone}) => {
  await signUp(phone, 'Anil');
  await addParent(phone);
  const code = await createFamilyCode(phone);
  await phone.captureScreen('family-code');

  await signUp(secondPhone, 'Margaret');
  await claimFamilyCode(secondPhone, 'AAAA-AAAA', 'Mine');
  await secondPhone.getText(/That code is not right/).waitFor();
  await secondPhone.captureScreen('family-join-invalid');

  await secondPhone.enterText('Family code', code);
  await secondPhone.pressControl('Ask to join');
  await secondPhone.getText('Waiting for Anil').waitFor();
  await secondPhone.captureScreen('family-join-waiting');

  await phone.getControl('No, do not share').waitFor();
  await phone.captureScreen('family-approval');

  await phone.pressControl('Back');
  await phone.pressControl('See medicines');
  await phone.pressControl('Home', 'tab');
  await phone.captureScreen('family-approval-home');

  await phone.pressControl('No, do not share');
  await secondPhone.getText('Anil did not agree to share').waitFor();
  await secondPhone.captureScreen('family-join-declined');
});
