export const spacing = {
  tiny: 4,
  small: 8,
  gap: 12,
  gutter: 16,
  card: 20,
  section: 28,
} as const;

export const radii = {
  tile: 18,
  field: 20,
  card: 28,
  /** Half of the tallest control, so that a label on two lines keeps a pill shape. */
  pill: 38,
} as const;

export const sizes = {
  control: 56,
  mainButton: 64,
  heroButton: 76,
  icon: 26,
  iconTile: 52,
  border: 2,
} as const;

export const shadows = {
  raised: '0 8px 24px rgba(29, 26, 73, 0.12)',
  aboveContent: '0 -14px 16px -10px rgba(29, 26, 73, 0.45)',
} as const;
