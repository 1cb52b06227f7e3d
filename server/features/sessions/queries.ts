import sql from 'sql-template-tag';
import type {Viewer, Work} from '../../context';
import type {Database} from '../../db/database';

interface SessionRow {
  id: string;
  user_id: string;
  last_used_at: Date;
  pro_expires_at: Date | null;
  blocked_personas: string[];
}

const SELECT_SESSIONS = sql`
  select sessions.id, user_id, last_used_at, pro_expires_at,
    array(select persona_id from blocks where blocker_id = user_id) as blocked_personas
  from sessions join users on users.id = user_id and not users.hidden`;

export function toViewer(session: SessionRow): Viewer {
  return {
    id: session.user_id,
    sessionId: session.id,
    proExpiresAt: session.pro_expires_at,
    blockedPersonas: new Set(session.blocked_personas),
  };
}

export function findSession(db: Database, tokenHash: string) {
  return db.first<SessionRow>(
    sql`${SELECT_SESSIONS} where token_hash = decode(${tokenHash}, 'hex')`,
    {prepared: true},
  );
}

export function findSessionsById(db: Database, ids: string[]) {
  return db.rows<SessionRow>(
    sql`${SELECT_SESSIONS} where sessions.id = any(${ids})`,
  );
}

export async function insertSession(
  {db, now}: Work,
  userId: string,
  tokenHash: string,
) {
  await db.run(sql`
    insert into sessions (user_id, token_hash, last_used_at)
    values (${userId}, decode(${tokenHash}, 'hex'), ${now})`);
}

export async function touchSession({db, now}: Work, id: string) {
  await db.run(sql`update sessions set last_used_at = ${now} where id = ${id}`);
}

export async function deleteSession(db: Database, id: string) {
  await db.run(sql`delete from sessions where id = ${id}`);
}

export async function deleteSessionsUnusedSince(db: Database, cutoff: Date) {
  await db.run(sql`delete from sessions where last_used_at <= ${cutoff}`);
}
