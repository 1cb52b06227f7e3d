import {capitalize} from 'es-toolkit';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {TEXT_LIMITS} from '../../../../contract/limits';
import {makeStyles, SPACE} from '../../../styles';
import {
  FieldBox,
  FieldError,
  Inline,
  Input,
  LabelledInput,
  LengthCounter,
} from '../../../ui';

type Values = Record<'title' | 'description' | 'note', string>;

interface Props {
  titlePlaceholder: string;
  /** What the longer text is called. */
  name?: 'description' | 'note';
}

/** A post's title and its optional longer text, in one box. */
export function TitleFields({titlePlaceholder, name = 'description'}: Props) {
  const styles = useStyles();
  const title = useController<Values>({name: 'title'});
  const more = useController<Values>({name});
  const [focused, setFocused] = useState(false);
  const wrong = title.fieldState.invalid || more.fieldState.invalid;

  const inputOf = ({field}: typeof title) => ({
    ref: field.ref,
    label: capitalize(field.name),
    value: field.value,
    onChangeText: field.onChange,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  });

  return (
    <View style={styles.fields}>
      <FieldBox focused={focused} wrong={wrong}>
        <View style={styles.title}>
          <LabelledInput
            {...inputOf(title)}
            limit={TEXT_LIMITS.title}
            placeholder={titlePlaceholder}
            enterKeyHint="done"
          />
        </View>
        <Inline>
          <Input
            {...inputOf(more)}
            multiline
            placeholder={`Add a ${name} (optional)`}
          />
          <LengthCounter
            value={more.field.value}
            max={TEXT_LIMITS.description.max}
          />
        </Inline>
      </FieldBox>
      <FieldError message={title.fieldState.error?.message} />
      <FieldError message={more.fieldState.error?.message} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fields: {gap: SPACE.xs, marginVertical: 2},
  title: {borderBottomWidth: 1, borderBottomColor: colors.divider},
}));
