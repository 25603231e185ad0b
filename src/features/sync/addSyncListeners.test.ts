import {
  createSyncedStore,
  LIST_ROUTE,
  PUSH_ROUTE,
} from '../../../test/createSyncedStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {seedAccount} from '../../../test/seedAccount';
import {
  appBackgrounded,
  appForegrounded,
} from '../../shared/store/lifecycleActions';
import {commitMutations} from '../entities/commitMutations';
import {LINKING_QUERY_KEY} from './receiveLiveUpdates';

const addMedicine = () =>
  commitMutations(MEMBER_ID, () => createMedicineMutations());

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

const createForegroundStore = async () => {
  const context = await createSyncedStore();
  context.store.dispatch(appForegrounded());
  await advanceTime();
  context.transport.requestedRoutes.length = 0;
  return context;
};

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);

afterEach(() => jest.clearAllTimers());

describe('sync runs', () => {
  test('start after a commit', async () => {
    const {store, transport} = await createSyncedStore();

    await store.dispatch(addMedicine());
    await advanceTime();

    expect(transport.countRequests(PUSH_ROUTE)).toBe(1);
  });

  test('start on reconnection', async () => {
    const {store, services, transport} = await createSyncedStore();
    services.networkMonitor.setOnline(false);
    await store.dispatch(addMedicine());

    services.networkMonitor.setOnline(true);
    await advanceTime();

    expect(transport.countRequests(PUSH_ROUTE)).toBe(1);
  });

  test('repeat every 2 minutes in the foreground', async () => {
    const {transport} = await createForegroundStore();

    await advanceTime(240_000);

    expect(transport.countRequests(LIST_ROUTE)).toBe(2);
  });

  test('are retried 1, 3 and 7 seconds after the first failure', async () => {
    const {store, transport} = await createForegroundStore();
    delete transport.handlers[PUSH_ROUTE];

    await store.dispatch(addMedicine());
    await advanceTime(7000);

    expect(transport.countRequests(PUSH_ROUTE)).toBe(4);
  });

  test('are not retried in the background', async () => {
    const {store, transport} = await createForegroundStore();
    delete transport.handlers[PUSH_ROUTE];
    await store.dispatch(addMedicine());

    store.dispatch(appBackgrounded());
    await advanceTime(600_000);

    expect(transport.countRequests(PUSH_ROUTE)).toBe(1);
  });
});

describe('the WebSocket', () => {
  test('carries the token in its first message, not in the URL', async () => {
    const {transport} = await createForegroundStore();

    transport.sockets[0]?.emitEvent('open');

    expect(transport.sockets).toMatchObject([
      {
        url: 'wss://api.invalid/live',
        sentMessages: ['{"accessToken":"access-token"}'],
      },
    ]);
  });

  test('causes no push or pull with a message about a known version', async () => {
    const {transport} = await createForegroundStore();

    transport.sockets[0]?.emitEvent('message');
    await advanceTime();

    expect(transport.requestedRoutes).toEqual([LIST_ROUTE, 'GET /users/me']);
  });

  test('invalidates the linking queries with every message', async () => {
    const {store, transport} = await createForegroundStore();
    const {queryClient} = store.extra;
    const queryKey = [...LINKING_QUERY_KEY, 'claims'];
    queryClient.setQueryData(queryKey, []);

    transport.sockets[0]?.emitEvent('message');

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });

  test('reconnects with a refreshed token after close code 4401', async () => {
    const {transport} = await createForegroundStore();
    transport.setResponse('POST /auth/refresh', {
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });

    transport.sockets[0]?.close(4401);
    await advanceTime();
    transport.sockets[1]?.emitEvent('open');

    expect(transport.sockets[1]?.sentMessages).toEqual([
      '{"accessToken":"access-2"}',
    ]);
  });

  test('reconnects after a server restart', async () => {
    const {transport} = await createForegroundStore();

    transport.sockets[0]?.close(1012);
    await advanceTime(1000);

    expect(transport.sockets).toHaveLength(2);
  });

  test('stays closed in the background', async () => {
    const {store, transport} = await createForegroundStore();

    store.dispatch(appBackgrounded());
    await advanceTime(600_000);

    expect(transport.sockets).toMatchObject([{isClosed: true}]);
  });

  test('is replaced after a sign-out and a sign-in', async () => {
    const {store, transport} = await createForegroundStore();

    await store.extra.persistence.clearState();
    await seedAccount(store, {});
    await advanceTime();

    expect(transport.sockets).toMatchObject([
      {isClosed: true},
      {isClosed: false},
    ]);
  });
});
