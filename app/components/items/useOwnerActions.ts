import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {Item} from '../../../contract/items';
import {api} from '../../services/api/client';
import {confirm, showToast} from '../../ui';
import {lifeOf} from './labels';
import {applyLiveChange} from './queries';
import {useItemAction} from './useItemAction';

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

  async function deleteItem() {
    const sure = await confirm({
      title: 'Delete this item?',
      message: `“${title}” and its photos will be removed for good.`,
      confirmLabel: 'Delete item',
      destructive: true,
    });
    if (sure) {
      mutate();
    }
  }

  return {deleteItem, isPending};
}
