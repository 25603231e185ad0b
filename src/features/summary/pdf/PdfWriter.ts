import {
  colorString,
  PageSizes,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';
import {sortBy} from 'es-toolkit';
import {i18n} from '../../../shared/i18n';
import {colors, iconColors, type IconColorName} from '../../../shared/theme';
import {joinNumbersToUnits} from '../../medicines/formatDose';
import type {Table} from '../summaryDocument';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  LINE_SPACING,
  MARGIN,
  MAX_UNSPLIT_ROW_HEIGHT,
  NAME_COLUMN_WIDTH,
  PADDING_X,
  PADDING_Y,
  PAGE_HEIGHT,
  PARAGRAPH_GAP,
  TABLE_GAP,
  TEXT_STYLES,
  type StyleName,
  type TextStyle,
} from './pageLayout';
import type {PdfTypeface} from './PdfTypeface';

/** `top` is measured from the row's first line. */
type CellLine = {text: string; styleName: StyleName; x: number; top: number};

/** Writes paragraphs and tables from the top of A4 pages, adding pages as they fill. */
export class PdfWriter {
  /** The distance from the top of the last page to the next line. */
  private cursorY = MARGIN;

  constructor(
    private readonly pdf: PDFDocument,
    private readonly typefaces: Record<TextStyle['weight'], PdfTypeface>,
  ) {}

  private get page(): PDFPage {
    return this.pdf.getPage(this.pdf.getPageCount() - 1);
  }

  addPage(): void {
    this.pdf.addPage(PageSizes.A4);
    this.cursorY = MARGIN;
  }

  /** For the short texts at the top of a page; it adds no page. */
  writeParagraph(text: string, styleName: StyleName): void {
    this.cursorY +=
      this.drawParagraph(this.page, text, styleName, this.cursorY) +
      PADDING_Y / 2;
  }

  /** A row stays on one page unless it is taller than half of one. The heading repeats on each page. */
  writeTable({heading, color = 'sky', rows}: Table): void {
    const continueOnNewPage = () => {
      this.addContinuationPage();
      this.writeHeading(i18n.t('summary:pdf.continued', {heading}), color);
    };
    rows.forEach((row, rowIndex) => {
      const lines = this.layOutRow(row);
      const textHeight = (lines.at(-1)?.top ?? 0) + LINE_HEIGHT;
      const minHeight = Math.min(
        textHeight + 2 * PADDING_Y,
        MAX_UNSPLIT_ROW_HEIGHT,
      );
      if (rowIndex === 0) {
        this.cursorY += TABLE_GAP;
        if (!this.hasSpace(HEADING_HEIGHT + minHeight)) {
          this.addContinuationPage();
        }
        this.writeHeading(heading, color);
      } else if (!this.hasSpace(minHeight)) {
        continueOnNewPage();
      }
      this.writeRow(lines, continueOnNewPage);
    });
  }

  /** Call it last, since each footer holds the page count. */
  writeFooters(text: string): void {
    this.pdf.getPages().forEach((page, index, pages) => {
      const footer = i18n.t('summary:pdf.footer', {
        text,
        number: index + 1,
        total: pages.length,
      });
      this.drawParagraph(page, footer, 'footer', CONTENT_BOTTOM + TABLE_GAP);
    });
  }

  /** Without the note, a timetable's first page would look complete when read alone. */
  private addContinuationPage(): void {
    const text = i18n.t('summary:pdf.nextPage');
    const {weight, size} = TEXT_STYLES.name;
    const x =
      MARGIN + CONTENT_WIDTH - this.typefaces[weight].measureText(text, size);
    this.drawLine(
      this.page,
      text,
      TEXT_STYLES.name,
      x,
      PAGE_HEIGHT - MARGIN - size,
    );
    this.addPage();
  }

  private hasSpace(height: number): boolean {
    return this.cursorY + height <= CONTENT_BOTTOM;
  }

  private wrapText(
    text: string,
    styleName: StyleName,
    width: number,
  ): string[] {
    const {weight, size} = TEXT_STYLES[styleName];
    return this.typefaces[weight].wrapText(text, size, width);
  }

  /** Returns the lines of all the row's cells, from the top. */
  private layOutRow([name = '', ...details]: string[]): CellLine[] {
    const detailWidth = (CONTENT_WIDTH - NAME_COLUMN_WIDTH) / details.length;
    const layOutCell = (
      cell: string,
      styleName: StyleName,
      offset: number,
      width: number,
    ): CellLine[] =>
      cell
        .split('\n')
        .flatMap((paragraph, paragraphIndex) =>
          this.wrapText(paragraph, styleName, width - 2 * PADDING_X).map(
            text => ({text, paragraphIndex}),
          ),
        )
        .map(({text, paragraphIndex}, lineIndex) => ({
          text,
          styleName,
          x: MARGIN + offset + PADDING_X,
          top: lineIndex * LINE_HEIGHT + paragraphIndex * PARAGRAPH_GAP,
        }));
    const lines = [
      ...layOutCell(joinNumbersToUnits(name), 'name', 0, NAME_COLUMN_WIDTH),
      ...details.flatMap((text, index) =>
        layOutCell(
          text,
          'body',
          NAME_COLUMN_WIDTH + index * detailWidth,
          detailWidth,
        ),
      ),
    ];
    return sortBy(lines, ['top']);
  }

  private writeHeading(text: string, colorName: IconColorName): void {
    const {start, stroke} = iconColors[colorName];
    this.drawBand(HEADING_HEIGHT, start);
    this.drawLine(
      this.page,
      text,
      {...TEXT_STYLES.heading, color: stroke},
      MARGIN + PADDING_X,
      this.cursorY + PADDING_Y - 1,
    );
    this.cursorY += HEADING_HEIGHT;
  }

  private writeRow(lines: CellLine[], continueOnNewPage: () => void): void {
    this.cursorY += PADDING_Y;
    lines.forEach(({text, styleName, x, top}, index) => {
      this.cursorY += top - (lines[index - 1]?.top ?? 0);
      if (!this.hasSpace(LINE_HEIGHT)) {
        continueOnNewPage();
      }
      this.drawLine(this.page, text, TEXT_STYLES[styleName], x, this.cursorY);
    });
    this.cursorY += LINE_HEIGHT + PADDING_Y;
    this.drawBand(1, colors.trackStrong);
  }

  private drawBand(height: number, color: string): void {
    this.page.drawRectangle({
      x: MARGIN,
      y: PAGE_HEIGHT - this.cursorY - height,
      width: CONTENT_WIDTH,
      height,
      color: colorString(color).rgb,
    });
  }

  /** Returns the paragraph's height. */
  private drawParagraph(
    page: PDFPage,
    text: string,
    styleName: StyleName,
    top: number,
  ): number {
    const lineHeight = TEXT_STYLES[styleName].size * LINE_SPACING;
    const lines = this.wrapText(text, styleName, CONTENT_WIDTH);
    lines.forEach((line, index) =>
      this.drawLine(
        page,
        line,
        TEXT_STYLES[styleName],
        MARGIN,
        top + index * lineHeight,
      ),
    );
    return lines.length * lineHeight;
  }

  private drawLine(
    page: PDFPage,
    line: string,
    {weight, size, color}: TextStyle,
    x: number,
    top: number,
  ): void {
    page.drawText(line, {
      x,
      y: PAGE_HEIGHT - top - size,
      size,
      font: this.typefaces[weight].font,
      color: colorString(color).rgb,
    });
  }
}
