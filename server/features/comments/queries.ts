import sql, {empty} from 'sql-template-tag';
import type {CommentParent} from '../../../contract/comments';
import type {Call} from '../../context';
import type {Database} from '../../db/database';
import {findPage, newestFirst} from '../../db/paging';
import type {PostRow} from '../posts/queries';
import {blockedBy} from '../posts/visibility';
import type {PersonColumns} from '../users/views';

/** The person's columns are the author's. */
export interface CommentRow extends PersonColumns {
  id: string;
  parent_type: CommentParent['type'];
  parent_id: string;
  author_id: string | null;
  body: string;
  shown: boolean;
  created_at: Date;
}

export function parentOf(comment: CommentRow): CommentParent {
  return {type: comment.parent_type, id: comment.parent_id};
}

const COMMENT_ROWS = sql`
  select comments.*, users.display_name, users.avatar_photo_id
  from comments left join users on users.id = author_id`;

/** In the order of writing, removed ones included. */
export function findComments(db: Database, ids: string[]) {
  return db.rows<CommentRow>(
    sql`${COMMENT_ROWS} where comments.id = any(${ids}) order by comments.created_at`,
  );
}

/** `isShownTo` in SQL. */
function shownTo({viewer}: Call, post: PostRow) {
  const blocked = [...viewer.blockedPersonas].filter(
    id => id !== post.owner_id,
  );
  const unblocked =
    viewer.id === post.owner_id
      ? empty
      : sql`and (author_id = any(${blocked})) is not true`;
  return sql`parent_id = ${post.id} and shown ${unblocked}`;
}

export function findCommentsPage(call: Call, post: PostRow, cursor?: string) {
  const query = sql`${COMMENT_ROWS} where ${shownTo(call, post)}`;
  return findPage<CommentRow>(call.db, query, newestFirst('comments'), cursor);
}

export async function countComments(call: Call, post: PostRow) {
  const {total} = await call.db.one<{total: number}>(
    sql`select count(*)::int as total from comments where ${shownTo(call, post)}`,
  );
  return total;
}

/** At least a millisecond after the comment before it, so that they keep their order. */
export async function insertComment(
  {db, viewer, now}: Call,
  post: PostRow,
  {id, body}: {id: string; body: string},
) {
  await db.run(sql`
    insert into comments (id, parent_type, parent_id, author_id, body, created_at)
    select ${id}, ${post.type}, ${post.id}, ${viewer.id}, ${body},
      greatest(max(created_at) + interval '1 ms', ${now})
    from comments where parent_id = ${post.id}`);
}

export async function markDeleted(db: Database, id: string) {
  await db.run(sql`update comments set deleted = true where id = ${id}`);
}

export async function findCommenterIds(db: Database, postId: string) {
  const rows = await db.rows<{author_id: string}>(sql`
    select distinct author_id from comments
    where parent_id = ${postId} and author_id is not null`);
  return rows.map(row => row.author_id);
}

/** The owner, unless they have blocked the commenter. */
export function findOwnerToTell({db, viewer}: Call, post: PostRow) {
  return db.rows<{id: string}>(sql`
    select ${post.owner_id}::uuid as id
    from (select id, id as persona_id from users where id = ${viewer.id}) commenter
    where not ${blockedBy(post.owner_id, 'commenter')}`);
}

/** Whom an owner's comment answers: the authors of the latest run of others' comments. */
export function findAnswered({db}: Call, post: PostRow) {
  const onPost = sql`parent_id = ${post.id} and shown`;
  return db.rows<{id: string}>(sql`
    with question as (
      select max(created_at) as at from comments
      where ${onPost} and author_id <> ${post.owner_id}
    ), earlier_answer as (
      select max(created_at) as at from comments
      where ${onPost} and author_id = ${post.owner_id} and created_at < (table question)
    ), post as (select ${post.id}::uuid as id, ${post.persona_id}::uuid as persona_id)
    select distinct author_id as id from comments, post
    where ${onPost} and author_id <> ${post.owner_id}
      and created_at > coalesce((table earlier_answer), '-infinity')
      and not ${blockedBy(sql`author_id`, 'post')}`);
}
