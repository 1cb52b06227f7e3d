import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';
import {boundsToQuery} from '../../../contract/bounds';
import type {Point} from '../../../contract/geo';
import type {
  ItemMap,
  ItemPage,
  ItemSearch,
  ItemSort,
} from '../../../contract/nearby';
import {api} from '../../services/api/client';
import {pagesFrom} from '../../services/api/paging';

const RECENCY_REFRESH_MS = 60_000;

export interface ListOrder {
  sort: ItemSort;
  /** Where distances are measured from. */
  from: Point;
}

function toQuery({bounds, ...search}: ItemSearch) {
  return {...search, bounds: bounds && boundsToQuery(bounds)};
}

function freshness(search: ItemSearch) {
  return {
    // Frames patch only the answers on show, so no other is worth keeping.
    gcTime: 0,
    // No frame says that an item has grown too old for the filter.
    refetchInterval: search.recency_hours ? RECENCY_REFRESH_MS : undefined,
  };
}

export const itemMapQuery = (search: ItemSearch) =>
  queryOptions({
    ...freshness(search),
    queryKey: ['nearby', 'map', search],
    queryFn: ({signal}) =>
      api.get<ItemMap>('/items/map', toQuery(search), signal),
  });

export const itemListQuery = (search: ItemSearch, {sort, from}: ListOrder) => {
  const order =
    sort === 'nearest'
      ? {sort, from_lat: from.lat, from_lng: from.lng}
      : {sort};
  return infiniteQueryOptions({
    ...freshness(search),
    // It compares by position, so one new row would make a copy of every row below.
    structuralSharing: false,
    queryKey: ['nearby', 'list', search, order],
    ...pagesFrom<ItemPage>('/items', {...toQuery(search), ...order}),
  });
};
