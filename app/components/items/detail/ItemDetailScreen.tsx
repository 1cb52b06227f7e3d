import {useQuery} from '@tanstack/react-query';
import type {ScreenProps} from '../../../navigation/routes';
import {PostDetailLoader} from '../../posts/PostDetailLoader';
import {useWatchPost} from '../../posts/useWatchPost';
import {itemQuery} from '../queries';
import {ItemDetailView} from './ItemDetailView';

export function ItemDetailScreen({route}: ScreenProps<'ItemDetail'>) {
  const {id, justPosted} = route.params;
  const query = useQuery({...itemQuery(id), enabled: useWatchPost(id)});

  return (
    <PostDetailLoader query={query} noun="item">
      {item => <ItemDetailView fetched={item} justPosted={justPosted} />}
    </PostDetailLoader>
  );
}
