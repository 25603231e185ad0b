import {PDFDocument} from '@cantoo/pdf-lib';
import {expect, test as base} from '@playwright/test';
import {PdfViewerHost} from '../PdfViewerHost';

const test = base.extend<{viewer: PdfViewerHost}>({
  hasTouch: true,
  isMobile: true,
  viewer: ({page}, runTest) => runTest(new PdfViewerHost(page)),
});

const createPdf = async (
  pageTexts: string[],
  passwords?: {ownerPassword: string; userPassword?: string},
) => {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) {
    pdf.addPage([600, 800]).drawText(text, {x: 60, y: 700, size: 40});
  }
  if (passwords) {
    pdf.encrypt(passwords);
  }
  return pdf.save();
};

const TWENTY_PAGES = Array.from(
  {length: 20},
  (_, index) => `Page ${index + 1}`,
);

test('reports the page count', async ({viewer}) => {
  await viewer.openDocument(await createPdf(TWENTY_PAGES));

  await expect
    .poll(() => viewer.events)
    .toEqual([{type: 'loaded', pageCount: 20}]);
});

test('draws the content of each page on that page', async ({viewer}) => {
  await viewer.openDocument(await createPdf(['', 'Lab report']));

  expect(await viewer.countDarkPixels(1)).toBe(0);
  expect(await viewer.countDarkPixels(2)).toBeGreaterThan(200);
});

test('renders only the pages near the visible area', async ({viewer, page}) => {
  await viewer.openDocument(await createPdf(TWENTY_PAGES));
  await viewer.getCanvas(1).waitFor();

  await page.locator('.page').last().scrollIntoViewIfNeeded();

  await expect(viewer.getCanvas(20)).toBeInViewport();
  await expect(page.locator('canvas')).toHaveCount(3);
});

test('renders at a higher resolution after setZoom', async ({viewer}) => {
  await viewer.openDocument(await createPdf(['Lab report']));
  await expect(viewer.getCanvas(1)).toHaveAttribute('width', '390');

  await viewer.sendCommand({type: 'setZoom', zoom: 2});

  await expect(viewer.getCanvas(1)).toHaveAttribute('width', '780');
});

test('stays on the same page after setZoom', async ({viewer, page}) => {
  await viewer.openDocument(await createPdf(TWENTY_PAGES));
  await page.locator('.page').nth(9).scrollIntoViewIfNeeded();

  await viewer.sendCommand({type: 'setZoom', zoom: 4});

  await expect(viewer.getCanvas(10)).toHaveAttribute('width', '1560');
  await expect(viewer.getCanvas(10)).toBeInViewport();
});

for (const {endDistance, expectedZoom} of [
  {endDistance: 200, expectedZoom: 2},
  {endDistance: 700, expectedZoom: 4},
  {endDistance: 40, expectedZoom: 1},
]) {
  test(`reports zoom=${expectedZoom} after a pinch from 100 to ${endDistance} points`, async ({
    viewer,
  }) => {
    await viewer.openDocument(await createPdf(['Lab report']));
    await viewer.getCanvas(1).waitFor();

    await viewer.performPinch(100, endDistance);

    await expect
      .poll(() => viewer.events.at(-1))
      .toEqual({type: 'zoomChanged', zoom: expectedZoom});
  });
}

test('opens an encrypted file that needs no password for reading', async ({
  viewer,
}) => {
  await viewer.openDocument(
    await createPdf(['Lab report'], {ownerPassword: 'owner'}),
  );

  expect(await viewer.countDarkPixels(1)).toBeGreaterThan(200);
});

test('reports a file that needs a password as locked', async ({viewer}) => {
  await viewer.openDocument(
    await createPdf(['Lab report'], {
      ownerPassword: 'owner',
      userPassword: 'user',
    }),
  );

  await expect
    .poll(() => viewer.events)
    .toEqual([{type: 'failed', error: 'locked'}]);
});

for (const sizeBytes of [0, 200]) {
  test(`reports a file truncated to ${sizeBytes} bytes as damaged`, async ({
    viewer,
  }) => {
    await viewer.openDocument(
      (await createPdf(['Lab report'])).subarray(0, sizeBytes),
    );

    await expect
      .poll(() => viewer.events)
      .toEqual([{type: 'failed', error: 'damaged'}]);
  });
}
