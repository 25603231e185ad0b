import {expect, test} from '@playwright/test';
import {range} from 'es-toolkit';
import {userUpdated} from '../../../src/features/account/accountSlice';
import {memberDeleted} from '../../../src/features/entities/entitiesSlice';
import {
  selectHasCompletedFirstSync,
  selectRestoreProgress,
} from '../../../src/features/sync/selectors';
import {commitAction} from '../../../src/shared/store/commitAction';
import {createStockEntry} from '../../../test/factories/medicines';
import {createUniqueEmail} from '../../signIn';
import {Device} from './Device';
import {
  createOwnerDevice,
  createTwoOfflineDevices,
  MEDICINE_ID,
  renameMedicine,
  syncDevices,
} from './scenarios';

/** The member is at version 2,000, and the connection fails after the first page of changes. */
const interruptRestore = async () => {
  const email = createUniqueEmail();
  const owner = await createOwnerDevice(email);
  await owner.commitMutations(
    range(1996).map(() => ({
      operation: 'create',
      entityType: 'stockEntries',
      row: createStockEntry(MEDICINE_ID),
    })),
  );
  await owner.syncNow();
  const device = new Device();
  device.sendRequest = request =>
    request.url.endsWith('since=1000')
      ? Promise.reject(new Error('lost request'))
      : fetch(request);
  await device.signIn(email);
  await expect(device.syncNow()).rejects.toThrow('no response');
  return device;
};

test('reports an interrupted restore as incomplete', async () => {
  const {state} = await interruptRestore();

  expect(selectHasCompletedFirstSync(state)).toBe(false);
  expect(selectRestoreProgress(state)).toBe(0.5);
});

test('resumes an interrupted restore at the next page after a restart', async () => {
  const device = await interruptRestore();
  device.sendRequest = request =>
    request.url.endsWith('since=0')
      ? Promise.reject(new Error('first page requested again'))
      : fetch(request);

  await device.restart();
  await device.syncNow();

  expect(Object.keys(device.data.stockEntries)).toHaveLength(1997);
  expect(selectHasCompletedFirstSync(device.state)).toBe(true);
});

test('removes a deleted member from a phone that has unsent changes for it', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await second.answerDoses('taken');
  await first.store.dispatch(
    commitAction(memberDeleted({memberId: first.data.member.id})),
  );

  await syncDevices(first, second);

  expect(second.state.entities.members).toEqual({});
  expect(second.state.entities.mutationQueue).toEqual([]);
});

test('keeps a medicine deleted when the other phone edited it offline', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await first.commitMutations([
    {operation: 'delete', entityType: 'medicines', id: MEDICINE_ID},
  ]);
  await renameMedicine(second, 'Glucophage');

  await syncDevices(first, second);

  expect([first.data.medicines, second.data.medicines]).toEqual([{}, {}]);
});

test('carries a text size chosen offline to the other phone', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await first.store.dispatch(commitAction(userUpdated({textSize: 'xlarge'})));

  await syncDevices(first, second);

  expect(second.state.account.user?.textSize).toBe('xlarge');
});
