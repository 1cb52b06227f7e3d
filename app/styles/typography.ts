import type {TextStyle} from 'react-native';

export const TYPE = {
  display: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '800',
    letterSpacing: -0.8,
  },
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4},
  heading: {
    fontSize: 16,
    lineHeight: 21,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  row: {fontSize: 16, lineHeight: 21, letterSpacing: -0.2},
  body: {fontSize: 15, lineHeight: 20, letterSpacing: -0.15},
  label: {
    fontSize: 14,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: -0.15,
  },
  detail: {fontSize: 13, lineHeight: 18, letterSpacing: -0.05},
  tag: {fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: -0.05},
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
