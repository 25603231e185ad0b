import {createContext, useContext} from 'react';

export const fonts = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

type FontStyle = {fontFamily: string; fontSize: number; lineHeight: number};

const textVariants = {
  /** Only for tab labels and chart axes. */
  caption: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 20, lineHeight: 26},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26},
  lead: {fontFamily: fonts.regular, fontSize: 24, lineHeight: 32},
  itemTitle: {fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28},
  sectionTitle: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 32},
  title: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 40},
  display: {fontFamily: fonts.bold, fontSize: 52, lineHeight: 60},
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof textVariants;

export const textScales = {large: 1, xlarge: 1.2} as const;

export const TextScaleContext = createContext<number>(textScales.large);

/** Applies the in-app text size. The system text size applies on top of the result. */
export const useFontStyle = (variant: TextVariant): FontStyle => {
  const textScale = useContext(TextScaleContext);
  // Four enlarged tab labels do not fit in 360 points.
  const scale = variant === 'caption' ? 1 : textScale;
  const {fontFamily, fontSize, lineHeight} = textVariants[variant];
  return {
    fontFamily,
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
};
