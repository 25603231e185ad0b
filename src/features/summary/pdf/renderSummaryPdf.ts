import {PDFDocument} from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
import {i18n} from '../../../shared/i18n';
import {formatDocumentText, type SummaryDocument} from '../summaryDocument';
import {PdfTypeface} from './PdfTypeface';
import {PdfWriter} from './PdfWriter';
import {listUnprintableWords} from './printableText';
import type {PdfFontFiles} from './readPdfFonts';

// pdf-lib stores no width for a contextual alternate, which would leave a gap in "8:00".
const FONT_OPTIONS = {features: {calt: false}};

type SummaryPdf = {
  bytes: Uint8Array;
  /** The words that hold a bracketed substitute for a character that the font lacks. */
  unprintableWords: string[];
};

export const renderSummaryPdf = async (
  document: SummaryDocument,
  fontFiles: PdfFontFiles,
): Promise<SummaryPdf> => {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(i18n.t('summary:share.fileTitle', {name: document.personName}));
  pdf.setLanguage(i18n.language);
  const regular = new PdfTypeface(
    await pdf.embedFont(fontFiles.regular, FONT_OPTIONS),
  );
  const bold = new PdfTypeface(
    await pdf.embedFont(fontFiles.bold, FONT_OPTIONS),
  );
  const writer = new PdfWriter(pdf, {regular, bold});
  const unprintableWords = listUnprintableWords(
    formatDocumentText(document),
    regular.characterSet,
  );

  for (const {title, tables} of document.sections) {
    writer.addPage();
    writer.writeParagraph(title, 'heading');
    writer.writeParagraph(document.personName, 'title');
    writer.writeParagraph(document.timestamp, 'body');
    writer.writeParagraph(document.note, 'note');
    if (unprintableWords.length > 0) {
      writer.writeParagraph(i18n.t('summary:pdf.substitutionNote'), 'name');
    }
    tables.forEach(table => writer.writeTable(table));
  }
  writer.writeFooters(`${document.personName}\n${document.timestamp}`);
  return {bytes: await pdf.save(), unprintableWords};
};
