// Metro inlines each require at its use, so the PDF libraries load at the first share.
import {utf8Encode} from '@cantoo/pdf-lib';
import {i18n} from '../../shared/i18n';
import {formatFileName} from '../../shared/services/formatFileName';
import {selectDateTimeFormatter} from '../../shared/store/deviceSlice';
import type {AppThunk} from '../../shared/store/types';
import {convertToLocalTime} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {createSummaryDocument} from './createSummaryDocument';
import {readPdfFonts} from './pdf/readPdfFonts';
import {renderSummaryPdf} from './pdf/renderSummaryPdf';
import {formatDocumentText} from './summaryDocument';

/** `pdf` refuses to substitute characters that the font lacks; `substitutedPdf` accepts that. */
export type SummaryFormat = 'pdf' | 'substitutedPdf' | 'text';

type ShareResult =
  {status: 'shared'} | {status: 'unprintable'; words: string[]};

export const shareSummary =
  (data: MemberData, format: SummaryFormat): AppThunk<Promise<ShareResult>> =>
  async (_dispatch, getState, {services: {clock, fileSharer, fontReader}}) => {
    const now = clock.getTime();
    const {name, timeZone} = data.member;
    const document = createSummaryDocument(
      data,
      now,
      selectDateTimeFormatter(getState()),
    );
    const text = formatDocumentText(document);
    const baseName = formatFileName(
      i18n.t('summary:share.fileTitle', {name}),
      ` ${convertToLocalTime(now, timeZone).localDate}`,
    );

    if (format === 'text') {
      await fileSharer.shareBytes(utf8Encode(text), {
        name: `${baseName}.txt`,
        mimeType: 'text/plain',
      });
      return {status: 'shared'};
    }
    // Reading the fonts first lets the spinner render before the libraries block the thread.
    const fontFiles = await readPdfFonts(fontReader, text);
    const {bytes, unprintableWords} = await renderSummaryPdf(
      document,
      fontFiles,
    );
    if (format === 'pdf' && unprintableWords.length > 0) {
      return {status: 'unprintable', words: unprintableWords};
    }
    await fileSharer.shareBytes(bytes, {
      name: `${baseName}.pdf`,
      mimeType: 'application/pdf',
    });
    return {status: 'shared'};
  };
