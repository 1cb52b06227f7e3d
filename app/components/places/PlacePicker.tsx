import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  addressedPlaceSchema,
  placeSchema,
  type Place,
} from '../../../contract/places';
import {explain} from '../../services/api/errors';
import {SPACE} from '../../styles';
import {Button, FieldError, Sheet, Text, TextField} from '../../ui';
import {PlaceFinder} from './PlaceFinder';
import {useOrigin} from './useOrigin';
import {usePin} from './usePin';

interface FormProps {
  initial: Place | null;
  /** Says who will see the place. */
  note?: string;
  confirmLabel?: string;
  addressRequired?: boolean;
  /** The picker stays open until a promise resolves, and shows its failure. */
  onPick(place: Place): unknown;
  onClose(): void;
}

function PlaceForm(props: FormProps) {
  const {initial, note, confirmLabel = 'Use this spot'} = props;
  const {point: origin} = useOrigin();
  const pin = usePin(initial ?? (origin && {...origin, address: ''}));
  const [search, setSearch] = useState('');
  const [tried, setTried] = useState(false);
  const schema = props.addressRequired ? addressedPlaceSchema : placeSchema;
  const place = schema.safeParse({...pin.point, address: pin.address});
  const fault = place.error?.issues.find(({path}) => path[0] === 'address');
  const picking = useMutation({
    mutationFn: async (picked: Place) => props.onPick(picked),
    onSuccess: () => props.onClose(),
    meta: {showsOwnError: true},
  });

  return (
    <>
      <PlaceFinder
        pin={pin}
        tone="action"
        search={search}
        onSearch={setSearch}
      />
      {!search.trim() && (
        <View style={styles.foot}>
          <TextField
            label="Address"
            placeholder={pin.lookingUp ? 'Looking it up…' : 'Number and street'}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            value={pin.address}
            error={tried ? fault?.message : undefined}
            onChangeText={pin.typeAddress}
          />
          {note ? (
            <Text variant="detail" color="muted">
              {note}
            </Text>
          ) : null}
          {picking.isError && <FieldError message={explain(picking.error)} />}
          <Button
            label={confirmLabel}
            disabled={!pin.point || picking.isSuccess}
            busy={picking.isPending}
            onPress={() =>
              place.success ? picking.mutate(place.data) : setTried(true)
            }
          />
        </View>
      )}
    </>
  );
}

interface Props extends FormProps {
  visible: boolean;
  title: string;
}

export function PlacePicker({visible, title, ...form}: Props) {
  return (
    <Sheet tall visible={visible} title={title} onClose={form.onClose}>
      <PlaceForm {...form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  foot: {gap: 10, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
});
