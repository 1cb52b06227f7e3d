import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {Item, ItemDetail} from '../../../contract/items';
import {api} from '../../services/api/client';
import {confirm, showToast} from '../../ui';
import {lifeOf} from './labels';
import {applyLiveChange, itemKeys, storeItem} from './queries';
import {justRehomed} from './RehomedSheet';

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

export function useMarkTaken() {
  const {mutate, isPending} = useItemAction('taken', justRehomed.set);

  function markTaken({id, title}: Pick<Item, 'id' | 'title'>) {
    confirm({
      title: 'Has it been taken?',
      message: `“${title}” will leave the map, and anyone who asked about it will be told.`,
      confirmLabel: 'Yes, it’s taken',
      cancelLabel: 'Not yet',
      onConfirm: () => mutate(id),
    });
  }

  return {markTaken, isPending};
}

export function useExtend() {
  return useItemAction('extend', item =>
    showToast(`Extended by ${lifeOf(item.location_type)}`),
  );
}

export function useDeleteItem({id, title}: Item, onDeleted: () => void) {
  const queryClient = useQueryClient();
  const {mutate, isPending} = useMutation({
    mutationFn: () => api.delete(`/items/${id}`),
    onSuccess() {
      onDeleted();
      applyLiveChange(queryClient, {id, status: 'removed'});
      showToast('Item deleted');
    },
  });

  function deleteItem() {
    confirm({
      title: 'Delete this item?',
      message: `“${title}” and its photos will be removed for good.`,
      confirmLabel: 'Delete item',
      destructive: true,
      onConfirm: () => mutate(),
    });
  }

  return {deleteItem, isPending};
}
