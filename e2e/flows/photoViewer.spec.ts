import {expect, test} from '../fixtures';
import type {Phone} from '../Phone';
import {
  attachSamplePages,
  launchWithRecord,
  RECORD_PARAMS,
  waitForPageImage,
} from '../recordSetup';

test.use({hasTouch: true});

const measurePhotoWidth = async (phone: Phone) =>
  Math.round(
    await phone
      .getControl('Photo', 'img')
      .locator('img')
      .evaluate(image => image.getBoundingClientRect().width),
  );

test.beforeEach(async ({phone}) => {
  await launchWithRecord(phone);
  await attachSamplePages(phone);
  await phone.openRoute('PageViewer', RECORD_PARAMS);
  await waitForPageImage(phone, 'Photo');
});

test('the zoom button enlarges a photo', async ({phone}) => {
  await phone.pressControl('Zoom in');
  await phone.pressControl('Zoom in');

  await expect.poll(() => measurePhotoWidth(phone)).toBe(975);
});

test('a pinch enlarges a photo and enables Zoom out', async ({phone}) => {
  const session = await phone.page.context().newCDPSession(phone.page);

  await session.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 400,
    scaleFactor: 3,
    gestureSourceType: 'touch',
  });

  await expect(phone.getControl('Zoom out')).toBeEnabled();
  expect(await measurePhotoWidth(phone)).toBeGreaterThan(600);
});
