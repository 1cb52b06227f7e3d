import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ScreenProps} from '../../../navigation/routes';
import {useLiveSubscription} from '../../../services/live/hooks';
import {PostDetailLoader} from '../../posts/PostDetailLoader';
import {itemQuery} from '../queries';
import {ItemDetailView} from './ItemDetailView';

export function ItemDetailScreen({route}: ScreenProps<'ItemDetail'>) {
  const {id, justPosted} = route.params;
  // A socket watches one item, so a screen that returns to the front catches up.
  const inFront = useIsFocused();
  useLiveSubscription(inFront ? {type: 'item.watch', id} : null);
  const query = useQuery({...itemQuery(id), enabled: inFront});

  return (
    <PostDetailLoader query={query} noun="item">
      {item => <ItemDetailView fetched={item} justPosted={justPosted} />}
    </PostDetailLoader>
  );
}
