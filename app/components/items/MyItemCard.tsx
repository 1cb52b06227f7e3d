import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {statusAt} from '../../../contract/itemLife';
import type {Item} from '../../../contract/items';
import {useNow} from '../../services/useNow';
import {useOnline} from '../../services/useOnline';
import {SPACE} from '../../styles';
import {Button, Card, Columns, Touchable} from '../../ui';
import {ItemSummary} from './ItemSummary';
import {useExtend, useMarkTaken} from './mutations';
import {useOpenItem} from './useOpenItem';

function ActiveActions({item}: {item: Item}) {
  const {markTaken, isPending} = useMarkTaken();
  const extend = useExtend();
  const button = {small: true, disabled: !useOnline(), style: styles.button};
  return (
    <Columns>
      <Button
        {...button}
        label="Mark taken"
        icon="checkmark-done"
        kind="tinted"
        busy={isPending}
        onPress={() => markTaken(item)}
      />
      {!item.extended && (
        <Button
          {...button}
          label="Extend"
          icon="time-outline"
          kind="outline"
          busy={extend.isPending}
          onPress={() => extend.mutate(item.id)}
        />
      )}
    </Columns>
  );
}

/** An item in My posts, with what its owner is likeliest to do next. */
export function MyItemCard({item}: {item: Item}) {
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const status = statusAt(item, useNow());
  const summary = <ItemSummary item={item} variant="own" />;
  return (
    <Card role="group" aria-label={item.title} style={styles.card}>
      {status === 'removed' ? (
        summary
      ) : (
        <Touchable onPress={() => openItem(item)}>{summary}</Touchable>
      )}
      {status === 'active' && <ActiveActions key={item.id} item={item} />}
      {status === 'expired' && (
        <Button
          label="Post again"
          icon="repeat"
          kind="outline"
          small
          onPress={() =>
            navigation.navigate('PostItem', {mode: 'again', id: item.id})
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.sm, padding: SPACE.sm},
  button: {flex: 1, paddingHorizontal: SPACE.sm},
});
