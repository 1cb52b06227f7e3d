import {millisecondsInDay} from 'date-fns/constants';
import sql from 'sql-template-tag';
import {LIMITS} from '../../../contract/limits';
import type {Allowance} from '../users/allowance';

/** Items, events and requests count together, deleted ones included. */
export const POSTING_ALLOWANCE: Allowance = {
  limit: LIMITS.postsPerDay,
  windowMs: millisecondsInDay,
  rule: `You’ve reached the limit of ${LIMITS.postsPerDay} posts in 24 hours.`,
  usesOf: userId =>
    sql`select created_at from posts where owner_id = ${userId}`,
};
