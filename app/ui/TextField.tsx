import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../styles';
import {FieldBox} from './FieldBox';
import {FieldError} from './FieldError';
import {LabelledInput, type LabelledInputProps} from './LabelledInput';

interface Props extends Omit<LabelledInputProps, 'onFocus' | 'onBlur'> {
  error?: string;
}

export function TextField({error, ...input}: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <FieldBox focused={focused} wrong={Boolean(error)}>
        <LabelledInput
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </FieldBox>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACE.xs},
});
