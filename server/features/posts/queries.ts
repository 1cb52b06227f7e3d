import sql, {join, raw, type RawValue} from 'sql-template-tag';
import type {PostRef, PostType} from '../../../contract/posts';
import type {Call, Work} from '../../context';
import type {Database} from '../../db/database';
import type {Attributed} from './visibility';

/** What the row of every kind of post has. */
export interface PostColumns extends Attributed {
  owner_id: string;
  title: string;
  /** Deleted by its owner, or hidden by a moderator. */
  withdrawn: boolean;
  created_at: Date;
}

export interface PostRow extends PostColumns {
  type: PostType;
  cover_photo_id: string | null;
  anonymous: boolean;
  allow_messages: boolean;
  /** Still takes comments and new threads. */
  open: boolean;
}

export function findPost({db, now}: Work, {type, id}: PostRef) {
  return db.first<PostRow>(sql`
    select *, open_until > ${now} as open from posts
    where type = ${type} and id = ${id}`);
}

/** The keys become SQL, so they come from our code or from a parsed schema. */
type Columns = Record<string, RawValue>;

const tableOf = (type: PostType) => raw(`${type}s`);

export async function insertPost(
  {db, viewer, now}: Call,
  {type, id}: PostRef,
  columns: Columns,
) {
  const row = {...columns, id, owner_id: viewer.id, created_at: now};
  await db.run(sql`
    insert into ${tableOf(type)} (${join(Object.keys(row).map(raw))})
    values (${join(Object.values(row))})`);
}

export async function updatePost(
  db: Database,
  {type, id}: PostRef,
  columns: Columns,
) {
  const assignments = Object.entries(columns).map(
    ([name, value]) => sql`${raw(name)} = ${value}`,
  );
  await db.run(
    sql`update ${tableOf(type)} set ${join(assignments)} where id = ${id}`,
  );
}

/** Makes changes to one post take turns, until the transaction ends. */
export async function lockPost(db: Database, {type, id}: PostRef) {
  await db.run(
    sql`select from ${tableOf(type)} where id = ${id} for no key update`,
  );
}
