import sql from 'sql-template-tag';
import type {Database} from '../../server/db/database';
import type {Clock} from '../../server/ports/clock';

export interface MovableClock extends Clock {
  advance(db: Database, seconds: number): Promise<void>;
}

/** Real time plus an offset, which the database keeps across restarts. */
export async function loadMovableClock(db: Database): Promise<MovableClock> {
  let {offset_ms: offsetMs} = await db.one<{offset_ms: number}>(
    sql`select offset_ms from dev.clock`,
  );

  return {
    now: () => new Date(Date.now() + offsetMs),
    async advance(serverDb, seconds) {
      const moved = await serverDb.one<{offset_ms: number}>(sql`
        update dev.clock set offset_ms = offset_ms + ${seconds * 1000}
        returning offset_ms`);
      offsetMs = moved.offset_ms;
    },
  };
}
