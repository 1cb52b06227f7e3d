import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {ItemFilters, ItemSearch} from '../../../contract/nearby';
import {createProvidedValue} from '../../services/providedValue';
import {itemMapQuery} from './queries';

const [SearchProvider, useSearch] =
  createProvidedValue<ItemSearch>('the search');
export {SearchProvider};

/** How many items the map's place and keywords would find with other filters. */
export function useResultCount(filters: ItemFilters): number | undefined {
  const {data, isPaused} = useQuery({
    ...itemMapQuery({...useSearch(), ...filters}),
    select: map => map.total,
    placeholderData: keepPreviousData,
  });
  return isPaused ? undefined : data;
}
