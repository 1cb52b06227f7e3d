import {View} from 'react-native';
import {makeStyles, RADIUS, SPACE} from '../../../styles';

const WIDTHS = ['62%', '48%', '70%', '35%'] as const;

export function BubblesSkeleton() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.frame}>
      {WIDTHS.map((width, index) => (
        <View
          key={width}
          style={[styles.bubble, index % 2 === 1 && styles.own, {width}]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {gap: SPACE.sm, padding: SPACE.lg},
  bubble: {
    height: 38,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.divider,
  },
  own: {alignSelf: 'flex-end'},
}));
