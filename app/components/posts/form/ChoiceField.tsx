import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip, FieldError, Text} from '../../../ui';
import {FieldAnchor} from './FieldAnchor';

interface Props<Value> {
  name: string;
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
}

export function ChoiceField<Value extends string>({
  name,
  label,
  options,
  labelOf,
}: Props<Value>) {
  const {field, fieldState} = useController({name});
  return (
    <FieldAnchor ref={field.ref}>
      <View style={styles.field}>
        <Text variant="label">{label}</Text>
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          {options.map(option => (
            <Chip
              key={option}
              label={labelOf(option)}
              selected={option === field.value}
              style={styles.chip}
              onPress={() => field.onChange(option)}
            />
          ))}
        </View>
        <FieldError message={fieldState.error?.message} />
      </View>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: {gap: 2},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  chip: {flexGrow: 1},
});
