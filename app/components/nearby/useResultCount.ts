import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {ItemSearch} from '../../../contract/nearby';
import {itemMapQuery} from './queries';

/** How many items a search finds. The last count stays while the next loads. */
export function useResultCount(search: ItemSearch): number | undefined {
  const {data, isPaused} = useQuery({
    ...itemMapQuery(search),
    select: map => map.total,
    placeholderData: keepPreviousData,
  });
  return isPaused ? undefined : data;
}
