import type {Subscription} from '../../../contract/pro';
import {isPro} from '../../../contract/tiers';
import type {EntitlementRow} from './queries';

function stateOf(row: EntitlementRow, now: Date): Subscription['state'] {
  if (!isPro(row.pro_until, now)) {
    return 'lapsed';
  }
  if (row.pro_until > row.paid_until) {
    return 'grace';
  }
  return row.auto_renews ? 'renewing' : 'ending';
}

export function subscriptionView(
  row: EntitlementRow | undefined,
  now: Date,
): Subscription {
  if (!row) {
    return {state: 'none', plan: null, expires_at: null};
  }
  return {
    state: stateOf(row, now),
    plan: row.plan,
    expires_at: row.pro_until.toISOString(),
  };
}
