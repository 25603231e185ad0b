import {PDFDocument, PDFPage} from '@cantoo/pdf-lib';
import {range} from 'es-toolkit';
import {FakeFontReader} from '../../../../test/fakes/FakeFontReader';
import {readPdfFonts} from './readPdfFonts';
import {renderSummaryPdf} from './renderSummaryPdf';

const drawText = jest.spyOn(PDFPage.prototype, 'drawText');

const renderRows = async (rows: string[][], personName = 'Margaret') => {
  drawText.mockClear();
  const sections = [{title: 'Summary', tables: [{heading: 'Medicines', rows}]}];
  const result = await renderSummaryPdf(
    {personName, timestamp: 'As of today', note: 'Note', sections},
    await readPdfFonts(new FakeFontReader(), personName),
  );
  return {...result, lines: drawText.mock.calls.map(([line]) => line)};
};

const NAMES = range(50).map(index => `Name ${index}`);

test('continues a long table under its heading on further pages', async () => {
  const {bytes, lines} = await renderRows(
    NAMES.map(name => [name, '1 tablet']),
  );

  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(3);
  expect(lines.filter(line => line.startsWith('Medicines'))).toEqual([
    'Medicines',
    'Medicines (continued)',
    'Medicines (continued)',
  ]);
});

test('prints every line of a row that is taller than a page above the bottom margin', async () => {
  await renderRows([['Conditions', NAMES.join('\n')]]);

  const linesOnPage = drawText.mock.calls
    .filter(
      ([line, options]) => line.startsWith('Name') && Number(options?.y) > 72,
    )
    .map(([line]) => line);
  expect(linesOnPage).toEqual(NAMES);
});

test('dates and numbers every page', async () => {
  const {lines} = await renderRows(
    NAMES.slice(0, 30).map(name => [name, '1 tablet']),
  );

  expect(lines.filter(line => line.includes('Page'))).toEqual([
    'As of today. Page 1 of 2',
    'As of today. Page 2 of 2',
  ]);
});

test('breaks a word that is wider than its column without losing a letter', async () => {
  const {lines} = await renderRows([['w'.repeat(20), '1 tablet']]);

  const parts = lines.filter(line => line.startsWith('w'));
  expect(parts).toHaveLength(2);
  expect(parts.join('')).toBe('w'.repeat(20));
});

test.each(['Zoë Małgorzata Dvořák-Núñez', 'Nguyễn Thị Hoa', 'Ελένη', 'Жанна'])(
  'prints the name %s as typed',
  async name => {
    const {lines} = await renderRows([['Name']], name);

    expect(lines).toContain(name);
  },
);

test('says that a section continues on every page but its last', async () => {
  const {lines} = await renderRows(NAMES.map(name => [name, '1 tablet']));

  expect(lines.filter(line => line === 'More on the next page')).toHaveLength(
    2,
  );
});

test('marks and explains a character that the font lacks', async () => {
  const {lines} = await renderRows([['Name']], 'Wang 王芳');

  expect(lines.join(' ')).toMatch(
    /Wang \[\?\] .*Letters in \[square brackets\] could not be printed/,
  );
});
