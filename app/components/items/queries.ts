import {
  infiniteQueryOptions,
  queryOptions,
  type QueryClient,
} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import type {Page} from '../../../contract/fields';
import type {Item, ItemDetail} from '../../../contract/items';
import {api} from '../../services/api/client';
import {BY_CURSOR} from '../../services/api/paging';

export const itemKeys = {
  all: ['items'],
  detail: (id: string) => ['items', 'detail', id],
  mine: ['items', 'mine'],
};

export const itemQuery = (id: string) =>
  queryOptions({
    queryKey: itemKeys.detail(id),
    queryFn: ({signal}) => api.get<ItemDetail>(`/items/${id}`, {}, signal),
  });

export const myItemsQuery = infiniteQueryOptions({
  ...BY_CURSOR,
  queryKey: itemKeys.mine,
  queryFn: ({pageParam, signal}) =>
    api.get<Page<'items', Item>>('/me/items', {cursor: pageParam}, signal),
  meta: {persist: true},
});

const PLACE = [
  'lat',
  'lng',
  'approximate',
  'approx_address',
  'address',
] as const;

/** Lists and sockets know nothing of one viewer's report or shared address, so those carry over. */
export function asDetail(item: Item, known?: ItemDetail): ItemDetail {
  const shared = known?.address_shared && item.location_type === 'home';
  return {
    ...item,
    ...(shared && pick(known, PLACE)),
    address_shared: Boolean(shared),
    reported_gone: Boolean(known?.reported_gone) && item.gone_reports > 0,
  };
}

/** All that a socket says of a removed item is its id and status. */
type ItemChange = Item | Pick<Item, 'id' | 'status'>;

function patchMyItems(queryClient: QueryClient, change: ItemChange) {
  queryClient.setQueryData(
    myItemsQuery.queryKey,
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.map(item =>
            item.id === change.id ? {...item, ...change} : item,
          ),
        })),
      },
  );
}

export function applyLiveChange(queryClient: QueryClient, change: ItemChange) {
  queryClient.setQueryData(
    itemQuery(change.id).queryKey,
    known => known && asDetail({...known, ...change}, known),
  );
  patchMyItems(queryClient, change);
}

/** Takes in the server's answer to something that this user did. */
export function storeItem(queryClient: QueryClient, item: ItemDetail) {
  // A read that set out earlier would bring the old state back.
  void queryClient.cancelQueries(itemQuery(item.id));
  queryClient.setQueryData(itemQuery(item.id).queryKey, item);
  patchMyItems(queryClient, item);
}
