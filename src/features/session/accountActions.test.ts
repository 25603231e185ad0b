import {
  addMemberRoutes,
  createSyncedStore,
  LIST_ROUTE,
} from '../../../test/createSyncedStore';
import {createMember, createMemberLink} from '../../../test/factories/accounts';
import {saveScan} from '../../../test/pageSetup';
import {syncNow} from '../sync/syncNow';
import {deleteAccount} from './accountActions';

test('uploads a linked patient’s pages before deleting the account', async () => {
  const phone = await createSyncedStore();
  const {store, services, transport} = phone;
  const member = createMember({
    version: 1,
    linkStatus: 'linked',
    link: createMemberLink({isLinkedUserPatient: true}),
  });
  transport.setResponse(LIST_ROUTE, {members: [member], removals: []});
  transport.setResponse('DELETE /users/me', {});
  addMemberRoutes(transport, member);
  await store.dispatch(syncNow());
  services.networkMonitor.setOnline(false);
  await saveScan(phone);
  services.networkMonitor.setOnline(true);

  await store.dispatch(
    deleteAccount({
      channel: 'email',
      destination: 'margaret@example.com',
      code: '123456',
    }),
  );

  expect(services.pageTransfer.uploads).toHaveLength(1);
});
