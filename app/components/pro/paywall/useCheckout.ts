import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useMe} from '../../../auth/me';
import {ApiError} from '../../../services/api/errors';
import {useServices} from '../../../services/useServices';
import {givesPro, useRecordTransaction} from '../subscription';
import {PURCHASE_SYNC_KEY} from '../usePurchaseSync';

export type Outcome =
  | 'active'
  | 'cancelled'
  | 'pending'
  | 'notCompleted'
  | 'nothingToRestore'
  | 'storeUnreachable'
  | 'unrecorded'
  | 'unverified'
  | 'inUse';

type Order = {type: 'purchase'; productId: string} | {type: 'restore'};

function outcomeOf(error: unknown): Outcome {
  if (!(error instanceof ApiError)) {
    return 'storeUnreachable';
  }
  if (error.code === 'subscription_in_use') {
    return 'inUse';
  }
  return error.code === 'invalid' ? 'unverified' : 'unrecorded';
}

/** Subscribe and Restore purchases, and how the last of them ended. */
export function useCheckout() {
  const {billing} = useServices();
  const queryClient = useQueryClient();
  const me = useMe();
  const record = useRecordTransaction();

  async function place(order: Order): Promise<Outcome> {
    const result =
      order.type === 'purchase'
        ? await billing.purchase(order.productId, me.id)
        : {transaction: await billing.restore()};
    if (!('transaction' in result)) {
      return result.status;
    }
    if (result.transaction && givesPro(await record(result.transaction))) {
      return 'active';
    }
    // The store can answer a purchase with an expired transaction that was never finished.
    return order.type === 'purchase' ? 'notCompleted' : 'nothingToRestore';
  }

  const {mutate, data, isPending, variables} = useMutation({
    mutationFn: (order: Order) => place(order).catch(outcomeOf),
    onSuccess(outcome) {
      if (outcome === 'unrecorded') {
        void queryClient.invalidateQueries({queryKey: [PURCHASE_SYNC_KEY]});
      }
    },
  });

  return {
    outcome: data,
    busyWith: isPending ? variables.type : null,
    purchase: (productId: string) => mutate({type: 'purchase', productId}),
    restore: () => mutate({type: 'restore'}),
  };
}
