import {View, type ViewProps} from 'react-native';
import {makeStyles, RADIUS, SHADOW} from '../styles';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  /** For a card over a map. */
  floating?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): void;
}

export function Card({floating, onPress, style, ...props}: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, floating && styles.floating, style];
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
  floating: {boxShadow: SHADOW.floating},
}));
