export const colors = {
  text: '#1D1A49',
  textSecondary: '#4A4772',
  textOnGradient: '#FFFFFF',
  background: '#F7F6FB',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBF5',
  track: '#E8E7F2',
  trackStrong: '#D8D6EA',
  fieldBorder: '#8884AD',
  accent: '#0B57A4',
  accentText: '#0A4888',
  accentSurface: '#E3EFFC',
  success: '#04553F',
  successSurface: '#D9F7EC',
  warning: '#6E4100',
  warningSurface: '#FFF0CF',
  danger: '#96122E',
  dangerSurface: '#FFE0E3',
  surfaceOnGradient: 'rgba(29, 26, 73, 0.38)',
  borderOnGradient: 'rgba(255, 255, 255, 0.65)',
  backdrop: 'rgba(29, 26, 73, 0.6)',
  viewerBackground: '#14122F',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export type Gradient = {start: string; end: string};

export const gradients = {
  primary: {start: '#5F2DB8', end: '#0B57A4'},
  chart: {start: '#7A3FD8', end: '#1673D1'},
} as const;

export const iconColors = {
  rose: {start: '#FFE0E3', end: '#FFB8C1', stroke: '#96122E'},
  amber: {start: '#FFF0CF', end: '#FFD68A', stroke: '#6E4100'},
  mint: {start: '#D9F7EC', end: '#9FE6CF', stroke: '#04553F'},
  sky: {start: '#DDEEFF', end: '#AED4FB', stroke: '#0A4888'},
  violet: {start: '#E9E2FF', end: '#C9BAFB', stroke: '#47209A'},
  peach: {start: '#FFE8D9', end: '#FFC7A3', stroke: '#7E3300'},
} as const;

export type IconColorName = keyof typeof iconColors;

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

/** Each pair has a contrast ratio of at least 7:1. */
export const tones: Record<
  Tone,
  {foreground: ColorName; background: ColorName}
> = {
  accent: {foreground: 'accentText', background: 'accentSurface'},
  success: {foreground: 'success', background: 'successSurface'},
  warning: {foreground: 'warning', background: 'warningSurface'},
  danger: {foreground: 'danger', background: 'dangerSurface'},
  neutral: {foreground: 'text', background: 'surfaceMuted'},
};
