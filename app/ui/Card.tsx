import {View, type ViewProps} from 'react-native';
import {makeStyles, RADIUS, SHADOW} from '../styles';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): void;
}

export function Card({onPress, style, ...props}: Props) {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable {...props} style={cardStyle} onPress={onPress} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
