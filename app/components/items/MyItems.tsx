import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {EmptyState, PagedList} from '../../ui';
import {MyItemCard} from './MyItemCard';
import {myItemsQuery} from './queries';

export function MyItems() {
  const navigation = useNavigation();
  const query = useInfiniteQuery(myItemsQuery);
  return (
    <PagedList
      query={query}
      rows={query.data?.pages.flatMap(page => page.items) ?? []}
      keyExtractor={item => item.id}
      renderItem={({item}) => <MyItemCard item={item} />}
      empty={
        <EmptyState
          icon="gift-outline"
          title="Nothing posted yet"
          message="Something you no longer need could be a neighbour’s find, and stay out of landfill."
          action={{
            label: 'Post an item',
            onPress: () => navigation.navigate('PostItem'),
          }}
        />
      }
    />
  );
}
