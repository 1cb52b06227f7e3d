import sql, {type Sql} from 'sql-template-tag';
import type {PostRef} from '../../../contract/posts';
import type {NewReport} from '../../../contract/safety';
import type {Call} from '../../context';
import {findPage, newestFirst} from '../../db/paging';
import type {PersonColumns} from '../users/views';
import type {Author} from './authors';

export interface ReportRow extends NewReport {
  id: string;
  created_at: Date;
}

export interface BlockRow extends PersonColumns {
  id: string;
  post_id: string | null;
  post_title: string | null;
  created_at: Date;
}

/** The other person in one of the viewer's threads, and its post. */
export function findCounterpart({db, viewer}: Call, threadId: string) {
  return db.first<PostRef & {counterpart_id: string | null}>(sql`
    select counterpart_id, parent_type as type, parent_id as id
    from thread_sides where id = ${threadId} and user_id = ${viewer.id}`);
}

/**
 * The threads between these two personas. Ending a handover in any other as well
 * would show that an anonymous poster and a named person are one.
 */
export function findThreadsWith(
  {db, viewer}: Call,
  {userId, anonymousOn, viewerPersona}: Author,
) {
  return db.rows<{id: string}>(sql`
    select side.id from thread_sides side join posts on posts.id = parent_id
    where user_id = ${viewer.id} and counterpart_id = ${userId}
      and case when owns_post then counterpart_id else persona_id end = ${anonymousOn ?? userId}
      and case when owns_post then persona_id else user_id end = ${viewerPersona}`);
}

export function saveReport(
  {db, viewer, now}: Call,
  report: NewReport,
  authorId: string | null,
) {
  const {target_type, target_id, reason} = report;
  return db.one<ReportRow>(sql`
    insert into reports (reporter_id, target_type, target_id, author_id, reason, created_at)
    values (${viewer.id}, ${target_type}, ${target_id}, ${authorId}, ${reason}, ${now})
    on conflict (reporter_id, target_id) do update set reason = reports.reason
    returning *`);
}

function selectBlocks(source: Sql) {
  return sql`
    select block.id, block.post_id, block.created_at, display_name, avatar_photo_id,
      (select title from posts where posts.id = post_id and not withdrawn) as post_title
    from ${source} block left join users on users.id = blocked_id and not users.hidden`;
}

export function saveBlock(
  {db, viewer, now}: Call,
  {userId, anonymousOn}: Author,
) {
  return db.one<BlockRow>(sql`
    with saved as (
      insert into blocks (blocker_id, blocked_id, post_id, created_at)
      values (${viewer.id}, ${userId}, ${anonymousOn}, ${now})
      on conflict (blocker_id, persona_id) do update set created_at = blocks.created_at
      returning *
    ) ${selectBlocks(sql`saved`)}`);
}

export function findBlocksPage({db, viewer}: Call, cursor?: string) {
  const query = sql`${selectBlocks(sql`blocks`)} where blocker_id = ${viewer.id}`;
  return findPage<BlockRow>(db, query, newestFirst('block'), cursor);
}

export function deleteBlock({db, viewer}: Call, id: string) {
  return db.run(
    sql`delete from blocks where id = ${id} and blocker_id = ${viewer.id}`,
  );
}
