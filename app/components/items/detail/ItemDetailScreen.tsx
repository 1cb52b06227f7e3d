import {useQuery} from '@tanstack/react-query';
import type {ScreenProps} from '../../../navigation/routes';
import {PostLoader} from '../../posts/PostLoader';
import {useWatchPost} from '../../posts/useWatchPost';
import {itemQuery} from '../queries';
import {ItemDetailView} from './ItemDetailView';

export function ItemDetailScreen({route}: ScreenProps<'ItemDetail'>) {
  const {id, justPosted} = route.params;
  const query = useQuery({...itemQuery(id), enabled: useWatchPost(id)});

  return (
    <PostLoader query={query} noun="item">
      {item => <ItemDetailView fetched={item} justPosted={justPosted} />}
    </PostLoader>
  );
}
