import type {Item} from '../../../contract/items';
import {confirm} from '../../ui';
import {justRehomed} from './RehomedSheet';
import {useItemAction} from './useItemAction';

export function useMarkTaken() {
  const {mutate, isPending} = useItemAction('taken', justRehomed.set);

  async function markTaken({id, title}: Pick<Item, 'id' | 'title'>) {
    const sure = await confirm({
      title: 'Has it been taken?',
      message: `“${title}” will leave the map, and anyone who asked about it will be told.`,
      confirmLabel: 'Yes, it’s taken',
      cancelLabel: 'Not yet',
    });
    if (sure) {
      mutate(id);
    }
  }

  return {markTaken, isPending};
}
