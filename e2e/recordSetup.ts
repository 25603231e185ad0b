import {MEMBER_ID} from '../test/factories/accounts';
import {createRecordMutations, RECORD_ID} from '../test/factories/records';
import type {Phone} from './Phone';

export const RECORD_PARAMS = {memberId: MEMBER_ID, recordId: RECORD_ID};

export const launchWithRecord = (
  phone: Phone,
  options?: Parameters<typeof createRecordMutations>[0],
): Promise<void> =>
  phone.launchSeeded({
    members: [{mutations: createRecordMutations({id: RECORD_ID, ...options})}],
  });

export const attachSamplePages = (phone: Phone): Promise<void> =>
  phone.page.evaluate(() => window.phoneControls.attachSamplePages());

/** Leaves the camera on the review of the last photo. */
export const takePhotos = async (
  phone: Phone,
  photoCount: number,
): Promise<void> => {
  await phone.pressControl('Take the photo');
  for (let index = 1; index < photoCount; index++) {
    await phone.pressControl('Add page');
    await phone.pressControl('Take the photo');
  }
  await phone.getControl('Retake').waitFor();
};

export const waitForPageImage = (phone: Phone, label: string): Promise<void> =>
  phone.getControl(label, 'img').locator('img').waitFor({state: 'attached'});
