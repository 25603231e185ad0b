import {colorString, PDFDocument} from '@cantoo/pdf-lib';
import {SAMPLE_NOTICE, type SamplePage} from './samplePages';

const WIDTH = 600;
const HEIGHT = 800;
const HEADER_HEIGHT = 120;
const MARGIN = 54;
const FIRST_ROW_Y = 530;
const ROW_HEIGHT = 84;

/** Needs no canvas, so it also runs in Node. */
export const createSamplePdf = async (
  samplePages: SamplePage[],
  userPassword?: string,
): Promise<Uint8Array> => {
  const pdf = await PDFDocument.create();
  for (const {facility, title, color, rows} of samplePages) {
    const page = pdf.addPage([WIDTH, HEIGHT]);
    const drawText = (text: string, y: number, size: number, fill: string) =>
      page.drawText(text, {x: MARGIN, y, size, color: colorString(fill).rgb});

    page.drawRectangle({
      y: HEIGHT - HEADER_HEIGHT,
      width: WIDTH,
      height: HEADER_HEIGHT,
      color: colorString(color).rgb,
    });
    drawText(facility, 728, 36, '#FFFFFF');
    drawText(title, 610, 30, color);
    rows.forEach(([label, detail], index) => {
      const y = FIRST_ROW_Y - index * ROW_HEIGHT;
      drawText(label, y, 24, '#22222E');
      drawText(detail, y - 30, 20, '#4A4A58');
    });
    drawText(SAMPLE_NOTICE, 36, 15, '#6A6A76');
  }
  if (userPassword) {
    pdf.encrypt({userPassword});
  }
  return pdf.save();
};
