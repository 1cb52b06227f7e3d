import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {useColors, type ColorName} from '../styles';
import {useMostGrowth} from './textSize';

export type IconName = IoniconsIconName;

const MOST_GROWTH = 1.5;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the words beside it. */
  grows?: boolean;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({name, size = 20, color = 'text', grows = false}: Props) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      allowFontScaling={grows}
      maxFontSizeMultiplier={Math.min(useMostGrowth(), MOST_GROWTH)}
    />
  );
}
