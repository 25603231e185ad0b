import {
  createTestStore,
  getMemberData,
  startStore,
} from '../../../test/createTestStore';
import {
  createMemberData,
  MEMBER_ID,
  USER_ID,
} from '../../../test/factories/accounts';
import {createDoseHistory} from '../../../test/factories/doseHistory';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {answerDoses} from '../../features/doses/answerDoses';
import {
  memberDeleted,
  memberReplaced,
} from '../../features/entities/entitiesSlice';
import type {Mutation} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';

const takeDoses = (localDate: string) =>
  answerDoses(
    {memberId: MEMBER_ID, localDate, timeOfDay: '08:00'},
    {status: 'taken'},
  );

const createStoreWithMedicine = () =>
  createTestStore({mutations: createMedicineMutations()});

test('restores rows and the mutation queue after a restart', async () => {
  const {store, services} = await createStoreWithMedicine();
  await store.dispatch(takeDoses('2027-02-01'));

  const restartedStore = await startStore(services);

  expect(restartedStore.getState().entities).toEqual(store.getState().entities);
});

test('writes an answer and its queued mutation in one transaction', async () => {
  const {store, services} = await createStoreWithMedicine();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await store.dispatch(takeDoses('2027-02-01'));

  expect(setMany).toHaveBeenCalledWith(
    expect.objectContaining({
      [`users/${USER_ID}/members/${MEMBER_ID}/doseEventsByDate/02-01`]:
        expect.stringContaining('"taken"'),
      [`users/${USER_ID}/mutationQueue/0`]: expect.stringContaining('"taken"'),
    }),
  );
});

test('rewrites only the dose partition that changed', async () => {
  const {store, services} = await createStoreWithMedicine();
  await store.dispatch(takeDoses('2027-02-01'));
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await store.dispatch(takeDoses('2027-02-21'));

  const writtenKeys = setMany.mock.calls.flatMap(([entries]) =>
    Object.keys(entries),
  );
  expect(writtenKeys.filter(key => key.includes('doseEventsByDate'))).toEqual([
    `users/${USER_ID}/members/${MEMBER_ID}/doseEventsByDate/02-21`,
  ]);
});

test('replaces a member with five years of unsent answers within Android’s 999 keys', async () => {
  const mutations = createMedicineMutations();
  const answers = createDoseHistory(
    createMemberData(mutations),
    '2027-02-01',
    Date.parse('2032-02-01'),
  ).map((row): Mutation => ({
    operation: 'create',
    entityType: 'doseEvents',
    row,
  }));
  const {store, services} = await createTestStore({
    mutations: [...mutations, ...answers],
  });
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await store.dispatch(
    commitAction(
      memberReplaced({memberId: MEMBER_ID, replacedByMemberId: 'copy'}),
    ),
  );

  const keyCounts = setMany.mock.calls.map(
    ([entries]) => Object.keys(entries).length,
  );
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
});

test('leaves the state unchanged when the write fails', async () => {
  const {store, services} = await createStoreWithMedicine();
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  await expect(store.dispatch(takeDoses('2027-02-01'))).rejects.toThrow(
    'disk full',
  );

  expect(getMemberData(store).doseEventsByDate).toEqual({});
});

test('records one answer for two concurrent commits of the same dose', async () => {
  const {store} = await createStoreWithMedicine();

  await Promise.all([
    store.dispatch(takeDoses('2027-02-01')),
    store.dispatch(takeDoses('2027-02-01')),
  ]);

  expect(getMemberData(store).doseEventsByDate['2027-02-01']).toHaveLength(1);
});

test('does not restore a deleted member', async () => {
  const {store, services} = await createStoreWithMedicine();
  await store.dispatch(commitAction(memberDeleted({memberId: MEMBER_ID})));

  const restartedStore = await startStore(services);

  expect(restartedStore.getState().entities.members).toEqual({});
});

test('removes every stored value on clearState', async () => {
  const {store, services} = await createStoreWithMedicine();

  await store.extra.persistence.clearState();

  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});

test('refuses to load an unknown schemaVersion', async () => {
  const {services} = await createStoreWithMedicine();
  await services.keyValueStorage.setMany({
    [`users/${USER_ID}/schemaVersion`]: '2',
  });

  await expect(startStore(services)).rejects.toThrow('schemaVersion=2');
});
