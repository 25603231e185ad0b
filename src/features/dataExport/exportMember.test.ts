import {
  createPushHandler,
  createSyncedStore,
  PUSH_ROUTE,
} from '../../../test/createSyncedStore';
import {createMember, MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {saveScan} from '../../../test/pageSetup';
import {commitMutations} from '../entities/commitMutations';
import {backUpMember, shareArchive} from './exportMember';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

test('backUpMember waits for a page that is still uploading', async () => {
  const {store, services} = await createSyncedStore();
  jest
    .spyOn(services.pageTransfer, 'uploadFile')
    .mockReturnValue(
      new Promise(resolve => setTimeout(() => resolve({status: 200}), 5000)),
    );
  await saveScan({store, services});

  const backup = store.dispatch(backUpMember(MEMBER_ID));
  await jest.advanceTimersByTimeAsync(6000);

  expect(await backup).toBe(true);
});

test('backUpMember resolves to false when the server refuses a page', async () => {
  const {store, services} = await createSyncedStore();
  jest
    .spyOn(services.pageTransfer, 'uploadFile')
    .mockResolvedValue({status: 413});
  await saveScan({store, services});

  expect(await store.dispatch(backUpMember(MEMBER_ID))).toBe(false);
});

test('backUpMember resolves to false when the server rejects a row', async () => {
  const {store, transport} = await createSyncedStore();
  transport.handlers[PUSH_ROUTE] = createPushHandler('invalid');
  await store.dispatch(
    commitMutations(MEMBER_ID, () => createMedicineMutations()),
  );

  expect(await store.dispatch(backUpMember(MEMBER_ID))).toBe(false);
});

test('shareArchive rejects for an error status', async () => {
  const {store, services} = await createSyncedStore();
  jest
    .spyOn(services.fileSharer, 'shareDownload')
    .mockResolvedValue({status: 503});

  await expect(
    store.dispatch(shareArchive(createMember())),
  ).rejects.toMatchObject({status: 503});
});
