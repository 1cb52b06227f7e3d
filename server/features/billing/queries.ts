import {intersection} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Plan} from '../../../contract/products';
import type {Database} from '../../db/database';
import type {StoreRenewal, StoreTransaction} from '../../ports/store';

export interface EntitlementRow {
  plan: Plan;
  auto_renews: boolean;
  paid_until: Date;
  pro_until: Date;
}

/** Makes all news of one subscription take turns. */
export function lockSubscription(db: Database, id: string) {
  return db.one<{holder_id: string | null}>(sql`
    insert into subscriptions (id) values (${id})
    on conflict (id) do update set holder_id = subscriptions.holder_id
    returning holder_id`);
}

/** Of two statements about one period, the one signed later stands. */
export async function saveTransaction(db: Database, period: StoreTransaction) {
  await db.run(sql`
    insert into store_transactions
      (id, subscription_id, plan, purchased_at, expires_at, revoked, signed_at)
    values (${period.id}, ${period.subscriptionId}, ${period.plan}, ${period.purchasedAt},
      ${period.expiresAt}, ${period.revoked}, ${period.signedAt})
    on conflict (id) do update
    set expires_at = excluded.expires_at, revoked = excluded.revoked, signed_at = excluded.signed_at,
      plan = excluded.plan
    where excluded.signed_at >= store_transactions.signed_at`);
}

export async function saveRenewal(
  db: Database,
  periodId: string,
  {autoRenews, graceUntil, signedAt}: StoreRenewal,
) {
  await db.run(sql`
    update store_transactions
    set auto_renews = ${autoRenews}, grace_until = ${graceUntil}, renewal_signed_at = ${signedAt}
    where id = ${periodId} and renewal_signed_at <= ${signedAt}`);
}

export async function isLatestPurchase(db: Database, period: StoreTransaction) {
  const later = await db.first(sql`
    select id from store_transactions
    where subscription_id = ${period.subscriptionId} and purchased_at > ${period.purchasedAt}
    limit 1`);
  return !later;
}

/** Resolves those of the ids that still have an account, in the order given. */
export async function lockAccounts(db: Database, ids: string[]) {
  const users = await db.rows<{id: string}>(
    sql`select id from users where id = any(${ids}) order by id for no key update`,
  );
  return intersection(
    ids,
    users.map(user => user.id),
  );
}

export async function setHolder(db: Database, id: string, holderId?: string) {
  await db.run(
    sql`update subscriptions set holder_id = ${holderId} where id = ${id}`,
  );
}

// The unrevoked period that reaches furthest. Each gives way to the next, so that
// a refund of the next revives neither a grace period nor a plan that was replaced.
const entitlementOf = (userId: string) => sql`
  select plan, auto_renews, paid_until, pro_until from (
    select plan, auto_renews, revoked, expires_at as paid_until,
      least(
        greatest(expires_at, grace_until),
        lead(purchased_at) over (partition by subscription_id order by purchased_at, expires_at)
      ) as pro_until
    from subscriptions join store_transactions on subscription_id = subscriptions.id
    where holder_id = ${userId}) periods
  where not revoked
  order by pro_until desc, paid_until desc limit 1`;

export function findEntitlement(db: Database, userId: string) {
  return db.first<EntitlementRow>(entitlementOf(userId));
}

/** The only writer of `pro_expires_at`. */
export async function refreshProExpiry(db: Database, userId: string) {
  await db.run(sql`
    update users set pro_expires_at = (select pro_until from (${entitlementOf(userId)}) best)
    where id = ${userId}`);
}
