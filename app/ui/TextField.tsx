import {useState} from 'react';
import {View} from 'react-native';
import {makeStyles, RADIUS, SPACE} from '../styles';
import {FieldError} from './FieldError';
import {LabelledInput, type LabelledInputProps} from './LabelledInput';

interface Props extends Omit<LabelledInputProps, 'onFocus' | 'onBlur'> {
  error?: string;
  onBlur?(): void;
}

export function TextField({error, onBlur, ...input}: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}>
        <LabelledInput
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
        />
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
}));
