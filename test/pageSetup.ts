import type {AppStore} from '../src/app/store/createStore';
import {resultsReceived} from '../src/features/entities/entitiesSlice';
import {selectMutationQueue} from '../src/features/entities/selectors';
import {importPages, MAX_PAGE_COUNT} from '../src/features/pages/importPages';
import {listRecordPages} from '../src/features/records/recordQueries';
import {addScannedPrescription} from '../src/features/records/saveRecord';
import {getMemberData} from './createTestStore';
import {createMember, MEMBER_ID} from './factories/accounts';
import {JPEG_BYTES} from './factories/fileContents';
import type {FakeServices} from './fakes/createFakeServices';

export const DRAFT_ID = 'draft';

type TestPhone = {store: AppStore; services: FakeServices};

/** Imports files, which are keyed by name, as an open form does. */
export const importFiles = (
  {store, services}: TestPhone,
  bytesByName: Record<string, Uint8Array>,
  maxCount = MAX_PAGE_COUNT,
) => {
  const files = Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    temporaryUri: services.pageFileStorage.createTemporaryFile(bytes),
  }));
  return store.dispatch(
    importPages(
      {draftId: DRAFT_ID, memberId: MEMBER_ID, source: 'scan'},
      files,
      maxCount,
    ),
  );
};

/** Saves a prescription and resolves to its first page. */
export const saveScan = async (
  phone: TestPhone,
  bytesByName: Record<string, Uint8Array> = {'photo.jpg': JPEG_BYTES},
) => {
  const {store} = phone;
  const {pages} = await importFiles(phone, bytesByName);
  const recordId = await store.dispatch(
    addScannedPrescription(createMember(), pages),
  );
  const [page] = listRecordPages(getMemberData(store), recordId);
  if (!page) {
    throw new Error(`recordId=${recordId} has no page`);
  }
  return page;
};

/** Empties the mutation queue, as a successful push does. */
export const confirmQueuedMutations = (store: AppStore) =>
  store.extra.persistence.commit(state => [
    resultsReceived(
      Object.fromEntries(
        selectMutationQueue(state).map(({sequenceNumber}) => [
          sequenceNumber,
          {status: 'applied', reason: null},
        ]),
      ),
    ),
  ]);
