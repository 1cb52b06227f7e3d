import sql from 'sql-template-tag';
import type {Category} from '../../../contract/posts';
import type {Call} from '../../context';
import type {Database} from '../../db/database';

/** An item that was deleted after it was taken still found a home. */
const rehomedBy = (userId: string) =>
  sql`from items where owner_id = ${userId} and taken_at is not null and not hidden`;

export function countRehomed({db, viewer}: Call) {
  return db.rows<{category: Category; count: number}>(
    sql`select category, count(*)::int ${rehomedBy(viewer.id)} group by category`,
  );
}

export function findLatestRehomed({db, viewer}: Call, limit: number) {
  return db.rows<{
    id: string;
    category: Category;
    cover_photo_id: string | null;
  }>(sql`
    select id, category, case when status = 'taken' then cover_photo_id end as cover_photo_id
    ${rehomedBy(viewer.id)} order by taken_at desc limit ${limit}`);
}

export function countOpenPosts({db, viewer, now}: Call) {
  return db.one<{count: number}>(sql`
    select count(*)::int from posts
    where owner_id = ${viewer.id} and not withdrawn and open_until > ${now}`);
}

/** The foreign keys remove the rest, or leave it as "Deleted user". */
export async function deleteUser(db: Database, id: string) {
  const theirPosts = sql`select id from posts where owner_id = ${id}`;
  await db.run(sql`
    with gone as (delete from comments where parent_id in (${theirPosts}) returning id)
    delete from reports where target_id in (${theirPosts} union all table gone)`);
  await db.run(sql`
    update items set gone_reports = gone_reports - 1
    where gone_reports > 0
      and id in (select item_id from gone_reports where reporter_id = ${id})`);
  await db.run(sql`delete from users where id = ${id}`);
}
