import {
  infiniteQueryOptions,
  queryOptions,
  type QueryClient,
} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import type {Page} from '../../../contract/fields';
import type {Item, ItemDetail} from '../../../contract/items';
import type {RemovedPost} from '../../../contract/postFeeds';
import {api} from '../../services/api/client';
import {livePages} from '../../services/api/livePages';
import {pagesFrom} from '../../services/api/paging';
import {patchQuery, storeAnswer} from '../../services/api/patchQuery';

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
  queryKey: itemKeys.mine,
  ...pagesFrom<Page<'items', Item>>('/me/items'),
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

type ItemChange = Item | RemovedPost;

const itemPages = livePages('items', (item: Item) => item.created_at);

function patchMyItems(queryClient: QueryClient, change: ItemChange) {
  patchQuery(queryClient, myItemsQuery.queryKey, list =>
    itemPages.map(list, item =>
      item.id === change.id ? {...item, ...change} : item,
    ),
  );
}

export function applyLiveChange(queryClient: QueryClient, change: ItemChange) {
  patchQuery(queryClient, itemQuery(change.id).queryKey, known =>
    asDetail({...known, ...change}, known),
  );
  patchMyItems(queryClient, change);
}

/** Takes in the server's answer to something that this user did. */
export function storeItem(queryClient: QueryClient, item: ItemDetail) {
  storeAnswer(queryClient, itemQuery(item.id).queryKey, item);
  patchMyItems(queryClient, item);
}
