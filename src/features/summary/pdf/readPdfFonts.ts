import type {FontReader} from '../../../shared/services/FontReader';
import {fonts} from '../../../shared/theme';

export type PdfFontFiles = {regular: Uint8Array; bold: Uint8Array};

export const readPdfFonts = async (
  fontReader: FontReader,
): Promise<PdfFontFiles> => ({
  regular: await fontReader.readFont(fonts.regular),
  bold: await fontReader.readFont(fonts.bold),
});
