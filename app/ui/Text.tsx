import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {TYPE, useColors, type ColorName, type TypeVariant} from '../styles';
import {useMostGrowth} from './textSize';

/** Titles grow less than small print, as iOS’s own do. */
const LARGEST_FONT_SIZE = 36;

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
  const mostGrowth = Math.min(
    useMostGrowth(),
    LARGEST_FONT_SIZE / TYPE[variant].fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth}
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
