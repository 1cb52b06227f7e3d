import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {endsSoon} from '../../../../contract/itemLife';
import type {Item} from '../../../../contract/items';
import {useOnline} from '../../../services/useOnline';
import {Button, Inline, Notice, OfflineNotice} from '../../../ui';
import {useExtend, useMarkTaken} from '../mutations';

export function OwnerActions({item, now}: {item: Item; now: Date}) {
  const navigation = useNavigation();
  const online = useOnline();
  const {markTaken, isPending} = useMarkTaken();
  const extend = useExtend();
  return (
    <>
      <OfflineNotice consequence="You can change this when you’re back online." />
      {online && !item.extended && endsSoon(item, now) && (
        <Notice
          icon="time-outline"
          message={
            extend.isPending ? 'Extending…' : 'This leaves the map soon.'
          }
          action={
            extend.isPending
              ? undefined
              : {label: 'Extend', onPress: () => extend.mutate(item.id)}
          }
        />
      )}
      <Inline wrap>
        <Button
          label="Mark taken"
          icon="checkmark-done"
          busy={isPending}
          disabled={!online}
          style={styles.main}
          onPress={() => markTaken(item)}
        />
        <Button
          label="Edit"
          icon="create-outline"
          kind="outline"
          style={styles.second}
          onPress={() =>
            navigation.navigate('PostItem', {mode: 'edit', id: item.id})
          }
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  main: {flexGrow: 3},
  second: {flexGrow: 1},
});
