import {expect, test} from '@playwright/test';
import {selectIsSessionExpired} from '../../../src/features/account/accountSlice';
import {importPages} from '../../../src/features/pages/importPages';
import {selectPendingUploadCount} from '../../../src/features/pages/transferQueue';
import {addScannedPrescription} from '../../../src/features/records/saveRecord';
import {reconcileNotifications} from '../../../src/features/reminders/reconcileNotifications';
import {selectUnsentChangeCount} from '../../../src/features/sync/selectors';
import {listDates} from '../../../src/shared/time';
import {JPEG_BYTES} from '../../../test/factories/fileContents';
import {createUniqueEmail} from '../../signIn';
import {createDevice, createOwnerDevice} from './scenarios';

/** The session expires with 14 answers and a scan unsent, and the app restarts. */
const createExpiredDevice = async (email = createUniqueEmail()) => {
  const device = await createOwnerDevice(email, 30);
  await device.client.POST('/auth/sign-out');
  device.setOnline(false);
  device.setTime('2027-02-14T12:00Z');
  for (const localDate of listDates({
    startDate: '2027-02-01',
    endDate: '2027-02-14',
  })) {
    await device.answerDoses('taken', localDate);
  }
  const temporaryUri =
    device.services.pageFileStorage.createTemporaryFile(JPEG_BYTES);
  const {pages} = await device.store.dispatch(
    importPages(
      {draftId: 'draft', memberId: device.data.member.id, source: 'scan'},
      [{name: null, temporaryUri}],
      1,
    ),
  );
  await device.store.dispatch(
    addScannedPrescription(device.data.member, pages),
  );
  device.setOnline(true);
  await expect.poll(() => selectIsSessionExpired(device.state)).toBe(true);
  await device.restart();
  return device;
};

test('keeps scheduling reminders after the session expires', async () => {
  const device = await createExpiredDevice();
  // Later than anything that was scheduled before the session expired.
  device.setTime('2027-12-01T07:00Z');

  await device.store.dispatch(reconcileNotifications());

  expect(await device.services.reminderScheduler.listPending()).toContainEqual(
    expect.objectContaining({triggerAt: Date.parse('2027-12-01T08:00Z')}),
  );
});

test('keeps 14 answers and a scan after the session expires', async () => {
  const device = await createExpiredDevice();

  expect(selectUnsentChangeCount(device.state)).toBe(15);
});

test('sends 14 answers and a scan once after signing in again', async () => {
  const email = createUniqueEmail();
  const device = await createExpiredDevice(email);

  await device.signIn(email);
  await expect.poll(() => selectPendingUploadCount(device.state)).toBe(0);

  const restoredDevice = await createDevice(email);
  const {bytesByUri} = restoredDevice.services.pageFileStorage;
  expect(restoredDevice.listAnswers()).toHaveLength(14);
  expect(restoredDevice.data.records).toEqual(device.data.records);
  await expect.poll(() => [...bytesByUri.values()]).toEqual([JPEG_BYTES]);
});
