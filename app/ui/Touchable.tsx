import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TARGET} from '../styles';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that a thumb can hit and that shows the press. */
export function Touchable({style, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TARGET, minWidth: TARGET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.5},
});
