import {expect, test} from '@playwright/test';
import {addMember} from '../../../src/features/members/addMember';
import {
  discardRejectedChange,
  retryRejectedChange,
  selectRejectedChanges,
} from '../../../src/features/sync/rejectedChanges';
import {createMemberProfile} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {createUniqueEmail} from '../../signIn';
import type {Device} from './Device';
import {
  createDevice,
  createOwnerDevice,
  createTwoOfflineDevices,
  MEDICINE_ID,
  renameMedicine,
  syncDevices,
} from './scenarios';

const INVALID_NAME = 'M'.repeat(81);

const getRejectedChange = (device: Device) => {
  const [change] = selectRejectedChanges(device.state);
  if (!change) {
    throw new Error('the device has no rejected change');
  }
  return change;
};

test('sends the changes that follow a rejected one', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await renameMedicine(first, INVALID_NAME);
  await first.answerDoses('taken');

  await syncDevices(first, second);

  expect(second.calculateStock(MEDICINE_ID)).toBe(9);
});

test('keeps a rejected edit and its reason across a restart', async () => {
  const device = await createOwnerDevice();
  await renameMedicine(device, INVALID_NAME);
  await device.syncNow();

  await device.restart();

  expect(getRejectedChange(device).reason).toBe('invalid');
  expect(device.data.medicines[MEDICINE_ID]?.name).toBe(INVALID_NAME);
});

test('restores the server’s value when a rejected edit is discarded', async () => {
  const device = await createOwnerDevice();
  await renameMedicine(device, INVALID_NAME);
  await device.syncNow();

  await device.store.dispatch(discardRejectedChange(getRejectedChange(device)));
  await device.syncNow();

  expect(device.data.medicines[MEDICINE_ID]?.name).toBe('Metformin');
});

test('sends a rejected member and its rows once the profile is corrected', async () => {
  const email = createUniqueEmail();
  const device = await createDevice(email);
  await device.store.dispatch(addMember(createMemberProfile({birthYear: 1})));
  await device.commitMutations(createMedicineMutations());
  await device.syncNow();
  await device.commitMutations([
    {operation: 'update', entityType: 'member', fields: {birthYear: 1948}},
  ]);

  await device.store.dispatch(retryRejectedChange(getRejectedChange(device)));

  expect((await createDevice(email)).listDoses()).toHaveLength(1);
});
