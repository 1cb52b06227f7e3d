import {millisecondsInMinute} from 'date-fns/constants';
import sql from 'sql-template-tag';
import {LIMITS} from '../../../contract/limits';
import type {Allowance} from '../users/allowance';
import {WRITTEN_KINDS} from './messageQueries';

const limit = LIMITS.commentsAndMessagesPerMinute;

/** Comments and messages count together, deleted ones included. */
export const WRITING_ALLOWANCE: Allowance = {
  limit,
  windowMs: millisecondsInMinute,
  rule: `You’ve reached the limit of ${limit} comments and messages a minute.`,
  usesOf: userId => sql`
    select created_at from comments where author_id = ${userId}
    union all
    select created_at from messages
    where sender_id = ${userId} and kind = any(${WRITTEN_KINDS})`,
};
