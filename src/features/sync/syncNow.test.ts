import {range} from 'es-toolkit';
import {
  addMemberRoutes,
  createPushHandler,
  createSyncedStore,
  LIST_ROUTE,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../../../test/createSyncedStore';
import {getMemberData} from '../../../test/createTestStore';
import {
  createMember,
  createUser,
  MEMBER_ID,
} from '../../../test/factories/accounts';
import {createChangesPage} from '../../../test/factories/changes';
import {
  createMedicine,
  createMedicineMutations,
} from '../../../test/factories/medicines';
import {seedAccount} from '../../../test/seedAccount';
import {createStore} from '../../app/store/createStore';
import {commitAction} from '../../shared/store/commitAction';
import {sessionExpired, signedIn} from '../account/accountSlice';
import {answerDoses} from '../doses/answerDoses';
import {commitMutations} from '../entities/commitMutations';
import {memberCreated, memberDeleted} from '../entities/entitiesSlice';
import {selectMemberDataById} from '../entities/selectors';
import {selectHasSyncFailed, selectUnsentChangeCount} from './selectors';
import {requestSync, syncNow} from './syncNow';
import {SyncInterruptedError} from './syncRun';

const SECOND_MEMBER = createMember({id: 'second-member', relation: 'parent'});

const takeDose = () =>
  answerDoses(
    {memberId: MEMBER_ID, localDate: '2027-02-01', timeOfDay: '08:00'},
    {status: 'taken'},
  );

const addSecondMember = () =>
  commitAction(memberCreated({member: SECOND_MEMBER, profile: SECOND_MEMBER}));

test('pushes once and then pulls, however many callers overlap', async () => {
  const {store, transport} = await createSyncedStore();
  await store.dispatch(takeDose());

  await Promise.all(range(5).map(() => store.dispatch(syncNow())));

  expect(
    transport.requestedRoutes.filter(route => route.endsWith('/changes')),
  ).toEqual([PUSH_ROUTE, PULL_ROUTE]);
});

test('resolves only after a change made during the previous run is sent', async () => {
  const {store, transport} = await createSyncedStore();

  await new Promise((resolve, reject) => {
    transport.interceptOnce(PULL_ROUTE, async () => {
      await store.dispatch(
        commitMutations(MEMBER_ID, () => createMedicineMutations()),
      );
      resolve(store.dispatch(syncNow()));
    });
    store.dispatch(takeDose()).catch(reject);
  });

  expect(selectUnsentChangeCount(store.getState())).toBe(0);
});

test('sends 202 mutations in three requests', async () => {
  const {store, transport} = await createSyncedStore();
  await store.dispatch(
    commitMutations(MEMBER_ID, () =>
      range(101).flatMap(() => createMedicineMutations()),
    ),
  );

  await store.dispatch(syncNow());

  expect(transport.countRequests(PUSH_ROUTE)).toBe(3);
});

test('sends the stored queue from a background launch', async () => {
  const {store, services, transport} = await createSyncedStore();
  services.networkMonitor.setOnline(false);
  await store.dispatch(takeDose());
  // Without a notification, only the new store sees the connection.
  services.networkMonitor.isOnline = true;

  await createStore(services).dispatch(syncNow());

  expect(transport.countRequests(PUSH_ROUTE)).toBe(1);
});

test.each([
  ['a server error', {code: 'internal_error'}, 500],
  ['an unknown member', {code: 'not_found'}, 404],
  ['no result', {results: [], version: 1}, 200],
])(
  'keeps a mutation whose push is answered with %s',
  async (_name, body, status) => {
    const {store, transport} = await createSyncedStore();
    transport.setResponse(PUSH_ROUTE, body, status);
    await store.dispatch(takeDose());

    await expect(store.dispatch(syncNow())).rejects.toThrow();

    expect(selectUnsentChangeCount(store.getState())).toBe(1);
  },
);

test('does not resend a rejected mutation', async () => {
  const {store, transport} = await createSyncedStore();
  transport.handlers[PUSH_ROUTE] = createPushHandler('invalid');
  await store.dispatch(takeDose());
  await store.dispatch(syncNow());

  await store.dispatch(syncNow());

  expect(transport.countRequests(PUSH_ROUTE)).toBe(1);
});

test('sends another member’s changes when one member fails', async () => {
  const {store, transport} = await createSyncedStore();
  addMemberRoutes(transport, SECOND_MEMBER);
  delete transport.handlers[PUSH_ROUTE];
  await store.dispatch(takeDose());
  await store.dispatch(addSecondMember());

  await store.dispatch(requestSync());

  expect(store.getState().entities.mutationQueue).toMatchObject([
    {memberId: MEMBER_ID},
  ]);
});

test('pulls a member whose push fails', async () => {
  const {store, transport} = await createSyncedStore();
  delete transport.handlers[PUSH_ROUTE];
  transport.setResponse(
    PULL_ROUTE,
    createChangesPage({
      version: 2,
      rows: {medicines: [createMedicine({id: 'pulled'})]},
    }),
  );
  await store.dispatch(takeDose());

  await store.dispatch(requestSync());

  expect(getMemberData(store).medicines).toHaveProperty('pulled');
});

test('keeps a member that is absent from the list', async () => {
  const {store, transport} = await createSyncedStore();
  transport.setResponse(LIST_ROUTE, {members: [], removals: []});

  await store.dispatch(syncNow());

  expect(Object.keys(getMemberData(store).medicines)).toHaveLength(1);
});

test('removes a member whose creation is answered with 410', async () => {
  const {store, transport} = await createSyncedStore();
  transport.setResponse(
    'PUT /members/second-member',
    {code: 'member_deleted'},
    410,
  );
  await store.dispatch(addSecondMember());

  await store.dispatch(syncNow());

  expect(JSON.stringify(store.getState().entities)).not.toContain(
    'second-member',
  );
});

test('does not restore a member that was deleted while the list was in flight', async () => {
  const {store, transport} = await createSyncedStore();
  transport.interceptOnce(LIST_ROUTE, () =>
    store.dispatch(commitAction(memberDeleted({memberId: MEMBER_ID}))),
  );

  await store.dispatch(requestSync());

  expect(selectMemberDataById(store.getState())).toEqual({});
});

test('discards a response that arrives after another user has signed in', async () => {
  const {store, services, transport} = await createSyncedStore();
  transport.interceptOnce(LIST_ROUTE, async () => {
    services.networkMonitor.setOnline(false);
    await store.extra.persistence.clearState();
    await seedAccount(store, {user: {id: 'other-user'}, members: []});
  });

  await store.dispatch(requestSync());

  expect(selectMemberDataById(store.getState())).toEqual({});
});

test('refuses to hand the stored queue to another user', async () => {
  const {store} = await createSyncedStore();

  await expect(
    store.dispatch(commitAction(signedIn(createUser({id: 'other-user'})))),
  ).rejects.toThrow('account.user.id cannot change');
});

test('sends nothing while offline', async () => {
  const {store, services, transport} = await createSyncedStore();
  services.networkMonitor.setOnline(false);
  await store.dispatch(takeDose());

  await expect(store.dispatch(syncNow())).rejects.toThrow(SyncInterruptedError);

  expect(transport.requestedRoutes).toEqual([]);
});

test('sends nothing once the session has expired', async () => {
  const {store, transport} = await createSyncedStore();
  await store.dispatch(commitAction(sessionExpired()));
  await store.dispatch(takeDose());

  await expect(store.dispatch(syncNow())).rejects.toThrow(SyncInterruptedError);

  expect(transport.requestedRoutes).toEqual([]);
});

test('does not count going offline during a request as a failure', async () => {
  const {store, services, transport} = await createSyncedStore();
  delete transport.handlers[LIST_ROUTE];
  transport.interceptOnce(LIST_ROUTE, () =>
    services.networkMonitor.setOnline(false),
  );

  await store.dispatch(requestSync());

  expect(selectHasSyncFailed(store.getState())).toBe(false);
});

test('runs after the phone’s clock is set back', async () => {
  const {store, transport} = await createSyncedStore();
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);

  await store.dispatch(syncNow());

  getTime.mockRestore();
  expect(transport.countRequests(LIST_ROUTE)).toBe(1);
});
