import {breakTextIntoLines, type PDFFont} from '@cantoo/pdf-lib';
import {memoize, sumBy} from 'es-toolkit';
import {convertToPrintable, type CharacterSet} from './printableText';

/** An embedded font that measures and wraps text. */
export class PdfTypeface {
  readonly characterSet: CharacterSet;

  // Shaping is slow without a JIT. pdf-lib applies no kerning, so character widths add up.
  private readonly getUnitWidth = memoize((character: string) =>
    this.font.widthOfTextAtSize(character, 1),
  );

  constructor(readonly font: PDFFont) {
    this.characterSet = new Set(font.getCharacterSet());
  }

  measureText(text: string, size: number): number {
    return size * sumBy([...text], character => this.getUnitWidth(character));
  }

  /** Returns printable lines. A word that is wider than `maxWidth` is broken between letters. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    const measureWidth = (part: string) => this.measureText(part, size);
    return breakTextIntoLines(
      convertToPrintable(text, this.characterSet),
      [' '],
      maxWidth,
      measureWidth,
    )
      .map(line => line.trim())
      .flatMap(line =>
        measureWidth(line) > maxWidth
          ? breakTextIntoLines(line, [''], maxWidth, measureWidth)
          : [line],
      );
  }
}
