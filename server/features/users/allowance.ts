import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import sql, {type Sql} from 'sql-template-tag';
import type {Call} from '../../context';
import {Problem} from '../../problem';
import {lockViewer} from './queries';

/** How often one user may do something, in a rolling window. */
export interface Allowance {
  limit: number;
  windowMs: number;
  /** Names the limit in a sentence. */
  rule: string;
  /** Selects the `created_at` of each time that the user has done it. */
  usesOf(userId: string): Sql;
}

/**
 * Refuses once the allowance is used up, and says when it next won't be. Call it
 * in the transaction that inserts the use, so that simultaneous calls count.
 */
export async function requireAllowance(
  tx: Call,
  {limit, windowMs, rule, usesOf}: Allowance,
): Promise<void> {
  await lockViewer(tx);
  const now = tx.now.getTime();
  const oldest = await tx.db.first<{created_at: Date}>(sql`
    select created_at from (${usesOf(tx.viewer.id)}) uses
    where created_at > ${new Date(now - windowMs)}
    order by created_at desc offset ${limit - 1} limit 1`);
  if (oldest) {
    const freeAt = oldest.created_at.getTime() + windowMs;
    const wait = formatDistanceStrict(freeAt, now, {roundingMethod: 'ceil'});
    throw new Problem('too_many', `${rule} You can try again in ${wait}.`, {
      retryAfterSeconds: Math.ceil((freeAt - now) / 1000),
    });
  }
}
