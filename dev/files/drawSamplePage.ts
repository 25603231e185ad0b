import {createDrawingContext, encodeJpeg} from './blobs';
import {SAMPLE_NOTICE, type SamplePage} from './samplePages';

const WIDTH = 900;
const HEIGHT = 1200;
const MARGIN = 80;
const FIRST_ROW_Y = 400;
const ROW_HEIGHT = 130;

/** Draws a printed medical document as a JPEG. */
export const drawSamplePage = ({
  facility,
  title,
  color,
  rows,
}: SamplePage): Promise<Blob> => {
  const context = createDrawingContext(WIDTH, HEIGHT);
  const drawText = (
    text: string,
    y: number,
    font: string,
    fillStyle: string,
  ) => {
    context.font = `${font} Georgia, serif`;
    context.fillStyle = fillStyle;
    context.fillText(text, MARGIN, y, WIDTH - 2 * MARGIN);
  };

  context.fillStyle = '#FCFAF4';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = color;
  context.fillRect(0, 0, WIDTH, 190);
  drawText(facility, 118, 'bold 56px', '#FFFFFF');
  drawText(title, 290, 'bold 46px', color);

  rows.forEach(([label, detail], index) => {
    const y = FIRST_ROW_Y + index * ROW_HEIGHT;
    drawText(label, y, 'bold 38px', '#22222E');
    drawText(detail, y + 46, '32px', '#4A4A58');
    context.fillStyle = '#DEDAD0';
    context.fillRect(MARGIN, y + 74, WIDTH - 2 * MARGIN, 2);
  });

  context.strokeStyle = '#27408B';
  context.lineWidth = 4;
  context.stroke(
    new Path2D(
      'M560 1080c30-90 60-60 30 0s50-70 60-20 30-30 50-5 40-25 120-15',
    ),
  );
  drawText(SAMPLE_NOTICE, 1150, '24px', '#6A6A76');
  return encodeJpeg(context.canvas);
};
