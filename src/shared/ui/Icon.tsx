import type {ComponentType, ReactNode} from 'react';
import {View} from 'react-native';
import {colors, sizes, type ColorName} from '../theme';

export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
}>;

type IconProps = {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
};

/** Decorative: the text or the control beside it carries the name. */
export const Icon = ({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  strokeWidth = 2.2,
}: IconProps): ReactNode => (
  <View aria-hidden>
    <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
  </View>
);
