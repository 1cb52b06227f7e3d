import type {DataTag, QueryClient, QueryKey} from '@tanstack/react-query';
import {noop} from 'es-toolkit';

type KeyOf<Data> = DataTag<QueryKey, Data, Error> | QueryKey;

export function fetchUnderWay(queryClient: QueryClient, queryKey: QueryKey) {
  const query = queryClient.getQueryCache().find({queryKey});
  return query?.state.fetchStatus === 'fetching' ? query.promise : undefined;
}

/**
 * Changes a cached answer. A fetch that is under way may have missed the change,
 * so it is made again on that one's answer, which may also hold it already.
 */
export function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: KeyOf<Data>,
  change: (data: Data) => Data,
): void {
  const apply = () =>
    queryClient.setQueryData<Data>([...queryKey], data => data && change(data));

  apply();
  fetchUnderWay(queryClient, queryKey)?.then(apply, noop);
}

/** Caches a whole answer, in place of any that is cached or on its way. */
export function storeAnswer<Data>(
  queryClient: QueryClient,
  queryKey: KeyOf<Data>,
  answer: Data,
): void {
  queryClient.setQueryData<Data>([...queryKey], answer);
  patchQuery(queryClient, queryKey, () => answer);
}
