export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const RADIUS = {
  tag: 8,
  field: 12,
  card: 16,
  sheet: 20,
  pill: 999,
} as const;

/** The least that a thumb can hit. */
export const TARGET = 44;

export const SHADOW = {
  card: '0 1px 3px #00000012',
  floating: '0 2px 10px #0000002B',
} as const;
