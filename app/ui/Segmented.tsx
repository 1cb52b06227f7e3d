import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {PINNED_GROWTH} from './textSize';
import {Touchable} from './Touchable';

interface Props<Value> {
  label: string;
  /** An option with an icon shows only that. */
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value;
  /** For a control over a map. */
  floating?: boolean;
  /** Fills the row. Without this it is as wide as its options. */
  wide?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>(props: Props<Value>) {
  const {label, options, value, floating, wide, style, onChange} = props;
  const styles = useStyles();
  const chosenStyle = floating ? styles.tinted : styles.raised;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, floating && styles.floating, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        const color = chosen ? 'action' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            style={[styles.target, wide && styles.wide]}
            onPress={() => onChange(option.value)}>
            <View
              style={[
                styles.segment,
                wide && styles.wide,
                chosen && chosenStyle,
              ]}>
              {option.icon ? (
                <Icon name={option.icon} color={color} />
              ) : (
                <Text
                  variant="label"
                  color={color}
                  maxFontSizeMultiplier={PINNED_GROWTH}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.card - 1,
    backgroundColor: colors.divider,
  },
  floating: {backgroundColor: colors.surface, boxShadow: SHADOW.floating},
  target: {flexDirection: 'row', padding: 3},
  wide: {flexGrow: 1},
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md - 1,
    borderRadius: RADIUS.field,
  },
  raised: {backgroundColor: colors.surface, boxShadow: SHADOW.card},
  tinted: {backgroundColor: colors.actionTint},
}));
