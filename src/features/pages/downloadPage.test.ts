import {delay} from 'es-toolkit';
import {createTestStore} from '../../../test/createTestStore';
import {JPEG_BYTES} from '../../../test/factories/fileContents';
import {createRecordMutations} from '../../../test/factories/records';
import {confirmQueuedMutations} from '../../../test/pageSetup';
import {NetworkError} from '../../shared/api/errors';
import {TRANSFER_IDLE_TIMEOUT_MS} from '../../shared/services/fileServices';
import {refreshDeviceState} from '../../shared/store/deviceSlice';
import {MINUTE_MS} from '../../shared/time';
import {pagesPrioritized} from './pageTransfersSlice';

jest.useFakeTimers();

/** Each id names a record, its page and that page's storage key, oldest first. */
const createPhone = async (ids: string[], servedBytes = JPEG_BYTES) => {
  const {store, services} = await createTestStore({
    mutations: ids.flatMap(id =>
      createRecordMutations({id, pages: [{id, storageKey: id}]}),
    ),
  });
  await confirmQueuedMutations(store);
  for (const id of ids) {
    services.pageTransfer.bytesByUrl.set(
      `https://api.invalid/pages/${id}`,
      servedBytes,
    );
  }
  const connectPhone = () => {
    services.networkMonitor.setOnline(true);
    return jest.advanceTimersByTimeAsync(MINUTE_MS);
  };
  return {
    store,
    services,
    connectPhone,
    files: services.pageFileStorage.bytesByUri,
  };
};

test('downloads a page before it is opened', async () => {
  const {files, connectPhone} = await createPhone(['page']);

  await connectPhone();

  expect([...files]).toEqual([['file:///pages/page.jpg', JPEG_BYTES]]);
});

test('downloads the opened record first, then the newest', async () => {
  const {store, files, connectPhone} = await createPhone([
    'opened',
    'old',
    'new',
  ]);
  store.dispatch(pagesPrioritized(['opened']));

  await connectPhone();

  expect([...files.keys()]).toEqual([
    'file:///pages/opened.jpg',
    'file:///pages/new.jpg',
    'file:///pages/old.jpg',
  ]);
});

test('downloads the opened record before the remaining retries of another page', async () => {
  const {store, services, files} = await createPhone(['opened', 'missing']);
  services.pageTransfer.bytesByUrl.delete('https://api.invalid/pages/missing');
  services.networkMonitor.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(pagesPrioritized(['opened']));
  await jest.advanceTimersByTimeAsync(1000);

  expect([...files.keys()]).toEqual(['file:///pages/opened.jpg']);
});

test('downloads a page that is queued behind two that always time out', async () => {
  const {store, services, files, connectPhone} = await createPhone([
    'old',
    'timeout1',
    'timeout2',
  ]);
  const {pageTransfer} = services;
  const downloadFile = pageTransfer.downloadFile.bind(pageTransfer);
  pageTransfer.downloadFile = async request => {
    if (request.url.includes('timeout')) {
      await delay(TRANSFER_IDLE_TIMEOUT_MS);
      throw new NetworkError();
    }
    return downloadFile(request);
  };

  for (let minute = 0; minute < 30; minute++) {
    await connectPhone();
    services.clock.time += MINUTE_MS;
    store.dispatch(refreshDeviceState());
  }

  expect([...files.keys()]).toEqual(['file:///pages/old.jpg']);
});

test('discards a truncated download', async () => {
  const {files, connectPhone} = await createPhone(
    ['page'],
    JPEG_BYTES.slice(0, 4),
  );

  await connectPhone();

  expect(files.size).toBe(0);
});

test('deletes a download that finishes after sign-out', async () => {
  const {store, services, files, connectPhone} = await createPhone(['page']);
  jest
    .spyOn(services.pageTransfer, 'downloadFile')
    .mockImplementation(async () => {
      await store.extra.persistence.clearState();
      return {
        status: 200,
        temporaryUri: services.pageFileStorage.createTemporaryFile(JPEG_BYTES),
      };
    });

  await connectPhone();

  expect(services.pageTransfer.downloadFile).toHaveBeenCalledTimes(1);
  expect(files.size).toBe(0);
});
