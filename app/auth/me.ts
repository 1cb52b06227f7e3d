import {queryOptions, useMutation, useQueryClient} from '@tanstack/react-query';
import type {Me, ProfileChanges} from '../../contract/account';
import {isPro} from '../../contract/tiers';
import {api} from '../services/api/client';
import {createProvidedValue} from '../services/providedValue';
import {useNow} from '../services/useNow';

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
  const {is_pro, pro_expires_at} = useMe();
  const now = useNow();
  return is_pro && isPro(pro_expires_at, now);
}

export function useChangeProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: ProfileChanges) => api.patch<Me>('/me', changes),
    onSuccess: me => queryClient.setQueryData(meQuery.queryKey, me),
  });
}
