import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {useColors, type ColorName} from '../styles';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({name, size = 20, color = 'text'}: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
  );
}
