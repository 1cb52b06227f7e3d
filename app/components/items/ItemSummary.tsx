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
  /** One line of title and an arrow, for the card over the map. */
  compact?: boolean;
}

/** The face of an item's card. */
export function ItemSummary({item, compact}: Props) {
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
        <Text variant="heading" numberOfLines={compact ? 1 : 2}>
          {item.title}
        </Text>
        <ItemBadges item={item} now={now} />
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
      {compact && <Icon name="chevron-forward" size={18} color="muted" />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1, gap: SPACE.xs},
});
