import type {Context, Viewer} from '../../context';
import {perProcess} from '../../realtime/perProcess';
import {RowCache} from '../../realtime/rowCache';

const MOST_SESSIONS = 20_000;

interface KnownSession {
  viewer: Viewer;
  lastUsedAt: Date;
}

/** By the hash of each session's token. */
export const sessionCacheOf = perProcess(({changes}: Context) => {
  const cache = new RowCache<KnownSession>(changes, {max: MOST_SESSIONS});
  const forget = (userId: string) =>
    cache.dropWhere(({viewer}) => viewer.id === userId);
  changes.mirror<{user_id: string}>('sessions', ({row}) => forget(row.user_id));
  changes.mirror<{blocker_id: string}>('blocks', ({row}) =>
    forget(row.blocker_id),
  );
  changes.mirror<{id: string}>('users', ({row}) => forget(row.id));
  return cache;
});
