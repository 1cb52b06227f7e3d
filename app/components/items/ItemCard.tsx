import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Item} from '../../../contract/items';
import {SPACE} from '../../styles';
import {Card} from '../../ui';
import {ItemSummary} from './ItemSummary';
import {useOpenItem} from './useOpenItem';

interface Props {
  item: Item;
  variant?: 'list' | 'map';
}

export const ItemCard = memo(({item, variant = 'list'}: Props) => {
  const openItem = useOpenItem();
  return (
    <Card
      floating={variant === 'map'}
      style={styles.card}
      onPress={() => openItem(item)}>
      <ItemSummary item={item} variant={variant} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: SPACE.sm},
});
