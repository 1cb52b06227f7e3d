import {StyleSheet, View} from 'react-native';
import type {Item} from '../../../contract/items';
import {dotted} from '../../format/words';
import {useNow} from '../../services/useNow';
import {SPACE} from '../../styles';
import {CATEGORIES, Icon, Inline, Text, Thumbnail} from '../../ui';
import {Freshness} from './Freshness';
import {ItemBadges} from './ItemBadges';
import {CONDITION_LABELS, distanceAndAge} from './labels';

interface Props {
  item: Item;
  /** Where the card is: in the list, over the map or in My posts. */
  variant: 'list' | 'map' | 'own';
}

/** The face of an item's card. */
export function ItemSummary({item, variant}: Props) {
  const now = useNow();
  const category = CATEGORIES[item.category];
  return (
    <Inline gap={SPACE.md}>
      <Thumbnail
        url={item.photos[0]?.thumb_url}
        icon={category.icon}
        size={100}
      />
      <View style={styles.words}>
        <Inline gap={0}>
          <Text
            variant="heading"
            numberOfLines={variant === 'map' ? 1 : 2}
            style={styles.title}>
            {item.title}
          </Text>
          {variant === 'map' && (
            <Icon name="chevron-forward" size={18} color="muted" />
          )}
        </Inline>
        <ItemBadges item={item} now={now} alwaysTimeLeft={variant === 'own'} />
        <Text variant="detail" color="muted">
          {distanceAndAge(item, now)}
        </Text>
        <Freshness
          item={item}
          now={now}
          otherwise={
            <Text variant="detail" color="muted">
              {dotted(category.label, CONDITION_LABELS[item.condition])}
            </Text>
          }
        />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1, gap: SPACE.xs},
  title: {flex: 1},
});
