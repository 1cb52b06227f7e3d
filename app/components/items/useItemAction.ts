import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ItemDetail} from '../../../contract/items';
import {api} from '../../services/api/client';
import {itemKeys, storeItem} from './queries';

/** A mutation that takes an item's id. */
export function useItemAction(
  action: 'taken' | 'extend' | 'gone' | 'still-there',
  onDone: (item: ItemDetail) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.post<ItemDetail>(`/items/${id}/${action}`),
    onSuccess(item) {
      storeItem(queryClient, item);
      onDone(item);
    },
    // A refusal means that the screen is behind, and a lost answer that it may be.
    onError() {
      void queryClient.invalidateQueries({queryKey: itemKeys.all});
    },
  });
}
