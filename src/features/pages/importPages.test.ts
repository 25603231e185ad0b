import {createTestStore} from '../../../test/createTestStore';
import {createJpegHeader} from '../../../test/factories/createJpegHeader';
import {
  createBytes,
  HEIC_BYTES,
  JPEG_BYTES,
  PDF_BYTES,
  PNG_BYTES,
} from '../../../test/factories/fileContents';
import {importFiles} from '../../../test/pageSetup';

const createPdfOfSize = (sizeBytes: number) => {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(PDF_BYTES);
  return bytes;
};

test.each([
  {name: 'SCAN.JPG', bytes: JPEG_BYTES, mimeType: 'image/jpeg'},
  {name: 'screenshot.jpg', bytes: PNG_BYTES, mimeType: 'image/png'},
  {name: 'report', bytes: PDF_BYTES, mimeType: 'application/pdf'},
  {name: 'IMG_0001.HEIC', bytes: HEIC_BYTES, mimeType: 'image/jpeg'},
])('imports $name as $mimeType', async ({name, bytes, mimeType}) => {
  const {pages} = await importFiles(await createTestStore(), {[name]: bytes});

  expect(pages).toMatchObject([{mimeType}]);
});

test('imports a PDF with a byte order mark and blank lines before its signature', async () => {
  const {pages} = await importFiles(await createTestStore(), {
    'portal.pdf': createBytes(`\xEF\xBB\xBF${'\r\n'.repeat(10)}%PDF-1.4`),
  });

  expect(pages).toMatchObject([{mimeType: 'application/pdf'}]);
});

test.each([
  ['converts a sideways JPEG', {orientation: 6}, 1],
  ['converts a JPEG with a GPS position', {hasLocation: true}, 1],
  ['does not convert an upright JPEG', {}, 0],
])('%s', async (_name, exif, expectedCount) => {
  const setup = await createTestStore();
  const convertToJpeg = jest.spyOn(
    setup.services.pageFileStorage,
    'convertToJpeg',
  );

  await importFiles(setup, {'photo.jpg': createJpegHeader(exif)});

  expect(convertToJpeg).toHaveBeenCalledTimes(expectedCount);
});

test('accepts a file of exactly 20 MB', async () => {
  const {pages} = await importFiles(await createTestStore(), {
    'scan.pdf': createPdfOfSize(20_971_520),
  });

  expect(pages).toMatchObject([{sizeBytes: 20_971_520}]);
});

test.each([
  {reason: 'tooLarge', bytes: createPdfOfSize(20_971_521)},
  {reason: 'empty', bytes: createBytes('')},
  {reason: 'unsupportedType', bytes: createBytes('<html>')},
])('refuses a file as $reason and keeps the rest', async ({reason, bytes}) => {
  const result = await importFiles(await createTestStore(), {
    'refused.pdf': bytes,
    'photo.jpg': JPEG_BYTES,
  });

  expect(result).toMatchObject({
    pages: [{mimeType: 'image/jpeg'}],
    refusals: [{name: 'refused.pdf', reason}],
  });
});

test('refuses the files beyond maxCount', async () => {
  const files = {'first.jpg': JPEG_BYTES, 'second.jpg': JPEG_BYTES};

  const {refusals} = await importFiles(await createTestStore(), files, 1);

  expect(refusals).toEqual([{name: 'second.jpg', reason: 'tooManyPages'}]);
});

test('refuses a file that cannot be stored', async () => {
  const phone = await createTestStore();
  jest
    .spyOn(phone.services.pageFileStorage, 'storeFile')
    .mockRejectedValue(new Error('ENOSPC'));

  expect(await importFiles(phone, {'photo.jpg': JPEG_BYTES})).toEqual({
    pages: [],
    refusals: [{name: 'photo.jpg', reason: 'unreadable'}],
  });
});

test('deletes the temporary copy of a refused file', async () => {
  const phone = await createTestStore();

  await importFiles(phone, {'letter.docx': createBytes('PK')});

  expect(phone.services.pageFileStorage.bytesByUri.size).toBe(0);
});
