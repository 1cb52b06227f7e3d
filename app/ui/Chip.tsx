import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, type Tone} from '../styles';
import {useControlLook, type ControlKind} from './controlLook';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes it a choice: a radio button, unless `role` says `checkbox`. */
  selected?: boolean;
  kind?: ControlKind;
  tone?: Tone;
}

/** A slim pill inside a full-height target, so rows of chips need no gap. */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  kind = selected ? 'solid' : 'outline',
  tone = 'action',
  style,
  ...props
}: Props) {
  const {surface, ink} = useControlLook(kind, tone);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={[styles.target, style]}>
      <View
        style={[styles.pill, kind === 'outline' && styles.bordered, surface]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: SPACE.md + 1,
    borderRadius: RADIUS.pill,
  },
  // The border takes the odd point, so choosing a chip moves no other.
  bordered: {paddingHorizontal: SPACE.md},
});
