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
  /** For chips that stretch to share one row. */
  snug?: boolean;
}

/** A slim pill inside a full-height target, so rows of chips need no gap. */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  kind = selected ? 'solid' : 'outline',
  tone = 'action',
  snug,
  style,
  ...props
}: Props) {
  const {surface, ink} = useControlLook(kind, tone);
  // A border takes the odd point, so that choosing a chip moves no other.
  const paddingHorizontal =
    (snug ? SPACE.xs : SPACE.md) + (kind === 'outline' ? 0 : 1);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={[styles.target, style]}>
      <View style={[styles.pill, {paddingHorizontal}, surface]}>
        {icon && <Icon name={icon} size={snug ? 13 : 15} color={ink} grows />}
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
    gap: SPACE.xs,
    minHeight: 36,
    borderRadius: RADIUS.pill,
  },
});
