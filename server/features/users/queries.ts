import sql, {empty, type Sql} from 'sql-template-tag';
import type {AuthProvider} from '../../../contract/account';
import type {Point} from '../../../contract/geo';
import type {Call, Work} from '../../context';
import type {Database} from '../../db/database';
import type {VerifiedIdentity} from '../../ports/identity';
import {noSession} from '../../problem';

export interface UserRow {
  id: string;
  auth_provider: AuthProvider;
  revocation_token: string | null;
  display_name: string;
  avatar_photo_id: string | null;
  home_lat: number | null;
  home_lng: number | null;
  home_suburb: string;
  pro_expires_at: Date | null;
  hidden: boolean;
  created_at: Date;
}

export function homeOf({home_lat: lat, home_lng: lng}: UserRow): Point | null {
  return lat === null || lng === null ? null : {lat, lng};
}

export function upsertUser(
  {db, now}: Work,
  provider: AuthProvider,
  {subject, revocationToken}: VerifiedIdentity,
) {
  return db.one<UserRow>(sql`
    insert into users (auth_provider, auth_subject, revocation_token, created_at)
    values (${provider}, ${subject}, ${revocationToken}, ${now})
    on conflict (auth_provider, auth_subject) do update
    set revocation_token = coalesce(excluded.revocation_token, users.revocation_token)
    returning *`);
}

async function selectViewer({db, viewer}: Call, locking: Sql) {
  const user = await db.first<UserRow>(
    sql`select * from users where id = ${viewer.id} and not hidden ${locking}`,
  );
  if (!user) {
    throw noSession();
  }
  return user;
}

export function readViewer(call: Call): Promise<UserRow> {
  return selectViewer(call, empty);
}

/** Makes one user's transactions take turns, with each other and with a moderator's. */
export function lockViewer(tx: Call): Promise<UserRow> {
  return selectViewer(tx, sql`for no key update`);
}

/** Also holds back everyone's new rows that would refer to the user. */
export function lockViewerForDeletion(tx: Call): Promise<UserRow> {
  return selectViewer(tx, sql`for update`);
}

export async function saveProfile(db: Database, user: UserRow) {
  await db.run(sql`
    update users set
      display_name = ${user.display_name},
      avatar_photo_id = ${user.avatar_photo_id},
      home_lat = ${user.home_lat},
      home_lng = ${user.home_lng},
      home_suburb = ${user.home_suburb}
    where id = ${user.id}`);
}
