import {syncNow} from '../src/features/sync/syncNow';
import type {Member, Schemas} from '../src/shared/api/types';
import {createTestStore} from './createTestStore';
import {createMember, createUser, MEMBER_ID} from './factories/accounts';
import {createChangesPage} from './factories/changes';
import {createMedicineMutations} from './factories/medicines';
import {
  createJsonResponse,
  type FakeApiTransport,
} from './fakes/FakeApiTransport';

export const LIST_ROUTE = 'GET /members';
export const PUSH_ROUTE = `PUT /members/${MEMBER_ID}/changes`;
export const PULL_ROUTE = `GET /members/${MEMBER_ID}/changes`;

/** Applies every mutation, or rejects every one with `reason`. */
export const createPushHandler =
  (reason: Schemas['RejectionReason'] | null = null) =>
  async (request: Request) => {
    const {mutations}: Schemas['MutationBatch'] = await request.json();
    const status = reason ? 'rejected' : 'applied';
    return createJsonResponse({
      results: mutations.map(() => ({status, reason})),
      version: 1,
    });
  };

export const addMemberRoutes = (
  transport: FakeApiTransport,
  member: Member,
) => {
  const path = `/members/${member.id}`;
  transport.setResponse(`PUT ${path}`, member);
  transport.setResponse(`GET ${path}/changes`, createChangesPage({member}));
  transport.handlers[`PUT ${path}/changes`] = createPushHandler();
};

/** An online phone with one medicine and an empty queue, whose server accepts everything. */
export const createSyncedStore = async () => {
  const {store, services} = await createTestStore({
    now: '2027-02-01T08:02Z',
    mutations: createMedicineMutations(),
  });
  const transport = services.apiTransport;
  const member = createMember({version: 1});
  transport.setResponse('GET /users/me', createUser());
  transport.setResponse(LIST_ROUTE, {members: [member], removals: []});
  addMemberRoutes(transport, member);
  services.networkMonitor.setOnline(true);
  await store.dispatch(syncNow());
  transport.requestedRoutes.length = 0;
  return {store, services, transport};
};
