import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {TYPE, useColors, type ColorName, type TypeVariant} from '../styles';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  strong?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centred,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.base,
        styles[variant],
        strong && styles.strong,
        centred && styles.centred,
        {color: colors[color]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  base: {flexShrink: 1},
  strong: {fontWeight: '600'},
  centred: {textAlign: 'center'},
});
