import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import type {ItemPage, ItemSearch} from '../../../contract/nearby';
import {narrow, type Narrowing} from './narrowing';
import {patchList, rowsOf} from './patchList';
import {itemListQuery, type ListOrder} from './queries';
import {useLastAnswer} from './useLastAnswer';
import {useLiveAnswer} from './useLiveAnswer';
import {useUnexpired} from './useUnexpired';

/** The live rows of a search. `standIn` shows until they have loaded. */
export function useItemList(
  search: ItemSearch,
  order: ListOrder,
  standIn?: ItemPage,
) {
  const options = itemListQuery(search, order);
  const query = useInfiniteQuery({
    ...options,
    placeholderData: standIn && {pages: [standIn], pageParams: ['']},
  });
  useLiveAnswer(options.queryKey, {
    revisionOf: list => list.pages[0]?.revision ?? 0,
    patch: (list, frames) => patchList(list, frames, order, search.bounds),
  });

  const pages = query.data?.pages;
  const {sort, from} = order;
  const rows = useMemo(
    () => rowsOf(pages ?? [], {sort, from}),
    [pages, sort, from],
  );
  const items = useUnexpired(rows);

  // Once every loaded row has gone, no scrolling is left to ask for the next page.
  const {hasNextPage, isSuccess, isFetching, fetchNextPage} = query;
  const ranOut = items.length === 0 && hasNextPage && isSuccess && !isFetching;
  useEffect(() => {
    if (ranOut) {
      void fetchNextPage();
    }
  }, [ranOut, fetchNextPage]);

  return {query, items};
}

export type LiveItemList = ReturnType<typeof useItemList>;

function narrowPage(page: ItemPage, narrowing: Narrowing): ItemPage {
  return {...page, items: narrow(page.items, narrowing)};
}

/** The same, with its first page kept for a warm or offline start. */
export function useKeptItemList(search: ItemSearch, order: ListOrder) {
  const [last, keep] = useLastAnswer('list', search, narrowPage);
  const list = useItemList(
    search,
    order,
    last?.items.length ? last : undefined,
  );
  const firstPage = list.query.data?.pages[0];
  useEffect(() => keep(firstPage), [keep, firstPage]);
  return list;
}
