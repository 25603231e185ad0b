import {createTestStore, startStore} from '../../../test/createTestStore';
import {
  createMember,
  createUser,
  MEMBER_ID,
} from '../../../test/factories/accounts';
import {createChangesPage} from '../../../test/factories/changes';
import {JPEG_BYTES} from '../../../test/factories/fileContents';
import {confirmQueuedMutations, saveScan} from '../../../test/pageSetup';
import {NetworkError} from '../../shared/api/errors';
import {commitAction} from '../../shared/store/commitAction';
import {refreshDeviceState} from '../../shared/store/deviceSlice';
import {MINUTE_MS} from '../../shared/time';
import {sessionExpired, signedIn} from '../account/accountSlice';
import {changesReceived, memberReplaced} from '../entities/entitiesSlice';
import {deleteRecord} from '../records/saveRecord';
import {selectPageStatus, selectTransferFailure} from './pageStatus';
import {selectPendingUploadCount} from './transferQueue';
import {waitForUploads} from './waitForUploads';

jest.useFakeTimers();

/** An offline phone with one scan whose rows the server has. */
const createPhone = async () => {
  const {store, services} = await createTestStore();
  const page = await saveScan({store, services});
  await confirmQueuedMutations(store);
  const connectFor = (durationMs: number) => {
    services.networkMonitor.setOnline(true);
    return jest.advanceTimersByTimeAsync(durationMs);
  };
  return {
    store,
    services,
    page,
    connectFor,
    uploadFile: jest.spyOn(services.pageTransfer, 'uploadFile'),
    getStatus: () => selectPageStatus(store.getState(), page),
  };
};

test('uploads the file once to its record', async () => {
  const {services, page, connectFor} = await createPhone();

  await connectFor(MINUTE_MS);

  expect(services.pageTransfer.uploads).toEqual([
    {
      url: `https://api.invalid/records/${page.recordId}/pages?memberId=${MEMBER_ID}&pageId=${page.id}`,
      bytes: JPEG_BYTES,
    },
  ]);
});

test('does not upload a page whose row is still queued', async () => {
  const phone = await createTestStore();
  await saveScan(phone);

  phone.services.networkMonitor.setOnline(true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(phone.services.pageTransfer.uploads).toEqual([]);
});

test('uploads a scan once after an expired session, a restart and a sign-in', async () => {
  const {store, services, connectFor} = await createPhone();
  await store.dispatch(commitAction(sessionExpired()));
  const restartedStore = await startStore(services);
  await connectFor(MINUTE_MS);
  expect(services.pageTransfer.uploads).toEqual([]);

  await restartedStore.dispatch(commitAction(signedIn(createUser())));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(services.pageTransfer.uploads).toMatchObject([{bytes: JPEG_BYTES}]);
});

test('uploads with a refreshed token after a 401', async () => {
  const {services, uploadFile, connectFor} = await createPhone();
  uploadFile.mockResolvedValueOnce({status: 401});
  services.apiTransport.setResponse('POST /auth/refresh', {
    accessToken: 'new',
    refreshToken: 'next',
  });

  await connectFor(100);

  expect(uploadFile.mock.calls.map(([request]) => request.accessToken)).toEqual(
    ['access-token', 'new'],
  );
});

test('uploads to the copy that replaced the member', async () => {
  const {store, services, connectFor} = await createPhone();
  await store.dispatch(
    commitAction(
      memberReplaced({memberId: MEMBER_ID, replacedByMemberId: 'copy'}),
    ),
  );

  await connectFor(0);

  expect(services.pageTransfer.uploads[0]?.url).toContain('memberId=copy&');
});

test('uploads a page again for a relinked member whose row has no storageKey', async () => {
  const {store, services, page, connectFor} = await createPhone();
  await connectFor(0);
  const uploadedPage = createChangesPage({
    rows: {recordPages: [{...page, storageKey: 'key'}]},
  });
  const relinkedPage = createChangesPage({
    member: createMember({id: 'relinked'}),
    rows: {recordPages: [page]},
  });

  await store.dispatch(commitAction(changesReceived(uploadedPage)));
  await store.dispatch(commitAction(changesReceived(relinkedPage)));
  await connectFor(0);

  expect(services.pageTransfer.uploads[1]?.url).toContain('memberId=relinked&');
});

test.each([
  [409, 'quotaExceeded'],
  [413, 'tooLarge'],
  [415, 'unsupportedType'],
])('fails without a retry on status %i', async (status, failure) => {
  const {store, page, uploadFile, connectFor} = await createPhone();
  uploadFile.mockResolvedValue({status});

  await connectFor(MINUTE_MS);

  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(selectTransferFailure(store.getState(), page.id)).toBe(failure);
});

test('continues with the next page after a failure', async () => {
  const phone = await createPhone();
  await saveScan(phone);
  await confirmQueuedMutations(phone.store);
  phone.uploadFile.mockResolvedValueOnce({status: 415});

  await phone.connectFor(0);

  expect(selectPendingUploadCount(phone.store.getState())).toBe(1);
});

test.each([
  {elapsedMs: 999, attemptCount: 1, status: 'uploading'},
  {elapsedMs: 6999, attemptCount: 3, status: 'uploading'},
  {elapsedMs: 60_000, attemptCount: 5, status: 'uploadFailed'},
])(
  'has made $attemptCount attempts after $elapsedMs ms of server errors',
  async ({elapsedMs, attemptCount, status}) => {
    const {uploadFile, getStatus, connectFor} = await createPhone();
    uploadFile.mockResolvedValue({status: 503});

    await connectFor(elapsedMs);

    expect(uploadFile).toHaveBeenCalledTimes(attemptCount);
    expect(getStatus()).toBe(status);
  },
);

test('retries a failed upload by itself five minutes later', async () => {
  const {store, services, uploadFile, getStatus, connectFor} =
    await createPhone();
  uploadFile.mockRejectedValue(new NetworkError());
  await connectFor(MINUTE_MS);
  uploadFile.mockRestore();

  services.clock.time += 5 * MINUTE_MS;
  store.dispatch(refreshDeviceState());
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('uploaded');
});

test('does not count going offline as a failure', async () => {
  const {services, uploadFile, getStatus, connectFor} = await createPhone();
  uploadFile.mockRejectedValue(new NetworkError());
  await connectFor(0);

  services.networkMonitor.setOnline(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getStatus()).toBe('uploadPending');
});

test('stops retrying when the record is deleted', async () => {
  const {store, page, uploadFile, connectFor} = await createPhone();
  uploadFile.mockRejectedValue(new NetworkError());
  await connectFor(0);

  await store.dispatch(deleteRecord(MEMBER_ID, page.recordId));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('waitForUploads resolves at the first failure, with another upload still queued', async () => {
  const phone = await createPhone();
  await saveScan(phone);
  await confirmQueuedMutations(phone.store);
  phone.uploadFile.mockResolvedValue({status: 503});
  await phone.connectFor(0);
  const onResolved = jest.fn();

  phone.store.dispatch(waitForUploads()).then(onResolved);
  await jest.advanceTimersByTimeAsync(16_000);

  expect(onResolved).toHaveBeenCalledTimes(1);
});
