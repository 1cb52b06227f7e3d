import {StyleSheet, View} from 'react-native';
import {endsSoon} from '../../../../contract/itemLife';
import type {Item} from '../../../../contract/items';
import {formatTimeLeft} from '../../../format/time';
import {SPACE} from '../../../styles';
import {Badge, Card, CATEGORIES, Text} from '../../../ui';
import {PostedBy} from '../../posts/detail/PostedBy';
import {ItemBadges} from '../ItemBadges';
import {CONDITION_LABELS, distanceAndAge} from '../labels';

const CONDITION_ICONS = {
  as_new: 'sparkles-outline',
  good: 'thumbs-up-outline',
  worn: 'bandage-outline',
  needs_repair: 'build-outline',
} as const;

export function AboutCard({item, now}: {item: Item; now: Date}) {
  const {condition} = item;
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="title">
          {item.title}
        </Text>
        <Text color="muted">{distanceAndAge(item, now)}</Text>
      </View>
      <ItemBadges item={item} now={now}>
        <Badge {...CATEGORIES[item.category]} />
        <Badge
          label={
            condition === 'good'
              ? 'Good condition'
              : CONDITION_LABELS[condition]
          }
          icon={CONDITION_ICONS[condition]}
        />
      </ItemBadges>
      {item.description ? <Text selectable>{item.description}</Text> : null}
      <PostedBy
        poster={item.poster}
        mine={item.mine}
        trailing={
          // Near the end, a badge says it.
          item.status === 'active' && !endsSoon(item, now)
            ? `Ends in ${formatTimeLeft(item.expires_at, now)}`
            : undefined
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.sm},
});
