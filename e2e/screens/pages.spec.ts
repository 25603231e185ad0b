import {v4 as createUuid} from 'uuid';
import {createSamplePdf} from '../../dev/files/createSamplePdf';
import {samplePages} from '../../dev/files/samplePages';
import {draftPageAdded} from '../../src/features/pages/pageDraftsSlice';
import {pageFileStored} from '../../src/features/pages/pageFilesSlice';
import {
  transferEnded,
  transferFailed,
  transferProgressed,
} from '../../src/features/pages/pageTransfersSlice';
import {MEMBER_ID} from '../../test/factories/accounts';
import {createBytes, PDF_BYTES} from '../../test/factories/fileContents';
import {attachFiles} from '../attachFiles';
import {dispatchAction} from '../dispatchAction';
import {test} from '../fixtures';
import type {Phone} from '../Phone';
import {
  attachSamplePages,
  launchWithRecord,
  RECORD_PARAMS,
  takePhotos,
  waitForPageImage,
} from '../recordSetup';

const storePdf = (phone: Phone, pageId: string, bytes: Uint8Array) => {
  const uri = `data:application/pdf;base64,${Buffer.from(bytes).toString('base64')}`;
  return dispatchAction(phone, pageFileStored({pageId, uri}));
};

const openPdf = async (phone: Phone, bytes: Uint8Array) => {
  const id = createUuid();
  await launchWithRecord(phone, {pages: [{id, mimeType: 'application/pdf'}]});
  await storePdf(phone, id, bytes);
  await phone.openRoute('PageViewer', RECORD_PARAMS);
};

test('scan', async ({phone}) => {
  await phone.launchSeeded();
  await phone.openRoute('Scan', {memberId: MEMBER_ID});
  await phone.pressControl('Light', 'switch');
  await phone.captureScreen('scan-camera');
  await takePhotos(phone, 1);
  await waitForPageImage(phone, 'Page 1');
  await phone.captureScreen('scan-review');
  await phone.pressControl('Zoom in');
  await phone.captureScreen('scan-review-zoomed');
  await phone.pressControl('Add page');
  await phone.captureScreen('scan-second-page');
  await phone.pressControl('Done');
  await phone.getControl('View the prescription').waitFor();
  await phone.captureScreen('scan-saved');
});

test('unsaved scan', async ({phone}) => {
  const page = {
    id: createUuid(),
    mimeType: 'application/pdf',
    sizeBytes: PDF_BYTES.length,
  } as const;
  await launchWithRecord(phone);
  await dispatchAction(
    phone,
    draftPageAdded({
      draftId: 'draft',
      memberId: MEMBER_ID,
      source: 'scan',
      page,
    }),
  );
  await storePdf(phone, page.id, PDF_BYTES);
  await phone.captureScreen('scan-unsaved-home');
  await phone.pressControl('Records', 'tab');
  await phone.captureScreen('scan-unsaved-records');
});

test('scan with a refused file', async ({phone}) => {
  await phone.launchSeeded();
  await phone.openRoute('Scan', {memberId: MEMBER_ID});
  await attachFiles(phone, {'Prescription.docx': createBytes('PK')});
  await phone.getControl('Got it').waitFor();
  await phone.captureScreen('scan-refused-file');
});

for (const state of ['denied', 'unavailable'] as const) {
  test(`scan with the camera ${state}`, async ({phone}) => {
    await phone.launchSeeded();
    await phone.page.evaluate(value => {
      window.phoneControls.services.camera.state = value;
    }, state);
    await phone.openRoute('Scan', {memberId: MEMBER_ID});
    await phone.getControl(/camera/, 'heading').waitFor();
    await phone.captureScreen(`scan-${state}`);
  });
}

test('photo viewer', async ({phone}) => {
  const pageId = createUuid();
  await launchWithRecord(phone, {
    pages: [{id: pageId, order: 1, storageKey: createUuid()}],
  });
  await attachSamplePages(phone);
  await phone.openRoute('PageViewer', RECORD_PARAMS);
  await waitForPageImage(phone, 'Page 1 of 2');
  await phone.captureScreen('pages-photo');
  await phone.pressControl('Zoom in');
  await phone.captureScreen('pages-zoomed');
  await phone.pressControl('Next page');
  await phone.captureScreen('pages-not-downloaded');
  await dispatchAction(phone, transferProgressed({pageId, fraction: 0.4}));
  await phone.captureScreen('pages-downloading');
  await dispatchAction(phone, transferEnded());
  await dispatchAction(phone, transferFailed({pageId, failure: 'transient'}));
  await phone.captureScreen('pages-download-failed');
});

test('PDF viewer', async ({phone}) => {
  await openPdf(
    phone,
    await createSamplePdf([samplePages.discharge, samplePages.bill]),
  );
  await phone.page.frameLocator('iframe').locator('canvas').first().waitFor();
  await phone.captureScreen('pages-pdf');
});

test('locked PDF', async ({phone}) => {
  await openPdf(phone, await createSamplePdf([samplePages.bill], 'secret'));
  await phone.getText('This PDF is locked').waitFor();
  await phone.captureScreen('pages-pdf-locked');
});

test('damaged PDF', async ({phone}) => {
  await openPdf(phone, PDF_BYTES);
  await phone.getText('This file cannot be opened').waitFor();
  await phone.captureScreen('pages-pdf-damaged');
});

test('transfer states', async ({phone}) => {
  const localPageIds = ['uploading', 'pending', 'failed'];
  await launchWithRecord(phone, {
    pages: [
      ...localPageIds.map(id => ({id, mimeType: 'application/pdf' as const})),
      {id: 'downloadFailed', storageKey: createUuid()},
      {},
    ],
  });
  for (const pageId of localPageIds) {
    await storePdf(phone, pageId, PDF_BYTES);
  }
  for (const action of [
    transferProgressed({pageId: 'uploading', fraction: 0.4}),
    transferFailed({pageId: 'failed', failure: 'quotaExceeded'}),
    transferFailed({pageId: 'downloadFailed', failure: 'transient'}),
  ]) {
    await dispatchAction(phone, action);
  }
  await phone.pressControl('Records', 'tab');
  await phone.getText('Not backed up').waitFor();
  await phone.captureScreen('pages-list-warning');
  await phone.pressControl(/^Diabetes review/);
  await phone.captureScreen('pages-transfer-states');
});
