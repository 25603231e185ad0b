import {
  colorString,
  PageSizes,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';
import {range} from 'es-toolkit';
import {i18n} from '../../../shared/i18n';
import {colors, type ColorName} from '../../../shared/theme';
import {joinNumbersToUnits} from '../../medicines/formatDose';
import type {Table} from '../summaryDocument';
import type {PdfTypeface} from './PdfTypeface';

// All lengths are in points.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 36;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CONTENT_BOTTOM = PAGE_HEIGHT - MARGIN - 40;
const PADDING_X = 8;
const PADDING_Y = 5;
const TABLE_GAP = 12;
const HEADING_HEIGHT = 32;
const NAME_COLUMN_WIDTH = 182;
const LINE_SPACING = 1.25;

type TextStyle = {weight: 'regular' | 'bold'; size: number; color: ColorName};

const TEXT_STYLES = {
  title: {weight: 'bold', size: 28, color: 'text'},
  heading: {weight: 'bold', size: 19, color: 'accentText'},
  name: {weight: 'bold', size: 16, color: 'text'},
  body: {weight: 'regular', size: 16, color: 'text'},
  note: {weight: 'regular', size: 14, color: 'textSecondary'},
  footer: {weight: 'regular', size: 12, color: 'textSecondary'},
} satisfies Record<string, TextStyle>;

const LINE_HEIGHT = TEXT_STYLES.body.size * LINE_SPACING;
const MAX_UNSPLIT_ROW_HEIGHT = CONTENT_BOTTOM / 2;

type StyleName = keyof typeof TEXT_STYLES;
type Cell = {lines: string[]; styleName: StyleName; x: number};

const getColor = (name: ColorName) => colorString(colors[name]).rgb;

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
  writeTable({heading, rows}: Table): void {
    const continueOnNewPage = () => {
      this.addPage();
      this.writeHeading(i18n.t('summary:pdf.continued', {heading}));
    };
    rows.forEach((row, rowIndex) => {
      const cells = this.layOutCells(row);
      const lineCount = Math.max(...cells.map(cell => cell.lines.length));
      const minHeight = Math.min(
        lineCount * LINE_HEIGHT + 2 * PADDING_Y,
        MAX_UNSPLIT_ROW_HEIGHT,
      );
      if (rowIndex === 0) {
        this.cursorY += TABLE_GAP;
        if (!this.hasSpace(HEADING_HEIGHT + minHeight)) {
          this.addPage();
        }
        this.writeHeading(heading);
      } else if (!this.hasSpace(minHeight)) {
        continueOnNewPage();
      }
      this.writeRow(cells, lineCount, continueOnNewPage);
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

  private layOutCells([name = '', ...details]: string[]): Cell[] {
    const detailWidth = (CONTENT_WIDTH - NAME_COLUMN_WIDTH) / details.length;
    const createCell = (
      text: string,
      styleName: StyleName,
      offset: number,
      width: number,
    ): Cell => ({
      lines: this.wrapText(text, styleName, width - 2 * PADDING_X),
      styleName,
      x: MARGIN + offset + PADDING_X,
    });
    return [
      createCell(joinNumbersToUnits(name), 'name', 0, NAME_COLUMN_WIDTH),
      ...details.map((text, index) =>
        createCell(
          text,
          'body',
          NAME_COLUMN_WIDTH + index * detailWidth,
          detailWidth,
        ),
      ),
    ];
  }

  private writeHeading(text: string): void {
    this.drawBand(HEADING_HEIGHT, 'accentSurface');
    this.drawLine(
      this.page,
      text,
      'heading',
      MARGIN + PADDING_X,
      this.cursorY + PADDING_Y - 1,
    );
    this.cursorY += HEADING_HEIGHT;
  }

  private writeRow(
    cells: Cell[],
    lineCount: number,
    continueOnNewPage: () => void,
  ): void {
    this.cursorY += PADDING_Y;
    for (const lineIndex of range(lineCount)) {
      if (!this.hasSpace(LINE_HEIGHT)) {
        continueOnNewPage();
      }
      for (const {lines, styleName, x} of cells) {
        const line = lines[lineIndex];
        if (line) {
          this.drawLine(this.page, line, styleName, x, this.cursorY);
        }
      }
      this.cursorY += LINE_HEIGHT;
    }
    this.cursorY += PADDING_Y;
    this.drawBand(1, 'trackStrong');
  }

  private drawBand(height: number, color: ColorName): void {
    this.page.drawRectangle({
      x: MARGIN,
      y: PAGE_HEIGHT - this.cursorY - height,
      width: CONTENT_WIDTH,
      height,
      color: getColor(color),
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
      this.drawLine(page, line, styleName, MARGIN, top + index * lineHeight),
    );
    return lines.length * lineHeight;
  }

  private drawLine(
    page: PDFPage,
    line: string,
    styleName: StyleName,
    x: number,
    top: number,
  ): void {
    const {weight, size, color} = TEXT_STYLES[styleName];
    page.drawText(line, {
      x,
      y: PAGE_HEIGHT - top - size,
      size,
      font: this.typefaces[weight].font,
      color: getColor(color),
    });
  }
}
