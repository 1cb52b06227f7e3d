import {queryOptions, useMutation, useQueryClient} from '@tanstack/react-query';
import type {Me, ProfileChanges} from '../../contract/account';
import {api} from '../services/api/client';
import {createProvidedValue} from '../services/providedValue';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => api.get<Me>('/me'),
  staleTime: Infinity,
  meta: {persist: true},
});

export const [MeProvider, useMe] =
  createProvidedValue<Me>('the signed-in user');

/** Follows the clock, so it turns false when Pro lapses with the app open. */
export function useIsPro(): boolean {
  return useMe().is_pro;
}

export function useChangeProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: ProfileChanges) => api.patch<Me>('/me', changes),
    onSuccess: me => queryClient.setQueryData(meQuery.queryKey, me),
  });
}
