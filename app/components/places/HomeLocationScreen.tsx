import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point} from '../../../contract/geo';
import {useChangeProfile} from '../../auth/me';
import type {ScreenProps} from '../../navigation/routes';
import {useOnline} from '../../services/useOnline';
import {SPACE} from '../../styles';
import {
  Button,
  confirm,
  Header,
  Icon,
  Inline,
  OfflineNotice,
  Screen,
  showToast,
  Text,
} from '../../ui';
import {PlaceFinder} from './PlaceFinder';
import {useHome, useOrigin, useSearchedPlace} from './useOrigin';
import {usePin} from './usePin';

export function HomeLocationScreen({navigation}: ScreenProps<'HomeLocation'>) {
  const home = useHome();
  const {point: origin} = useOrigin();
  const start = home ?? origin;
  const pin = usePin(start && {...start, address: ''});
  const [search, setSearch] = useState('');
  const [, setSearchedPlace] = useSearchedPlace();
  const change = useChangeProfile();
  const online = useOnline();

  function save(point: Point | null) {
    change.mutate(
      {home_lat: point?.lat ?? null, home_lng: point?.lng ?? null},
      {
        onSuccess() {
          if (point) {
            setSearchedPlace(undefined);
          }
          showToast(point ? 'Home location saved' : 'Home location removed');
          navigation.goBack();
        },
      },
    );
  }

  function remove() {
    confirm({
      title: 'Remove your home location?',
      message: 'Kerbfind will ask for a suburb whenever your location is off.',
      confirmLabel: 'Remove',
      destructive: true,
      onConfirm: () => save(null),
    });
  }

  const removeButton = home && (
    <Button
      label="Remove"
      kind="plain"
      tone="danger"
      small
      disabled={!online}
      onPress={remove}
    />
  );
  const footer = (
    <>
      <Inline gap={SPACE.md}>
        <Icon name="home" size={22} color="blue" />
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {pin.address || 'Your home'}
          </Text>
          <Text variant="detail" color="muted">
            Only you see it. The map opens here when your location is off.
          </Text>
        </View>
      </Inline>
      <OfflineNotice consequence="You can save when you’re back online." />
      <Button
        label="Save home location"
        disabled={!pin.point || !online}
        busy={change.isPending}
        onPress={() => save(pin.point)}
      />
    </>
  );

  return (
    <Screen
      plain
      header={<Header title="Home location" trailing={removeButton} />}
      footer={!search.trim() && footer}>
      <View style={styles.body}>
        <PlaceFinder
          pin={pin}
          tone="blue"
          search={search}
          onSearch={setSearch}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, paddingTop: SPACE.md},
  words: {flex: 1, gap: 2, paddingVertical: SPACE.xs},
});
