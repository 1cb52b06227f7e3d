import sql from 'sql-template-tag';
import type {Database} from '../../db/database';

export async function dropPushToken(db: Database, token: string) {
  await db.run(
    sql`update sessions set push_token = null where push_token = ${token}`,
  );
}

/** A token belongs to one session: whoever had that phone before loses it. */
export function assignPushToken(
  db: Database,
  sessionId: string,
  token: string,
) {
  return db.transaction(async tx => {
    await tx.run(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
    await dropPushToken(tx, token);
    await tx.run(
      sql`update sessions set push_token = ${token} where id = ${sessionId}`,
    );
  });
}

export function findPushableSessions(db: Database, userIds: string[]) {
  return db.rows<{id: string; user_id: string}>(sql`
    select id, user_id from sessions
    where user_id = any(${userIds}) and push_token is not null`);
}

export async function findPushTokens(db: Database, sessionIds: string[]) {
  const sessions = await db.rows<{id: string; push_token: string | null}>(
    sql`select id, push_token from sessions where id = any(${sessionIds})`,
  );
  return new Map(sessions.map(({id, push_token}) => [id, push_token]));
}
