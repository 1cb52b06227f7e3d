import {subHours} from 'date-fns/subHours';
import {subMinutes} from 'date-fns/subMinutes';
import {hash, randomBytes} from 'node:crypto';
import type {
  AuthProvider,
  Credentials,
  SignedIn,
} from '../../../contract/account';
import {inTransaction, type Viewer, type Work} from '../../context';
import {noSession, Problem} from '../../problem';
import {upsertUser} from '../users/queries';
import {meView} from '../users/views';
import {sessionCacheOf} from './cache';
import {
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  toViewer,
  touchSession,
} from './queries';

const SESSION_DAYS = 90;
/** Recording every use would make each read a write. */
const RECORD_USE_EVERY_MINUTES = 10;

const hashToken = (token: string) => hash('sha256', token);
const idleCutoff = (now: Date) => subHours(now, SESSION_DAYS * 24);

export async function signIn(
  work: Work,
  provider: AuthProvider,
  credentials: Credentials,
): Promise<SignedIn> {
  const identity = await work.identity[provider].verify(credentials, work.now);
  return inTransaction(work, async tx => {
    const user = await upsertUser(tx, provider, identity);
    if (user.hidden) {
      throw new Problem(
        'account_suspended',
        `This account has been suspended. Write to ${work.settings.CONTACT_EMAIL} if that seems wrong.`,
      );
    }
    const token = randomBytes(32).toString('base64url');
    await insertSession(tx, user.id, hashToken(token));
    return {token, user: meView(user, work.now)};
  });
}

/** Every signed-in call starts here, so none reads a cache that is behind the database. */
export async function authenticate(work: Work, token = ''): Promise<Viewer> {
  await work.changes.caughtUp();
  const cache = sessionCacheOf(work);
  const tokenHash = hashToken(token);
  const recently = subMinutes(work.now, RECORD_USE_EVERY_MINUTES);
  const known = cache.get(tokenHash);
  if (known && known.lastUsedAt >= recently) {
    return known.viewer;
  }

  const keep = cache.beginRead();
  const session = await findSession(work.db, tokenHash);
  if (!session || session.last_used_at <= idleCutoff(work.now)) {
    throw noSession();
  }
  const viewer = toViewer(session);
  const isDue = session.last_used_at < recently;
  keep(tokenHash, {
    viewer,
    lastUsedAt: isDue ? work.now : session.last_used_at,
  });
  if (isDue) {
    await touchSession(work, session.id);
  }
  return viewer;
}

export function endIdleSessions({db, now}: Work): Promise<void> {
  return deleteSessionsUnusedSince(db, idleCutoff(now));
}
