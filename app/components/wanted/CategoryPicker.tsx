import {Picker} from '@react-native-picker/picker';
import {useController} from 'react-hook-form';
import {categorySchema, type Category} from '../../../contract/posts';
import {makeStyles, TARGET, TYPE} from '../../styles';
import {CATEGORIES, FieldBox, FieldError, Text} from '../../ui';
import {FieldAnchor} from '../posts/form/FieldAnchor';

// A wheel always rests on a row, so the first stands for no choice.
const UNCHOSEN = '';

export function CategoryPicker() {
  const styles = useStyles();
  const {field, fieldState} = useController<{category: Category | null}>({
    name: 'category',
  });
  return (
    <FieldAnchor ref={field.ref}>
      <Text variant="label">Category</Text>
      <FieldBox wrong={fieldState.invalid} style={styles.box}>
        <Picker<Category | typeof UNCHOSEN>
          accessibilityLabel="Category"
          selectedValue={field.value ?? UNCHOSEN}
          style={styles.picker}
          itemStyle={styles.wheel}
          onValueChange={category => field.onChange(category || null)}>
          <Picker.Item label="Choose a category" value={UNCHOSEN} />
          {categorySchema.options.map(category => (
            <Picker.Item
              key={category}
              label={CATEGORIES[category].label}
              value={category}
            />
          ))}
        </Picker>
      </FieldBox>
      <FieldError message={fieldState.error?.message} />
    </FieldAnchor>
  );
}

const useStyles = makeStyles(colors => {
  const ink = {
    fontFamily: 'System',
    fontSize: TYPE.row.fontSize,
    color: colors.text,
  };
  return {
    box: {paddingHorizontal: 10, overflow: 'hidden'},
    picker: {
      ...ink,
      minHeight: TARGET,
      borderWidth: 0,
      backgroundColor: colors.surface,
    },
    wheel: {...ink, height: 3 * TARGET},
  };
});
