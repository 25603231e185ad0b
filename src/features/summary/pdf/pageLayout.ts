import {PageSizes} from '@cantoo/pdf-lib';
import {colors} from '../../../shared/theme';

// All lengths are in points.
const PAGE_WIDTH = PageSizes.A4[0];
export const PAGE_HEIGHT = PageSizes.A4[1];
export const MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - MARGIN - 40;
export const PADDING_X = 8;
export const PADDING_Y = 5;
export const PARAGRAPH_GAP = 5;
export const TABLE_GAP = 12;
export const HEADING_HEIGHT = 32;
export const NAME_COLUMN_WIDTH = 182;
export const LINE_SPACING = 1.25;

export type TextStyle = {
  weight: 'regular' | 'bold';
  size: number;
  color: string;
};

export const TEXT_STYLES = {
  title: {weight: 'bold', size: 28, color: colors.text},
  heading: {weight: 'bold', size: 19, color: colors.accentText},
  name: {weight: 'bold', size: 16, color: colors.text},
  body: {weight: 'regular', size: 16, color: colors.text},
  note: {weight: 'regular', size: 14, color: colors.textSecondary},
  footer: {weight: 'regular', size: 12, color: colors.textSecondary},
} satisfies Record<string, TextStyle>;

export const LINE_HEIGHT = TEXT_STYLES.body.size * LINE_SPACING;
export const MAX_UNSPLIT_ROW_HEIGHT = CONTENT_BOTTOM / 2;

export type StyleName = keyof typeof TEXT_STYLES;
