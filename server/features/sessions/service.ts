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

const hashToken = (token: string) => hash('sha256', token, 'buffer');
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

export async function authenticate(
  work: Work,
  token: string | undefined,
): Promise<Viewer> {
  const session = token && (await findSession(work.db, hashToken(token)));
  if (!session || session.last_used_at <= idleCutoff(work.now)) {
    throw noSession();
  }
  if (session.last_used_at < subMinutes(work.now, RECORD_USE_EVERY_MINUTES)) {
    await touchSession(work, session.id);
  }
  return toViewer(session);
}

export function endIdleSessions({db, now}: Work): Promise<void> {
  return deleteSessionsUnusedSince(db, idleCutoff(now));
}
