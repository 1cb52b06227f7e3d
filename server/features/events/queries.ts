import sql from 'sql-template-tag';
import {LISTED_AFTER_END_MS} from '../../../contract/eventRules';
import type {EventType, FoodKind} from '../../../contract/events';
import type {Call, Work} from '../../context';
import {findPage, newestFirst} from '../../db/paging';
import {photosOf, type PhotoRow} from '../photos/queries';
import type {PostColumns} from '../posts/queries';
import {blockedBy} from '../posts/visibility';
import type {PersonColumns} from '../users/views';

export interface EventRow extends PostColumns, PersonColumns {
  type: EventType;
  food_kind: FoodKind | null;
  description: string;
  starts_at: Date;
  ends_at: Date;
  time_zone: string;
  address: string;
  lat: number;
  lng: number;
  anonymous: boolean;
  allow_messages: boolean;
  cancelled: boolean;
  photos: PhotoRow[];
}

export const EVENT_ROWS = sql`
  select events.id, owner_id, persona_id, type, food_kind, title, description,
    starts_at, ends_at, time_zone, address, public_lat as lat, public_lng as lng,
    anonymous, allow_messages, cancelled, events.created_at,
    display_name, avatar_photo_id, events.hidden or author_hidden as withdrawn,
    ${photosOf(sql`events.id`)} as photos
  from events join users on users.id = owner_id`;

/** In every state: the caller decides who may see them. */
export function findEvents({db}: Work, ids: string[]) {
  return db.rows<EventRow>(sql`${EVENT_ROWS} where events.id = any(${ids})`);
}

export function findOwnEvents({db, viewer}: Call, cursor?: string) {
  const query = sql`${EVENT_ROWS} where owner_id = ${viewer.id} and not events.hidden`;
  return findPage<EventRow>(db, query, newestFirst('events'), cursor);
}

/** Who commented or has it in their calendar, but for the host and their blockers. */
export async function findFollowers({db}: Work, id: string): Promise<string[]> {
  const followers = await db.rows<{user_id: string}>(sql`
    select user_id from events, (
      select user_id from calendar_adds where event_id = ${id}
      union
      select author_id from comments where parent_id = ${id} and shown
    ) followers
    where events.id = ${id} and user_id <> owner_id
      and not ${blockedBy(sql`user_id`, 'events')}`);
  return followers.map(follower => follower.user_id);
}

export async function insertCalendarAdd({db, viewer}: Call, id: string) {
  await db.run(sql`
    insert into calendar_adds (event_id, user_id)
    select id, ${viewer.id} from events where id = ${id} for key share
    on conflict do nothing`);
}

export async function archivePastEvents({db, now}: Work): Promise<void> {
  const unlisted = new Date(now.getTime() - LISTED_AFTER_END_MS);
  await db.run(sql`
    with past as (
      update events set archived = true where id in (
        select id from events where not archived and ends_at <= ${unlisted}
        for update skip locked)
      returning id)
    delete from calendar_adds where event_id in (select id from past)`);
}
