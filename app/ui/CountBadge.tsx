import {View} from 'react-native';
import {makeStyles, RADIUS, SPACE} from '../styles';
import {Text} from './Text';

const MOST_SHOWN = 99;

/** A number of unread things. It draws nothing for none. */
export function CountBadge({count}: {count: number}) {
  const styles = useStyles();
  return count > 0 ? (
    <View style={styles.badge}>
      <Text variant="tag" color="onSolid" maxFontSizeMultiplier={1.2}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 23,
    minHeight: 23,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.action,
  },
}));
