import {useController} from 'react-hook-form';
import {foodKindSchema} from '../../../../contract/events';
import {makeStyles, RADIUS, SPACE} from '../../../styles';
import {FieldError, Icon, Text, Touchable} from '../../../ui';
import {ChoiceField} from '../../posts/form/ChoiceField';
import {FieldAnchor} from '../../posts/form/FieldAnchor';
import {FOOD_KIND_LABELS} from '../labels';
import type {EventFormValues} from './eventValues';

function FoodConfirmation() {
  const styles = useStyles();
  const {field, fieldState} = useController<EventFormValues, 'food_confirmed'>({
    name: 'food_confirmed',
  });
  return (
    <FieldAnchor ref={field.ref}>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        style={styles.row}
        onPress={() => field.onChange(!field.value)}>
        <Icon
          name={field.value ? 'checkbox' : 'square-outline'}
          size={24}
          color="green"
        />
        <Text variant="detail">
          I confirm it’s only garden produce or sealed pantry food: nothing
          cooked or opened.
        </Text>
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </FieldAnchor>
  );
}

export function FoodFields() {
  return (
    <>
      <ChoiceField
        name="food_kind"
        label="What kind of food?"
        options={foodKindSchema.options}
        labelOf={kind => FOOD_KIND_LABELS[kind]}
      />
      <FoodConfirmation />
    </>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.greenTint,
  },
}));
