import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {colors, useFontStyle, type ColorName, type TextVariant} from '../theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

// Beyond these factors of the system text size, one word no longer fits across a phone.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  caption: 1,
  title: 1.3,
  display: 1.1,
};

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
    style={[
      useFontStyle(variant),
      {color: colors[color], textAlign: align},
      style,
    ]}
    {...textProps}
  />
);
