import sql, {join, raw, type RawValue} from 'sql-template-tag';
import type {PostRef, PostType} from '../../../contract/posts';
import type {Call} from '../../context';
import type {Database} from '../../db/database';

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
