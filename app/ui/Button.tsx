import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADIUS, SPACE, useColors, type Tone} from '../styles';
import {useControlLook, type ControlKind} from './controlLook';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: ControlKind;
  tone?: Tone;
  small?: boolean;
  /** Shows progress and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'solid',
  tone = 'action',
  small,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const {surface, ink} = useControlLook(kind, tone);
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        !small && styles.large,
        kind === 'plain' && styles.plain,
        surface,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 17 : 20} color={ink} grows />
      )}
      <Text variant={small ? 'label' : 'heading'} color={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  large: {minHeight: 50},
  plain: {paddingHorizontal: 0},
});
