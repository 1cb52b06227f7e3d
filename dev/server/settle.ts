import {setTimeout as pause} from 'node:timers/promises';
import sql from 'sql-template-tag';
import type {Database} from '../../server/db/database';

const LONGEST_WAIT_MS = 20_000;

const BUSY_JOB = sql`
  select id from graphile_worker.jobs
  where locked_at is not null or (run_at <= now() and attempts < max_attempts)
  limit 1`;

/** Waits until no job is running or due. */
export async function settleJobs(db: Database): Promise<void> {
  const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
  while (await db.first(BUSY_JOB)) {
    await pause(10, undefined, {signal});
  }
}
