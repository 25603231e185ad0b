import fontkit from '@pdf-lib/fontkit';
import type {FontReader} from '../../../shared/services/FontReader';
import {fonts} from '../../../shared/theme';
import {listUnprintableWords} from './printableText';

export type PdfFontFiles = {regular: Uint8Array; bold: Uint8Array};

// Adds Vietnamese, Greek and Cyrillic to the app's font, but takes six times as long to embed.
const EXTENDED_FONTS = {regular: 'Inter-Regular', bold: 'Inter-Bold'};

const countUnprintableWords = (text: string, {regular}: PdfFontFiles): number =>
  listUnprintableWords(text, new Set(fontkit.create(regular).characterSet))
    .length;

/** Returns the app's fonts, unless the extended ones can print more of `text`. */
export const readPdfFonts = async (
  fontReader: FontReader,
  text: string,
): Promise<PdfFontFiles> => {
  const readFamily = async (names: Record<keyof PdfFontFiles, string>) => ({
    regular: await fontReader.readFont(names.regular),
    bold: await fontReader.readFont(names.bold),
  });
  const appFiles = await readFamily(fonts);
  const unprintableCount = countUnprintableWords(text, appFiles);
  if (unprintableCount === 0) {
    return appFiles;
  }
  const extendedFiles = await readFamily(EXTENDED_FONTS);
  return countUnprintableWords(text, extendedFiles) < unprintableCount
    ? extendedFiles
    : appFiles;
};
