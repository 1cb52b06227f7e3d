import {useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {orderBy} from 'es-toolkit';
import {useThrottledCallback} from 'use-debounce';
import type {Page} from '../../../contract/fields';
import type {Circle} from '../../../contract/geo';
import type {Item} from '../../../contract/items';
import type {RequestStatus, WantedRequest} from '../../../contract/requests';
import {pagesFrom} from '../../services/api/paging';
import {createPostCache} from '../feeds/postCache';
import {isWithin} from '../feeds/useCircle';

const cache = createPostCache<'requests', WantedRequest>('requests');
export const {useOne: useRequest, useStore: useStoreRequest} = cache;
const {useList} = cache;

/** A busy map sends many frames a second. */
const REMATCH_EVERY_MS = 2000;

const newestFirst = (requests: WantedRequest[]) =>
  orderBy(requests, ['created_at', 'id'], ['desc']);

export function useNeighboursRequests(circle: Circle) {
  const {query, posts} = useList(
    '/requests',
    circle,
    post => post.status === 'open' && !post.mine && isWithin(circle, post),
  );
  return {query, requests: newestFirst(posts)};
}

export function useOwnRequests(status?: RequestStatus) {
  const {query, posts} = useList(
    '/me/requests',
    {status},
    post => post.mine && (!status || post.status === status),
  );
  return {query, requests: newestFirst(posts)};
}

/** Only the server can match, so whatever decides a match is in the key. */
function matchKey({
  category,
  id,
  title,
  lat,
  lng,
  status,
}: Item | WantedRequest) {
  return [id, {category, title, lat, lng, status}];
}

export function useMatches(request: WantedRequest) {
  const query = useInfiniteQuery({
    queryKey: ['matches', ...matchKey(request)],
    ...pagesFrom<Page<'items', Item>>(`/requests/${request.id}/matches`),
    meta: {persist: true},
  });
  return {query, items: query.data?.pages.flatMap(page => page.items) ?? []};
}

export function useSeekers(item: Item) {
  const query = useInfiniteQuery({
    queryKey: ['seekers', ...matchKey(item)],
    ...pagesFrom<Page<'requests', WantedRequest>>(`/items/${item.id}/seekers`),
    enabled: item.mine && item.status === 'active',
  });
  const requests = query.data?.pages.flatMap(page => page.requests) ?? [];
  return {query, requests};
}

export function useRematch(side: 'matches' | 'seekers') {
  const queryClient = useQueryClient();
  return useThrottledCallback(() => {
    void queryClient.invalidateQueries({queryKey: [side]});
  }, REMATCH_EVERY_MS);
}
