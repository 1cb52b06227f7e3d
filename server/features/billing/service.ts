import {compact, uniq} from 'es-toolkit';
import type {Subscription} from '../../../contract/pro';
import {inTransaction, type Call, type Work} from '../../context';
import type {StoreNews} from '../../ports/store';
import {Problem} from '../../problem';
import {
  findEntitlement,
  isLatestPurchase,
  lockAccounts,
  lockSubscription,
  refreshProExpiry,
  saveRenewal,
  saveTransaction,
  setHolder,
} from './queries';
import {subscriptionView} from './views';

/**
 * Stores what the store signed, and resolves who now holds the subscription: the
 * account that made its latest purchase or, if that has gone, the first to claim it.
 */
function record(
  work: Work,
  {transaction, renewal}: StoreNews,
  claimantId?: string,
): Promise<string | undefined> {
  const {subscriptionId, buyerId} = transaction;
  return inTransaction(work, async ({db}) => {
    const {holder_id} = await lockSubscription(db, subscriptionId);
    await saveTransaction(db, transaction);
    if (renewal) {
      await saveRenewal(db, transaction.id, renewal);
    }

    const inLine = (await isLatestPurchase(db, transaction))
      ? [buyerId, holder_id, claimantId]
      : [holder_id, buyerId, claimantId];
    const accountIds = await lockAccounts(db, uniq(compact(inLine)));
    const [holderId] = accountIds;
    await setHolder(db, subscriptionId, holderId);
    for (const accountId of accountIds) {
      await refreshProExpiry(db, accountId);
    }
    return holderId;
  });
}

export async function getSubscription(call: Call): Promise<Subscription> {
  const entitlement = await findEntitlement(call.db, call.viewer.id);
  return subscriptionView(entitlement, call.now);
}

/** For a purchase, a renewal or Restore purchases on the phone. */
export async function recordPurchase(
  call: Call,
  signed: string,
): Promise<Subscription> {
  const transaction = await call.store.readTransaction(signed);
  if (!transaction) {
    throw new Problem('invalid', 'This purchase isn’t Kerbfind Pro.');
  }
  const holderId = await record(call, {transaction}, call.viewer.id);
  if (holderId !== call.viewer.id) {
    throw new Problem(
      'subscription_in_use',
      'This subscription belongs to another Kerbfind account.',
    );
  }
  return getSubscription(call);
}

/** Reads the state that a notification carries, not its type, so order doesn't matter. */
export async function recordNotification(work: Work, signed: string) {
  const news = await work.store.readNotification(signed);
  if (news) {
    await record(work, news);
  }
}
