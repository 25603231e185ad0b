import {expect, test} from '@playwright/test';
import {memberDeleted} from '../../../src/features/entities/entitiesSlice';
import {memberNotificationsChanged} from '../../../src/features/members/memberSettingsSlice';
import {selectAreNotificationsEnabled} from '../../../src/features/members/selectors';
import {storePageFile} from '../../../src/features/pages/pageFiles';
import {selectAllPages} from '../../../src/features/pages/selectAllPages';
import {throwOnError} from '../../../src/shared/api/errors';
import {commitAction} from '../../../src/shared/store/commitAction';
import {JPEG_BYTES} from '../../../test/factories/fileContents';
import {createRecordMutations} from '../../../test/factories/records';
import type {Device} from './Device';
import {
  createDevice,
  createLinkedDevice,
  createOwnerDevice,
  MEDICINE_ID,
  syncDevices,
} from './scenarios';

const unlinkMember = async ({client, data}: Device) =>
  throwOnError(
    await client.DELETE('/members/{memberId}/link', {
      params: {path: {memberId: data.member.id}},
    }),
  );

const createOwnerAndOfflinePatient = async () => {
  const owner = await createOwnerDevice();
  const patient = await createLinkedDevice(owner, {isPatient: true});
  patient.setOnline(false);
  return {owner, patient};
};

test('sends an unlinked patient’s unsent answer to their own copy', async () => {
  const {owner, patient} = await createOwnerAndOfflinePatient();
  await patient.answerDoses('taken');
  await unlinkMember(owner);

  await syncDevices(patient);

  const restoredDevice = await createDevice(
    patient.state.account.user?.email ?? '',
  );
  expect(restoredDevice.calculateStock(MEDICINE_ID)).toBe(9);
});

test('leaves an unlinked patient only their own copy', async () => {
  const {owner, patient} = await createOwnerAndOfflinePatient();
  await unlinkMember(owner);

  await syncDevices(patient);

  expect(Object.values(patient.state.entities.members)).toMatchObject([
    {member: {relation: 'self', ownerUserId: patient.state.account.user?.id}},
  ]);
});

test('moves "Ring on this phone" to the patient’s copy', async () => {
  const {owner, patient} = await createOwnerAndOfflinePatient();
  await patient.store.dispatch(
    commitAction(
      memberNotificationsChanged({
        memberId: patient.data.member.id,
        isEnabled: false,
      }),
    ),
  );
  await unlinkMember(owner);

  await syncDevices(patient);

  expect(
    selectAreNotificationsEnabled(patient.state, patient.data.member.id),
  ).toBe(false);
});

test('keeps the patient’s doses when the app restarts before the copy is pulled', async () => {
  const {owner, patient} = await createOwnerAndOfflinePatient();
  await patient.answerDoses('taken');
  await unlinkMember(owner);
  patient.sendRequest = request =>
    request.url.includes('/changes')
      ? Promise.reject(new Error('lost request'))
      : fetch(request);
  patient.setOnline(true);
  await expect(patient.syncNow()).rejects.toThrow('no response');

  await patient.restart();

  expect(patient.data.member.relation).toBe('self');
  expect(patient.listDoses()).toMatchObject([{status: 'taken'}]);
});

test('includes the owner’s last answer in the copy when the owner deletes the member offline', async () => {
  const {owner, patient} = await createOwnerAndOfflinePatient();
  owner.setOnline(false);
  await owner.answerDoses('taken');
  await owner.store.dispatch(
    commitAction(memberDeleted({memberId: owner.data.member.id})),
  );

  await syncDevices(owner, patient);

  expect(patient.listDoses()).toMatchObject([{status: 'taken'}]);
});

test('removes the member from an unlinked caregiver’s phone', async () => {
  const owner = await createOwnerDevice();
  const caregiver = await createLinkedDevice(owner, {isPatient: false});
  await unlinkMember(owner);

  await caregiver.syncNow();

  expect(
    [...caregiver.services.keyValueStorage.values.values()].join(),
  ).not.toMatch(/Mum|Metformin/);
});

test('backs up an unlinked caregiver’s unsent scan in their own account', async () => {
  const owner = await createOwnerDevice();
  const caregiver = await createLinkedDevice(owner, {isPatient: false});
  const page = {
    id: crypto.randomUUID(),
    mimeType: 'image/jpeg',
    sizeBytes: JPEG_BYTES.length,
  } as const;
  caregiver.setOnline(false);
  await caregiver.commitMutations(createRecordMutations({pages: [page]}));
  await caregiver.store.dispatch(
    storePageFile(
      page,
      caregiver.services.pageFileStorage.createTemporaryFile(JPEG_BYTES),
    ),
  );
  await unlinkMember(owner);

  await syncDevices(caregiver);

  await expect
    .poll(() => selectAllPages(caregiver.state))
    .toMatchObject([{id: page.id, storageKey: expect.any(String)}]);
});
