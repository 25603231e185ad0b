import type {PropsWithChildren, ReactNode} from 'react';
import Svg, {Ellipse, G, Path, Rect} from 'react-native-svg';
import type {MedicineForm} from '../../shared/api/types';
import {colors} from '../../shared/theme';
import type {IconComponent} from '../../shared/ui';

type GlyphProps = PropsWithChildren<{size?: number; color?: string}>;

const Glyph = ({size, color, children}: GlyphProps): ReactNode => (
  <Svg
    width={size}
    height={size}
    viewBox="0 0 24 24"
    fill={colors.surface}
    stroke={color}
    strokeWidth={1.8}
    strokeLinecap="round"
    strokeLinejoin="round"
  >
    {children}
  </Svg>
);

export const medicineGlyphs: Record<MedicineForm, IconComponent> = {
  // Drawn in perspective, since a circle with a diagonal reads as "forbidden".
  tablet: props => (
    <Glyph {...props}>
      <Path d="M3 10v4c0 3 4 5.2 9 5.2s9-2.2 9-5.2v-4" />
      <Ellipse cx={12} cy={10} rx={9} ry={5.2} />
      <Path d="m8 11.4 8-2.8" />
    </Glyph>
  ),
  capsule: props => (
    <Glyph {...props}>
      <G transform="rotate(-45 12 12)">
        <Rect x={1} y={7.5} width={22} height={9} rx={4.5} />
        <Path d="M12 7.5v9" />
      </G>
    </Glyph>
  ),
  syrup: props => (
    <Glyph {...props}>
      <Path d="M9.5 5.5v2C7 8.3 6 9.6 6 11.5V20a2 2 0 0 0 2 2h8a2 2 0 0 0 2-2v-8.5c0-1.9-1-3.2-3.5-4v-2" />
      <Rect x={8} y={2} width={8} height={3.5} rx={1} />
      <Path d="M12 12.5v5M9.5 15h5" />
    </Glyph>
  ),
  drops: props => (
    <Glyph {...props}>
      <Path d="M12 2.5c3.5 4.5 7 8 7 12.2a7 7 0 0 1-14 0C5 10.5 8.5 7 12 2.5Z" />
    </Glyph>
  ),
  injection: props => (
    <Glyph {...props}>
      <G transform="rotate(45 12 12)">
        <Rect x={8.5} y={5} width={7} height={14} rx={1.5} />
        <Path d="M12 19v6M12 5V1M9 1h6M6.5 5h11M8.5 10H12M8.5 14H12" />
      </G>
    </Glyph>
  ),
  inhaler: props => (
    <Glyph {...props}>
      <Rect x={6} y={2} width={6} height={6} rx={1.5} />
      <Path d="M4.5 6.5h9V14H20a1 1 0 0 1 1 1v5.5a1 1 0 0 1-1 1H9A4.5 4.5 0 0 1 4.5 17Z" />
      <Path d="M17 14v7.5" />
    </Glyph>
  ),
  other: props => (
    <Glyph {...props}>
      <Rect x={4.5} y={7} width={15} height={14} rx={3} />
      <Rect x={3.5} y={3} width={17} height={4.5} rx={1.5} />
      <Path d="M12 11.5v5.5M9.2 14.2h5.6" />
    </Glyph>
  ),
};
