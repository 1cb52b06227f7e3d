import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {
  locationTypeSchema,
  type Item,
  type LocationType,
} from '../../../../contract/items';
import {makeStyles, RADIUS, SPACE, useColors} from '../../../styles';
import {
  Columns,
  confirm,
  FieldError,
  Icon,
  Inline,
  Text,
  Touchable,
} from '../../../ui';
import {FieldAnchor} from '../../posts/form/FieldAnchor';
import {lifeOf, LOCATION_TYPES} from '../labels';
import type {ItemValues} from './itemValues';

const QUESTION = 'Where is it?';

const CHOICES = {
  kerb: {label: 'On the kerb', shows: 'Exact spot shown'},
  home: {label: 'From my home', shows: 'Area only'},
};

function askToReveal({reserved}: Item, onConfirm: () => void) {
  const release = reserved ? ' Its reservation will be released.' : '';
  confirm({
    title: 'Put it on the kerb?',
    message: `Everyone will see the exact spot, and the post will end within ${lifeOf('kerb')}.${release}`,
    confirmLabel: 'Show the exact spot',
    cancelLabel: 'Keep it private',
    onConfirm,
  });
}

function Choice({
  type,
  selected,
  onPress,
}: {
  type: LocationType;
  selected: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  const colors = useColors();
  const {icon, tone} = LOCATION_TYPES[type];
  const chosenLook = {
    borderColor: colors[tone],
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.choice, selected && chosenLook]}
      onPress={onPress}>
      <Inline gap={6}>
        <Icon name={icon} size={17} color={tone} />
        <Text color={tone} strong>
          {CHOICES[type].label}
        </Text>
      </Inline>
      <Inline gap={0} style={styles.foot}>
        <View style={styles.terms}>
          <Text variant="detail">{CHOICES[type].shows}</Text>
          <Text variant="detail" color="muted">
            {lifeOf(type)}
          </Text>
        </View>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={selected ? tone : 'muted'}
        />
      </Inline>
    </Touchable>
  );
}

/** `edited` is the item as it stands, when the form is an edit. */
export function LocationTypeField({edited}: {edited?: Item}) {
  const {field, fieldState} = useController<ItemValues, 'location_type'>({
    name: 'location_type',
  });

  function choose(type: LocationType) {
    const revealsHome =
      edited?.location_type === 'home' &&
      field.value === 'home' &&
      type === 'kerb';
    if (revealsHome) {
      askToReveal(edited, () => field.onChange(type));
    } else {
      field.onChange(type);
    }
  }

  return (
    <FieldAnchor ref={field.ref}>
      <Text variant="label">{QUESTION}</Text>
      <Columns role="radiogroup" aria-label={QUESTION}>
        {locationTypeSchema.options.map(type => (
          <Choice
            key={type}
            type={type}
            selected={type === field.value}
            onPress={() => choose(type)}
          />
        ))}
      </Columns>
      <FieldError message={fieldState.error?.message} />
    </FieldAnchor>
  );
}

const useStyles = makeStyles(colors => ({
  choice: {
    flex: 1,
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  foot: {alignItems: 'flex-end'},
  terms: {flex: 1},
}));
