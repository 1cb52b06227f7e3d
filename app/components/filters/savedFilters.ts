import {queryOptions, useMutation, useQueryClient} from '@tanstack/react-query';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import type {Page} from '../../../contract/fields';
import type {ItemFilters} from '../../../contract/nearby';
import type {NewSavedFilter, SavedFilter} from '../../../contract/pro';
import {api, newIdempotencyKey} from '../../services/api/client';

const PATH = '/me/saved-filters';

export const savedFiltersQuery = queryOptions({
  queryKey: ['savedFilters'],
  queryFn: () => api.get<Page<'saved_filters', SavedFilter>>(PATH),
  select: page => page.saved_filters,
  meta: {persist: true},
});

export function sameFilters(one: ItemFilters, other: ItemFilters): boolean {
  return (
    one.radius_km === other.radius_km &&
    one.recency_hours === other.recency_hours &&
    xor(one.categories, other.categories).length === 0 &&
    xor(one.conditions, other.conditions).length === 0
  );
}

function useListChange<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(savedFiltersQuery),
  });
}

const rename = (id: string, name: string) => api.patch(`${PATH}/${id}`, {name});

export function useSaveFilter() {
  const [key] = useState(newIdempotencyKey);
  return useListChange(async (filter: NewSavedFilter) => {
    const saved = await api.post<SavedFilter>(PATH, filter, key);
    // An earlier try got through unseen, under the name that it had then.
    if (saved.name !== filter.name) {
      await rename(saved.id, filter.name);
    }
  });
}

export function useRenameFilter(id: string) {
  return useListChange((name: string) => rename(id, name));
}

export function useDeleteFilter(id: string) {
  return useListChange<void>(() => api.delete(`${PATH}/${id}`));
}
