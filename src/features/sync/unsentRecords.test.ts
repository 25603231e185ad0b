import {createSyncedStore, LIST_ROUTE} from '../../../test/createSyncedStore';
import {
  createMember,
  MEMBER_ID,
  PEER_USER_ID,
  USER_ID,
} from '../../../test/factories/accounts';
import {JPEG_BYTES} from '../../../test/factories/fileContents';
import {createRecordMutations} from '../../../test/factories/records';
import type {Mutation} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';
import {commitMutations} from '../entities/commitMutations';
import {membersReceived} from '../entities/entitiesSlice';
import {selectMemberDataById} from '../entities/selectors';
import {storePageFile} from '../pages/pageFiles';
import {selectPendingUploadCount} from '../pages/transferQueue';
import {requestSync, syncNow} from './syncNow';

const PAGE = {id: 'page', mimeType: 'image/jpeg', sizeBytes: 4} as const;

type Removal = {
  pushed?: Mutation[];
  unsent?: Mutation[];
  hasPageFile?: boolean;
  ownerUserId?: string;
  name?: string;
};

/** Returns what the phone holds after it learns that the member was removed. */
const receiveRemoval = async ({
  pushed = [],
  unsent = [],
  hasPageFile = false,
  ownerUserId = PEER_USER_ID,
  name = 'Mum',
}: Removal) => {
  const {store, services, transport} = await createSyncedStore();
  const {networkMonitor, pageFileStorage, pageTransfer} = services;
  jest.spyOn(pageTransfer, 'uploadFile').mockReturnValue(new Promise(() => {}));
  await store.dispatch(commitMutations(MEMBER_ID, () => pushed));
  await store.dispatch(syncNow());
  networkMonitor.setOnline(false);
  const member = createMember({name, ownerUserId, allergies: 'Penicillin'});
  await store.dispatch(commitAction(membersReceived([member])));
  await store.dispatch(commitMutations(MEMBER_ID, () => unsent));
  if (hasPageFile) {
    await store.dispatch(
      storePageFile(PAGE, pageFileStorage.createTemporaryFile(JPEG_BYTES)),
    );
  }
  transport.setResponse(LIST_ROUTE, {
    members: [],
    removals: [{memberId: MEMBER_ID, replacedByMemberId: null}],
  });
  networkMonitor.setOnline(true);
  await store.dispatch(requestSync());
  const state = store.getState();
  const [data] = Object.values(selectMemberDataById(state));
  return {state, data, records: Object.values(data?.records ?? {})};
};

test('keeps only the unsent records of an unlinked caregiver', async () => {
  const {records} = await receiveRemoval({
    pushed: createRecordMutations({title: 'Sent'}),
    unsent: createRecordMutations({title: 'Unsent', notes: 'Typed offline'}),
  });

  expect(records).toMatchObject([{title: 'Unsent', notes: 'Typed offline'}]);
});

test('keeps them under a member that the caregiver owns, without health details', async () => {
  const {data} = await receiveRemoval({unsent: createRecordMutations()});

  expect(data?.member).toMatchObject({
    name: 'Mum (unsent)',
    ownerUserId: USER_ID,
    relation: 'other',
    allergies: null,
  });
});

test('shortens the name to the server’s limit of 40 characters', async () => {
  const {data} = await receiveRemoval({
    name: 'M'.repeat(40),
    unsent: createRecordMutations(),
  });

  expect(data?.member.name).toHaveLength(40);
});

test('keeps the readings of an unsent record', async () => {
  const {data} = await receiveRemoval({
    unsent: createRecordMutations({readings: [{value: 104}]}),
  });

  expect(Object.values(data?.labReadings ?? {})).toMatchObject([{value: 104}]);
});

test('still uploads a page whose row was pushed without its file', async () => {
  const {state} = await receiveRemoval({
    pushed: createRecordMutations({pages: [PAGE]}),
    hasPageFile: true,
  });

  expect(selectPendingUploadCount(state)).toBe(1);
});

test('drops the notes of a record that the server has', async () => {
  const {records} = await receiveRemoval({
    pushed: createRecordMutations({notes: 'Private', pages: [PAGE]}),
    hasPageFile: true,
  });

  expect(records).toMatchObject([{title: 'Diabetes review', notes: null}]);
});

test('keeps nothing for a page that another phone has yet to upload', async () => {
  const {data} = await receiveRemoval({
    pushed: createRecordMutations({pages: [PAGE]}),
  });

  expect(data).toBeUndefined();
});

test('keeps nothing of a member that the user deleted on another phone', async () => {
  const {data} = await receiveRemoval({
    ownerUserId: USER_ID,
    unsent: createRecordMutations(),
  });

  expect(data).toBeUndefined();
});
