import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {distanceMetres} from '../../../../contract/geo';
import {statusAt} from '../../../../contract/itemLife';
import type {ItemDetail} from '../../../../contract/items';
import {useNow} from '../../../services/useNow';
import {CATEGORIES, Notice} from '../../../ui';
import {CommentsCard} from '../../comments/CommentsCard';
import {useOrigin} from '../../places/useOrigin';
import {PostDetail} from '../../posts/detail/PostDetail';
import {useSafetyActions} from '../../reports/useSafetyActions';
import {SeekersCard} from '../../wanted/SeekersCard';
import {AboutCard} from './AboutCard';
import {FreshnessCard} from './FreshnessCard';
import {ItemActions} from './ItemActions';
import {OwnerRows} from './OwnerRows';
import {PlaceCard} from './PlaceCard';

/** Without the phone's location, it stays what the card said: from the map's centre. */
function useDistanceTo(item: ItemDetail): number | undefined {
  const {point, source} = useOrigin();
  const [onCard] = useState(item.distance_m);
  if (item.mine) {
    return undefined;
  }
  const fromOrigin = point ? distanceMetres(point, item) : undefined;
  return source === 'device' ? fromOrigin : (onCard ?? fromOrigin);
}

interface Props {
  fetched: ItemDetail;
  justPosted?: boolean;
}

export function ItemDetailView({fetched, justPosted}: Props) {
  const navigation = useNavigation();
  const now = useNow();
  const item = {
    ...fetched,
    status: statusAt(fetched, now),
    distance_m: useDistanceTo(fetched),
  };
  const {id, mine} = item;
  const post = {type: 'item', id} as const;
  const active = item.status === 'active';
  const safetyActions = useSafetyActions({
    target_type: 'item',
    target_id: id,
    author: item.poster,
    onBlocked: () => navigation.goBack(),
  });
  // It replaces this screen, so that a clear-out doesn't pile them up.
  const postAnother = () =>
    navigation.dispatch(
      StackActions.replace('PostItem', {mode: 'another', id}),
    );

  return (
    <PostDetail
      post={post}
      title={item.title}
      photos={item.photos}
      fallback={{icon: CATEGORIES[item.category].icon, tone: 'action'}}
      menu={mine ? [] : safetyActions}
      footer={<ItemActions item={item} now={now} />}>
      <AboutCard item={item} now={now} />
      {active && justPosted && (
        <Notice
          icon="checkmark-circle"
          tone="green"
          message="It’s on the map."
          action={{label: 'Post another', onPress: postAnother}}
        />
      )}
      <SeekersCard item={item} />
      <PlaceCard item={item} />
      {active && <FreshnessCard item={item} now={now} />}
      {mine && <OwnerRows item={item} />}
      <CommentsCard post={post} open={active} mine={mine} />
    </PostDetail>
  );
}
