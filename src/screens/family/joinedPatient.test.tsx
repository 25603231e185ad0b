import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createMember,
  createMemberLink,
  MEMBER_ID,
  PEER_USER_ID,
  USER_ID,
} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {
  membersReceived,
  mutationsQueued,
} from '../../features/entities/entitiesSlice';
import {selectMembers} from '../../features/members/selectors';
import type {Member} from '../../shared/api/types';

const JOINED_MEMBER = createMember({
  id: 'joined-id',
  name: 'Mum',
  relation: 'parent',
  ownerUserId: PEER_USER_ID,
  linkStatus: 'linked',
  link: createMemberLink({linkedUserId: USER_ID, isLinkedUserPatient: true}),
});

const COPIED_MEMBER = createMember({
  id: 'copied-id',
  name: 'Mum',
  createdAt: Date.parse('2027-01-20T09:00Z'),
});

const renderWithSecondOwnMember = (member: Member) =>
  renderApp({
    members: [
      {mutations: createMedicineMutations()},
      {member, mutations: createMedicineMutations()},
    ],
  });

test('hides the empty own member', async () => {
  const {store} = await renderApp({members: [{}, {member: JOINED_MEMBER}]});

  expect(selectMembers(store.getState())).toMatchObject([{name: 'Mum'}]);
});

test('opens the reminder set-up when the shared medicines arrive', async () => {
  const {store} = await renderApp({isReminderSetupComplete: false});

  await act(() =>
    store.extra.persistence.commit(() => [
      membersReceived([JOINED_MEMBER]),
      mutationsQueued({
        memberId: JOINED_MEMBER.id,
        mutations: createMedicineMutations(),
      }),
    ]),
  );

  expect(
    screen.getByRole('button', {name: 'Turn on reminders'}),
  ).toBeOnTheScreen();
});

test('gives two own members different chips', async () => {
  await renderWithSecondOwnMember(JOINED_MEMBER);

  expect(screen.getByRole('radio', {name: 'Me'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'My other list'})).not.toBeChecked();
});

test('rings once for a medicine on both own members after the duplicate is stopped', async () => {
  const {services} = await renderWithSecondOwnMember(JOINED_MEMBER);

  await pressControl('Use the family’s list for these');

  await waitFor(async () => {
    const requests = await services.reminderScheduler.listPending();
    expect(
      requests.filter(
        request => request.triggerAt === Date.parse('2027-02-01T08:00Z'),
      ),
    ).toHaveLength(1);
  });
});

test('deletes the redundant own member after an unlink', async () => {
  const {store} = await renderWithSecondOwnMember(COPIED_MEMBER);
  await openRoute('MemberDetail', {memberId: MEMBER_ID});

  await pressControl('Delete my other list');
  await enterText('Type “Margaret” to confirm', 'Margaret');
  await pressControl('Delete for good');

  expect(selectMembers(store.getState())).toMatchObject([{name: 'Mum'}]);
});

test('offers no deletion for the only own member that the account owns', async () => {
  await renderWithSecondOwnMember(JOINED_MEMBER);

  await openRoute('MemberDetail', {memberId: MEMBER_ID});

  await screen.findByText('Ring on this phone');
  expect(screen.queryByRole('button', {name: /^Delete/})).toBeNull();
});
