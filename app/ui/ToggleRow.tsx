import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {makeStyles, RADIUS, SHADOW} from '../styles';
import {ListRow, type ListRowProps} from './ListRow';

const TRAVEL = 20;

interface Props extends Pick<
  ListRowProps,
  'label' | 'icon' | 'hint' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is one target for a thumb and for VoiceOver. */
export function ToggleRow({value, onChange, ...row}: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.knob, slide]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    width: 31 + TRAVEL,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.action},
  knob: {
    width: 27,
    height: 27,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.knob,
    boxShadow: SHADOW.floating,
  },
}));
