import {createHash} from 'node:crypto';
import {createSamplePdf} from '../../dev/files/createSamplePdf';
import {samplePages} from '../../dev/files/samplePages';
import {attachFiles} from '../attachFiles';
import {expect, test} from '../fixtures';
import type {Phone} from '../Phone';
import {waitForPageImage} from '../recordSetup';
import {signIn, signUp} from '../signIn';

const TRANSFER_TIMEOUT_MS = 90_000;

const calculateChecksum = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

const listStoredChecksums = async (phone: Phone) => {
  const contents = await phone.page.evaluate(async () => {
    const files =
      await window.phoneControls.services.pageFileStorage.listFiles();
    return Promise.all(
      files.map(
        async ({uri}) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      ),
    );
  });
  return contents.map(calculateChecksum).sort();
};

/** A JPEG, 18 different PDFs and a PNG. */
const createTwentyFiles = async ({page}: Phone) => {
  const files: Record<string, Uint8Array> = {
    'page-1.jpg': await page.screenshot({type: 'jpeg'}),
  };
  for (let pageNumber = 2; pageNumber < 20; pageNumber++) {
    files[`page-${pageNumber}.pdf`] = await createSamplePdf([
      {...samplePages.discharge, title: `Page ${pageNumber}`},
    ]);
  }
  files['page-20.png'] = await page.screenshot({type: 'png'});
  return files;
};

const addRecord = async (phone: Phone, files: Record<string, Uint8Array>) => {
  await phone.pressControl('Records', 'tab');
  await phone.pressControl('Add a record');
  await attachFiles(phone, files);
  await phone.pressControl('Discharge summary', 'radio');
  await phone.enterText('Title', 'Knee operation');
  await phone.pressControl('Save');
  await phone.getControl('Knee operation', 'heading').waitFor();
};

test('a 20-page record added offline arrives byte for byte on a second phone and opens there offline', async ({
  phone,
  secondPhone,
}) => {
  test.slow();
  const email = await signUp(phone);
  const files = await createTwentyFiles(phone);
  await phone.setOnline(false);
  await addRecord(phone, files);
  await phone.page.reload();

  await phone.setOnline(true);
  await signIn(secondPhone, email);

  await expect
    .poll(() => listStoredChecksums(secondPhone), {
      timeout: TRANSFER_TIMEOUT_MS,
    })
    .toEqual(Object.values(files).map(calculateChecksum).sort());

  await secondPhone.setOnline(false);
  await secondPhone.page.reload();
  await secondPhone.pressControl('Records', 'tab');
  await secondPhone.pressControl(/^Knee operation/);
  await secondPhone.pressControl('Page 1, Backed up');
  await waitForPageImage(secondPhone, 'Page 1 of 20');
  await secondPhone.pressControl('Next page');
  await expect(
    secondPhone.page.frameLocator('iframe').locator('canvas'),
  ).toBeVisible();
});

test('deleting a record deletes its file from a second phone', async ({
  phone,
  secondPhone,
}) => {
  const email = await signUp(phone);
  await addRecord(phone, {
    'letter.pdf': await createSamplePdf([samplePages.discharge]),
  });
  await signIn(secondPhone, email);
  await expect.poll(() => listStoredChecksums(secondPhone)).toHaveLength(1);

  await phone.pressControl('Delete record');
  await phone.pressControl('Yes, delete it');

  await expect.poll(() => listStoredChecksums(secondPhone)).toEqual([]);
});
