import type {Logger} from 'pino';
import type {Database} from './db/database';
import type {Adapters} from './ports';
import type {ChangeFeed} from './realtime/changeFeed';
import type {Settings} from './settings';

/** What a server process hands to each of its features. */
export interface Context extends Adapters {
  db: Database;
  changes: ChangeFeed;
  log: Logger;
  settings: Settings;
}

/** The context of one piece of work, all of which happens at `now`. */
export interface Work extends Context {
  now: Date;
}

export interface Viewer {
  id: string;
  sessionId: string;
  proExpiresAt: Date | null;
  blockedPersonas: ReadonlySet<string>;
}

/** Work done for a signed-in user. */
export interface Call extends Work {
  viewer: Viewer;
  idempotencyKey?: string;
}

export function beginWork(context: Context): Work {
  return {...context, now: context.clock.now()};
}

/** Hands `steps` the same work with its `db` in a transaction, or joins one. */
export function inTransaction<Scope extends Work, Result>(
  work: Scope,
  steps: (tx: Scope) => Promise<Result>,
): Promise<Result> {
  return work.db.transaction(db => steps({...work, db}));
}
