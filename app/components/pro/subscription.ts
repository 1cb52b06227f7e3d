import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Subscription} from '../../../contract/pro';
import {meQuery, useIsPro, useMe} from '../../auth/me';
import {api} from '../../services/api/client';
import {hasCode} from '../../services/api/errors';
import type {StoreTransaction} from '../../services/ports/billing';
import {useServices} from '../../services/useServices';

export const givesPro = ({state}: Subscription) =>
  state !== 'none' && state !== 'lapsed';

export function useSubscription() {
  return useQuery({
    queryKey: ['subscription', useMe().pro_expires_at, useIsPro()],
    queryFn: () => api.get<Subscription>('/me/subscription'),
    placeholderData: keepPreviousData,
    meta: {persist: true},
  });
}

/** Gives the server a transaction. Until it is recorded there, the store keeps it unfinished. */
export function useRecordTransaction() {
  const {billing} = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async ({id, signed}: StoreTransaction) => {
      const subscription = await api
        .post<Subscription>('/me/subscription', {signed_transaction: signed})
        .catch(async (error: unknown) => {
          // The server has recorded it for the account that it belongs to.
          if (hasCode(error, 'subscription_in_use')) {
            await billing.finish(id);
          }
          throw error;
        });
      await Promise.all([
        billing.finish(id),
        queryClient.invalidateQueries(meQuery),
      ]);
      return subscription;
    },
    [billing, queryClient],
  );
}
