import {createTestStore, startStore} from '../../../test/createTestStore';
import {createMember, MEMBER_ID} from '../../../test/factories/accounts';
import {JPEG_BYTES} from '../../../test/factories/fileContents';
import type {FakeServices} from '../../../test/fakes/createFakeServices';
import {DRAFT_ID, importFiles, saveScan} from '../../../test/pageSetup';
import {commitAction} from '../../shared/store/commitAction';
import {refreshDeviceState} from '../../shared/store/deviceSlice';
import {appForegrounded} from '../../shared/store/lifecycleActions';
import {MINUTE_MS} from '../../shared/time';
import {memberRemoved, memberReplaced} from '../entities/entitiesSlice';
import {addScannedPrescription, deleteRecord} from '../records/saveRecord';
import {draftDiscarded} from './pageDraftsSlice';
import {selectPageUri} from './pageFilesSlice';
import {selectPendingUploadCount} from './transferQueue';

jest.useFakeTimers();

const countFilesAfterCleanup = async ({pageFileStorage}: FakeServices) => {
  await jest.advanceTimersByTimeAsync(1000);
  return (await pageFileStorage.listFiles()).length;
};

const createPhoneWithScan = async () => {
  const phone = await createTestStore();
  return {...phone, page: await saveScan(phone)};
};

const createPhoneWithDraft = async () => {
  const phone = await createTestStore();
  const {pages} = await importFiles(phone, {'photo.jpg': JPEG_BYTES});
  const closeForm = () =>
    phone.store.dispatch(commitAction(draftDiscarded(DRAFT_ID)));
  return {...phone, pages, closeForm};
};

test('keeps the file of a page in an open form', async () => {
  const {services} = await createPhoneWithDraft();

  expect(await countFilesAfterCleanup(services)).toBe(1);
});

test('deletes the file of an unsaved page when its form closes', async () => {
  const {services, closeForm} = await createPhoneWithDraft();

  await closeForm();

  expect(await countFilesAfterCleanup(services)).toBe(0);
});

test('keeps the file when its form closes during a slow save', async () => {
  const {store, services, pages, closeForm} = await createPhoneWithDraft();
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 100)));

  store.dispatch(addScannedPrescription(createMember(), pages));
  closeForm();

  expect(await countFilesAfterCleanup(services)).toBe(1);
});

test('keeps the file of an unsaved page after a restart', async () => {
  const {services} = await createPhoneWithDraft();

  await startStore(services);

  expect(await countFilesAfterCleanup(services)).toBe(1);
});

test('deletes the file of an unsaved page with its member', async () => {
  const {store, services} = await createPhoneWithDraft();

  await store.dispatch(commitAction(memberRemoved({memberId: MEMBER_ID})));

  expect(await countFilesAfterCleanup(services)).toBe(0);
});

test('keeps the file of an unsent page after a restart', async () => {
  const {services} = await createPhoneWithScan();

  await startStore(services);

  expect(await countFilesAfterCleanup(services)).toBe(1);
});

test('keeps every file when the stored rows cannot be read', async () => {
  const {services} = await createPhoneWithScan();
  jest
    .spyOn(services.keyValueStorage, 'getMany')
    .mockRejectedValue(new Error('read failed'));

  await expect(startStore(services)).rejects.toThrow('read failed');

  expect(await countFilesAfterCleanup(services)).toBe(1);
});

describe('after the listing at launch failed', () => {
  const restartWithoutListing = async () => {
    const {services, page} = await createPhoneWithScan();
    jest
      .spyOn(services.pageFileStorage, 'listFiles')
      .mockRejectedValueOnce(new Error('EPERM'));
    return {services, page, store: await startStore(services)};
  };

  test('lists the files on foreground', async () => {
    const {store, page} = await restartWithoutListing();

    store.dispatch(appForegrounded());
    await jest.advanceTimersByTimeAsync(0);

    expect(selectPageUri(store.getState(), page.id)).toBeDefined();
  });

  test('lists the files a minute later', async () => {
    const {store, services, page} = await restartWithoutListing();

    services.clock.time += MINUTE_MS;
    store.dispatch(refreshDeviceState());
    await jest.advanceTimersByTimeAsync(0);

    expect(selectPageUri(store.getState(), page.id)).toBeDefined();
  });

  test('counts a page without a storageKey as not uploaded', async () => {
    const {store} = await restartWithoutListing();

    expect(selectPendingUploadCount(store.getState())).toBe(1);
  });
});

test('keeps a file for the copy that replaces its member', async () => {
  const {store, services} = await createPhoneWithScan();

  await store.dispatch(
    commitAction(
      memberReplaced({memberId: MEMBER_ID, replacedByMemberId: 'copy'}),
    ),
  );

  expect(await countFilesAfterCleanup(services)).toBe(1);
});

test('deletes a file with its record', async () => {
  const {store, services, page} = await createPhoneWithScan();

  await store.dispatch(deleteRecord(MEMBER_ID, page.recordId));

  expect(await countFilesAfterCleanup(services)).toBe(0);
});

test('deletes a file with its member', async () => {
  const {store, services} = await createPhoneWithScan();

  await store.dispatch(commitAction(memberRemoved({memberId: MEMBER_ID})));

  expect(await countFilesAfterCleanup(services)).toBe(0);
});

test('deletes every file when the state is cleared', async () => {
  const phone = await createPhoneWithDraft();
  await saveScan(phone);

  await phone.store.extra.persistence.clearState();

  expect(await countFilesAfterCleanup(phone.services)).toBe(0);
});
