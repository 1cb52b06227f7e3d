import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles';
import {FieldError, Icon, PINNED_GROWTH, Text, Touchable} from '../../ui';
import {AreaPreview} from './AreaPreview';
import {PlacePicker} from './PlacePicker';
import {emptyRow, filledRow} from './placeRow';
import {useOrigin} from './useOrigin';
import {useSelfFillingPlace, type PlaceInput} from './useSelfFillingPlace';

const NOTES = {
  exact: 'Everyone will see this spot and its address.',
  area: 'Neighbours will see only the area and its suburb.',
};

interface Props extends PlaceInput {
  /** How much of the place others will see. Null until that is chosen. */
  shown: keyof typeof NOTES | null;
  error?: string;
}

/** A form's row for where something is. */
export function PlaceField({shown, error, ...input}: Props) {
  const {value, addressRequired, onChange} = input;
  const {point, source} = useOrigin();
  const {located, fix, names} = useSelfFillingPlace(input);
  const [picking, setPicking] = useState(false);
  const address = value?.address || (names.data?.address ?? '');
  const row = value
    ? filledRow(value, address, source === 'device' ? point : null)
    : emptyRow(located);

  return (
    <View>
      <Touchable
        aria-label={`${row.action} location: ${row.label}. ${row.hint}`}
        style={styles.row}
        onPress={() => setPicking(true)}>
        <Icon name={row.icon} size={22} color={row.tone} />
        <View style={styles.words}>
          <Text strong numberOfLines={3}>
            {row.label}
          </Text>
          <Text variant="detail" color="muted">
            {row.hint}
          </Text>
        </View>
        <Text
          variant="label"
          color="action"
          maxFontSizeMultiplier={PINNED_GROWTH}>
          {row.action}
        </Text>
      </Touchable>
      <FieldError message={error} />
      {value && shown === 'area' && (
        <AreaPreview point={value} suburb={names.data?.public_suburb} />
      )}
      <PlacePicker
        visible={picking}
        title="Choose the spot"
        initial={value ?? (fix && {...fix, address: ''})}
        note={shown ? NOTES[shown] : undefined}
        addressRequired={addressRequired}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: {flex: 1},
});
