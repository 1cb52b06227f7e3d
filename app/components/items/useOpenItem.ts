import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import type {Item} from '../../../contract/items';
import {asDetail, itemQuery} from './queries';

/** Opens Item detail on what a list already knows, so it shows at once, and offline. */
export function useOpenItem(): (item: Item) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return item => {
    queryClient.setQueryData(itemQuery(item.id).queryKey, known =>
      asDetail(item, known),
    );
    navigation.navigate('ItemDetail', {id: item.id});
  };
}
