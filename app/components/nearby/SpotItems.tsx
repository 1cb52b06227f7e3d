import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {Point} from '../../../contract/geo';
import type {Item} from '../../../contract/items';
import type {ItemSearch} from '../../../contract/nearby';
import {loadMore} from '../../services/api/paging';
import {SPACE} from '../../styles';
import {Card, Inline, Text, Thumbnail} from '../../ui';
import {SpotPager} from '../map/SpotPager';
import type {MapPin, Spot} from '../map/spots';
import {NearbyCard} from './NearbyCard';
import {useItemList} from './useItemList';

/** What a pin itself knows, for while its item can't be shown. */
function PinCard({pin, note}: {pin: MapPin; note: string}) {
  const navigation = useNavigation();
  return (
    <Card
      floating
      style={styles.card}
      onPress={() => navigation.navigate('ItemDetail', {id: pin.id})}>
      <Inline gap={SPACE.md}>
        <Thumbnail url={pin.thumb_url} icon={pin.icon} size={100} />
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={1}>
            {pin.title}
          </Text>
          <Text variant="detail" color="muted">
            {note}
          </Text>
        </View>
      </Inline>
    </Card>
  );
}

interface Props {
  spot: Spot;
  search: ItemSearch;
  from: Point;
  /** Items that have already loaded, so that their cards show at once. */
  known: readonly Item[];
}

export function SpotItems({spot, search, from, known}: Props) {
  const {query, items} = useItemList(
    {...search, bounds: spot.bounds},
    {sort: 'newest', from},
  );
  const posts: (Item | MapPin)[] = query.data
    ? items
    : spot.pins.map(pin => known.find(item => item.id === pin.id) ?? pin);
  const note = query.isPaused
    ? 'The details will load when you’re back online.'
    : 'Open it for the details.';

  return (
    <SpotPager
      posts={posts}
      count={query.hasNextPage ? spot.count : posts.length}
      renderCard={post =>
        'icon' in post ? (
          <PinCard pin={post} note={note} />
        ) : (
          <NearbyCard item={post} from={from} variant="map" />
        )
      }
      onEndReached={() => loadMore(query)}
    />
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACE.sm},
  words: {flex: 1, gap: SPACE.xs},
});
