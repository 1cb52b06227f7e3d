import {useState} from 'react';
import {View} from 'react-native';
import type {LengthLimit} from '../../contract/text';
import {makeStyles, RADIUS, SPACE} from '../styles';
import {FieldError} from './FieldError';
import {Inline} from './Inline';
import {Input, type InputProps} from './Input';
import {LengthCounter} from './LengthCounter';
import {Text} from './Text';

interface Props extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  /** Shows a counter. */
  limit?: LengthLimit;
  error?: string;
  onBlur?(): void;
}

/** The label sits before one line of text, or above several. */
export function TextField({limit, error, onBlur, ...input}: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const label = (
    <Text
      aria-hidden
      variant={input.multiline ? 'detail' : 'body'}
      color="muted"
      style={input.multiline && styles.labelAbove}>
      {input.label}
    </Text>
  );
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}>
        {input.multiline && label}
        <Inline>
          {!input.multiline && label}
          <Input
            {...input}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
          />
          {limit && <LengthCounter value={input.value} max={limit.max} />}
        </Inline>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: {gap: SPACE.xs},
  box: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.action},
  wrong: {borderColor: colors.danger},
  labelAbove: {marginTop: SPACE.sm, marginBottom: -SPACE.sm},
}));
