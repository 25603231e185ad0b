import {act, screen, waitFor} from '@testing-library/react-native';
import {getMemberData} from '../../../test/createTestStore';
import {createMemberLink, MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {saveScan} from '../../../test/pageSetup';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {selectMutationQueue} from '../../features/entities/selectors';
import {selectMembers} from '../../features/members/selectors';

const PARENT = {id: 'parent-id', name: 'Mary Ann', relation: 'parent'} as const;

const openNewMemberForm = async () => {
  const app = await renderApp();
  await pressControl('Family');
  await pressControl('Add a person');
  await enterText('Name', ' Dad ');
  await pressControl('Parent', 'radio');
  return app;
};

const submitDeletion = async (typedName: string) => {
  const app = await renderApp({
    members: [{}, {member: PARENT, mutations: createMedicineMutations()}],
  });
  await openRoute('MemberDeletion', {memberId: PARENT.id});
  await enterText('Type “Mary Ann” to confirm', typedName);
  await pressControl('Delete for good');
  return app;
};

test('adds a member in another time zone', async () => {
  const {store} = await openNewMemberForm();

  await pressControl('Change: Reminders follow the clock in');
  await enterText('City or country', 'mumbai');
  await pressControl(/^India/);
  await pressControl('Save');

  expect(selectMembers(store.getState())[1]).toMatchObject({
    name: 'Dad',
    relation: 'parent',
    timeZone: 'Asia/Kolkata',
  });
});

test.each(['48', '2028', '19o8'])(
  'refuses the birth year %s',
  async birthYear => {
    await openNewMemberForm();

    await enterText('Year of birth', birthYear);
    await pressControl('Save');

    expect(await screen.findByText(/between 1900 and 2027/)).toBeOnTheScreen();
  },
);

test('queues only the fields that an edit changed', async () => {
  const {store} = await renderApp();
  await openRoute('MemberForm', {memberId: MEMBER_ID});

  await enterText('Allergies', 'Penicillin');
  await pressControl('Save');

  expect(selectMutationQueue(store.getState()).at(-1)?.mutation).toEqual({
    operation: 'update',
    entityType: 'member',
    fields: {allergies: 'Penicillin'},
  });
});

test('keeps the member when the typed name differs', async () => {
  const {store} = await submitDeletion('Mary');

  expect(getMemberData(store, PARENT.id).member.name).toBe('Mary Ann');
});

test('ignores case and spaces in the typed name', async () => {
  const {store} = await submitDeletion(' maryann ');

  expect(selectMembers(store.getState()).map(member => member.name)).toEqual([
    'Margaret',
  ]);
});

test('cancels the notifications of a deleted member', async () => {
  const {services} = await submitDeletion('Mary Ann');

  await waitFor(async () =>
    expect(await services.reminderScheduler.listPending()).toEqual([]),
  );
});

test('keeps a linked patient who has a page that is only on this phone', async () => {
  const link = createMemberLink({isLinkedUserPatient: true});
  const app = await renderApp({
    members: [
      {member: {id: 'own-id'}},
      {member: {...PARENT, id: MEMBER_ID, link}},
    ],
  });
  await act(() => saveScan(app));

  await openRoute('MemberDeletion', {memberId: MEMBER_ID});

  expect(screen.queryByRole('button', {name: 'Delete for good'})).toBeNull();
});

test('offers no deletion for the own member', async () => {
  await renderApp();

  await openRoute('MemberDetail', {memberId: MEMBER_ID});

  await screen.findByText('Ring on this phone');
  expect(screen.queryByRole('button', {name: /^Delete/})).toBeNull();
});

test('says that an unsent change has not reached the linked phone', async () => {
  await renderApp({
    members: [
      {
        member: {linkStatus: 'linked', link: createMemberLink()},
        mutations: createMedicineMutations(),
      },
    ],
  });

  await openRoute('MemberDetail', {memberId: MEMBER_ID});

  expect(screen.getByText('Not on Anil’s phone yet')).toBeOnTheScreen();
});

test('explains that a sign-in code is not a family code', async () => {
  await renderApp();
  await openRoute('JoinFamily');

  await enterText('Family code', '123456');
  await pressControl('Ask to join');

  expect(
    await screen.findByText(/It is not the 6-digit code/),
  ).toBeOnTheScreen();
});
