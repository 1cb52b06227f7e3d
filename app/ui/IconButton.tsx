import {StyleSheet} from 'react-native';
import {RADIUS, TARGET, type ColorName, type Tone} from '../styles';
import {useControlLook, type ControlKind} from './controlLook';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What VoiceOver says. */
  label: string;
  kind?: ControlKind;
  tone?: Tone;
  iconColor?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  kind = 'plain',
  tone = kind === 'plain' ? 'neutral' : 'action',
  iconColor,
  size = TARGET,
  style,
  ...props
}: Props) {
  const {surface, ink} = useControlLook(kind, tone);
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, {width: size, height: size}, surface, style]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={iconColor ?? ink}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
