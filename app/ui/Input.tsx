import type {Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {makeStyles, TARGET, TYPE, useColors} from '../styles';
import {Text} from './Text';
import {useMostGrowth} from './textSize';

const MOST_LINES = 6;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
}

/** A bare text box for the kit's fields to frame. A multiline one grows with its text. */
export function Input({label, ...props}: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      {props.multiline && (
        // An unseen copy of the text gives the box its height.
        <Text
          aria-hidden
          variant="row"
          numberOfLines={MOST_LINES}
          style={[styles.input, styles.sizer]}>
          {`${props.value || (props.placeholder ?? '')} `}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={useMostGrowth()}
        placeholderTextColor={colors.muted}
        selectionColor={colors.action}
        {...props}
        style={[
          styles.input,
          props.multiline && [TYPE.row, StyleSheet.absoluteFill],
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {flex: 1},
  input: {
    minHeight: TARGET,
    paddingTop: 11,
    paddingBottom: 11,
    fontSize: TYPE.row.fontSize,
    letterSpacing: TYPE.row.letterSpacing,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sizer: {opacity: 0},
}));
