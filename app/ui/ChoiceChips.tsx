import {StyleSheet, View} from 'react-native';
import {Chip} from './Chip';
import {FieldError} from './FieldError';
import {Text} from './Text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | null | undefined;
  error?: string;
  onChange(value: Value): void;
}

/** A form's one-of-several choice. */
export function ChoiceChips<Value extends string | number>(
  props: Props<Value>,
) {
  const {label, options, labelOf, value, error, onChange} = props;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option}
            label={labelOf(option)}
            selected={option === value}
            style={styles.chip}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 2},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  chip: {flexGrow: 1},
});
