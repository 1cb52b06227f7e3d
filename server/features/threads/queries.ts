import sql, {type Sql} from 'sql-template-tag';
import type {MessageGist} from '../../../contract/messages';
import type {Place} from '../../../contract/places';
import type {PostType} from '../../../contract/posts';
import type {ThreadPost} from '../../../contract/threads';
import type {Call, Work} from '../../context';
import type {Database} from '../../db/database';
import {findPage} from '../../db/paging';
import type {PostRow} from '../posts/queries';
import {blockedBy} from '../posts/visibility';
import type {PersonColumns} from '../users/views';

/** A thread as `user_id` has it. The person's columns are the counterpart's. */
export interface SideRow extends PersonColumns {
  id: string;
  parent_type: PostType;
  parent_id: string;
  user_id: string;
  owns_post: boolean;
  owner_wrote: boolean;
  anonymous: boolean;
  allow_messages: boolean;
  post:
    | (Pick<ThreadPost, 'title' | 'state' | 'location_type'> & {
        cover_photo_id: string | null;
      })
    | null;
  first_message_at: Date | null;
  last_message_at: Date | null;
  last_message: MessageGist | null;
  unread_count: number;
  reserved_here: boolean;
  pickup_at: Date | null;
  shared_place: Place | null;
}

// To an asker the counterpart is the post's persona; to its owner, a named person.
const SIDES = sql`
  thread_sides side
  left join lateral (
    select * from posts where type = side.parent_type and id = side.parent_id limit 1
  ) post on true
  cross join lateral (select
    case when side.owns_post then side.counterpart_id else post.id end as id,
    case when side.owns_post then side.counterpart_id else post.persona_id end as persona_id
  ) persona`;

const UNBLOCKED = sql`not ${blockedBy(sql`side.user_id`, 'persona')}`;

const UNREAD = sql`read_at is null and shown`;

const postState = (now: Date) => sql`case
  when post.open_until > ${now} then case when items.reserved then 'reserved' else 'open' end
  when items.status = 'taken' then 'taken'
  when post.type = 'item' then 'expired'
  when post.type = 'request' then (select status::text from requests where id = post.id)
  when (select cancelled from events where id = post.id) then 'cancelled'
  else 'ended' end`;

function selectSides(now: Date, where: Sql) {
  return sql`
    select side.*, counterpart.display_name, counterpart.avatar_photo_id,
      post.anonymous is true as anonymous, post.allow_messages is true as allow_messages,
      case when not post.withdrawn then json_build_object(
        'title', post.title, 'cover_photo_id', post.cover_photo_id,
        'location_type', items.location_type, 'state', ${postState(now)}) end as post,
      latest.gist as last_message,
      reservations.thread_id is not null as reserved_here, reservations.pickup_at,
      (select count(*)::int from messages
       where recipient_id = side.user_id and thread_id = side.id and ${UNREAD}) as unread_count,
      (select json_build_object('address', address, 'lat', lat, 'lng', lng) from messages
       where thread_id = side.id and address is not null and shown) as shared_place
    from ${SIDES}
    left join items on items.id = side.parent_id
    left join reservations on reservations.thread_id = side.id
    left join users counterpart on counterpart.id = side.counterpart_id and not counterpart.hidden
    left join lateral (
      select json_build_object(
        'kind', kind, 'body', body, 'mine', sender_id is not distinct from side.user_id) as gist
      from messages where thread_id = side.id and shown order by created_at desc limit 1
    ) latest on true
    where ${UNBLOCKED} and ${where}`;
}

/** These users' sides of these threads, less those whose counterpart they've blocked. */
export function findSides(
  {db, now}: Work,
  threadIds: string[],
  userIds: string[],
) {
  const wanted = sql`side.id = any(${threadIds}) and side.user_id = any(${userIds})`;
  return db.rows<SideRow>(selectSides(now, wanted), {prepared: true});
}

export function findInboxPage({db, viewer, now}: Call, cursor?: string) {
  const listed = sql`side.user_id = ${viewer.id}
    and side.last_message_at is not null and latest.gist is not null`;
  return findPage<SideRow>(
    db,
    selectSides(now, listed),
    {table: 'side', column: 'last_message_at', direction: 'desc'},
    cursor,
    {prepared: true},
  );
}

export function findAskersPage(
  {db, now}: Work,
  postId: string,
  cursor?: string,
) {
  const listed = sql`side.parent_id = ${postId} and side.owns_post and latest.gist is not null`;
  return findPage<SideRow>(
    db,
    selectSides(now, listed),
    {table: 'side', column: 'first_message_at', direction: 'asc'},
    cursor,
    {prepared: true},
  );
}

/** Only a message from someone on the user's block list needs its thread looked up. */
export async function countUnread(db: Database, userId: string) {
  const {count} = await db.one<{count: number}>(
    sql`
    select count(*)::int from messages
    where recipient_id = ${userId} and ${UNREAD} and case
      when sender_id in (select blocked_id from blocks where blocker_id = ${userId})
      then (select ${UNBLOCKED} from ${SIDES} where side.id = thread_id and side.user_id = ${userId})
      else true end`,
    {prepared: true},
  );
  return count;
}

/**
 * For a user who is leaving. A thread stays for its other person, or for the moderator.
 * One behind a block goes, or it would come back once the block had gone.
 */
export async function deleteAbandonedThreads(db: Database, userId: string) {
  await db.run(sql`
    delete from threads where id in (
      select side.id from ${SIDES} where side.counterpart_id = ${userId}
        and (side.user_id is null or side.first_message_at is null or not ${UNBLOCKED})
      except select target_id from reports where reporter_id = ${userId})`);
}

export interface ThreadPeople {
  id: string;
  owner_id: string | null;
  other_id: string | null;
}

export function findThreadsOfPosts(db: Database, postIds: string[]) {
  return db.rows<ThreadPeople & {started: boolean}>(sql`
    select id, owner_id, other_id, first_message_at is not null as started
    from threads where parent_id = any(${postIds})`);
}

export function upsertThread({db, viewer}: Call, post: PostRow) {
  return db.one<{id: string}>(sql`
    insert into threads (parent_type, parent_id, owner_id, other_id)
    values (${post.type}, ${post.id}, ${post.owner_id}, ${viewer.id})
    on conflict (parent_id, other_id) do update set parent_type = excluded.parent_type
    returning id`);
}
