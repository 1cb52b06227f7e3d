import {millisecondsInDay} from 'date-fns/constants';
import sql from 'sql-template-tag';
import {LIMITS} from '../../../contract/limits';
import type {Call} from '../../context';
import {createOnce} from '../../db/idempotency';
import {requireAllowance, type Allowance} from '../users/allowance';

/** Items, events and requests count together, deleted ones included. */
const POSTING_ALLOWANCE: Allowance = {
  limit: LIMITS.postsPerDay,
  windowMs: millisecondsInDay,
  rule: `You’ve reached the limit of ${LIMITS.postsPerDay} posts in 24 hours.`,
  usesOf: userId =>
    sql`select created_at from posts where owner_id = ${userId}`,
};

/** `createOnce`, within the posting limit. */
export function createPost(
  call: Call,
  insert: (tx: Call, id: string) => Promise<void>,
): Promise<string> {
  return createOnce(call, async (tx, id) => {
    await requireAllowance(tx, POSTING_ALLOWANCE);
    await insert(tx, id);
  });
}
