import {useQuery} from '@tanstack/react-query';
import {compact, uniqBy} from 'es-toolkit';
import {useEffect} from 'react';
import {useIsPro} from '../../auth/me';
import {hasCode} from '../../services/api/errors';
import {useServices} from '../../services/useServices';
import {useRecordTransaction} from './subscription';

export const PURCHASE_SYNC_KEY = 'purchaseSync';
const TRY_AGAIN_MS = 60_000;

function skipIfRefused(error: unknown) {
  if (!hasCode(error, 'subscription_in_use', 'invalid')) {
    throw error;
  }
}

/**
 * Hands the server whatever the store knows and it doesn't, so that no purchase is
 * lost. As a query, it waits out being offline and runs again after each reconnect.
 */
export function usePurchaseSync(): void {
  const {billing} = useServices();
  const record = useRecordTransaction();
  const isPro = useIsPro();

  const {refetch} = useQuery({
    queryKey: [PURCHASE_SYNC_KEY, isPro],
    async queryFn() {
      const known = [
        ...(await billing.unfinished()),
        // The store may know of a renewal whose notification never reached the server.
        isPro ? null : await billing.entitlement(),
      ];
      for (const transaction of uniqBy(compact(known), ({id}) => id)) {
        await record(transaction).catch(skipIfRefused);
      }
      return null;
    },
    // With data in hand, a refetch starts afresh instead of joining a run under way.
    initialData: null,
    refetchInterval: ({state}) => (state.error ? TRY_AGAIN_MS : false),
  });

  useEffect(() => billing.onTransaction(() => refetch()), [billing, refetch]);
}
