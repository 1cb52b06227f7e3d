import type {ViewStyle} from 'react-native';
import {SHADOW, useColors, type ColorName, type Tone} from '../styles';

/** `floating` is for a control over a map or a photo. */
export type ControlKind = 'solid' | 'tinted' | 'outline' | 'floating' | 'plain';

/** The ground of a button, chip or badge, and the colour of what is written on it. */
export function useControlLook(
  kind: ControlKind,
  tone: Tone,
): {surface: ViewStyle; ink: ColorName} {
  const colors = useColors();
  const backgroundColor = colors.surface;
  switch (kind) {
    case 'solid':
      return {surface: {backgroundColor: colors[tone]}, ink: 'onSolid'};
    case 'tinted':
      return {surface: {backgroundColor: colors[`${tone}Tint`]}, ink: tone};
    case 'outline':
      return {
        surface: {backgroundColor, borderWidth: 1, borderColor: colors.border},
        ink: 'text',
      };
    case 'floating':
      return {
        surface: {backgroundColor, boxShadow: SHADOW.floating},
        ink: 'text',
      };
    case 'plain':
      return {surface: {}, ink: tone === 'neutral' ? 'text' : tone};
  }
}
