import {tones, type ColorName} from '../theme';

/** `inverse`, `outline`, `translucent` and `inverseText` are for use on the gradient. */
export const buttonVariants = {
  primary: {foreground: 'textOnGradient', background: 'accent'},
  secondary: tones.accent,
  neutral: tones.neutral,
  danger: tones.danger,
  text: {foreground: 'accentText', background: 'transparent'},
  inverse: {foreground: 'text', background: 'surface'},
  outline: {foreground: 'textOnGradient', background: 'transparent'},
  translucent: {foreground: 'textOnGradient', background: 'surfaceOnGradient'},
  inverseText: {foreground: 'textOnGradient', background: 'transparent'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type ButtonVariant = keyof typeof buttonVariants;
