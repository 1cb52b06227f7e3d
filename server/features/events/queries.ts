import sql from 'sql-template-tag';
import type {EventType, FoodKind} from '../../../contract/events';
import type {Call, Work} from '../../context';
import {pageByTime} from '../../db/paging';
import {photosOf, type PhotoRow} from '../photos/queries';
import {blockedBy, type Attributed} from '../posts/visibility';
import type {PersonColumns} from '../users/views';

export interface EventRow extends Attributed, PersonColumns {
  owner_id: string;
  type: EventType;
  food_kind: FoodKind | null;
  title: string;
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
  /** Hidden by a moderator. */
  withdrawn: boolean;
  created_at: Date;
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
export function findEvents({db}: Pick<Work, 'db'>, ids: string[]) {
  return db.rows<EventRow>(sql`${EVENT_ROWS} where events.id = any(${ids})`);
}

export function findOwnEvents({db, viewer}: Call, cursor: string | undefined) {
  const newest = {time: sql`events.created_at`, id: sql`events.id`};
  return db.rows<EventRow>(sql`
    ${EVENT_ROWS} where owner_id = ${viewer.id} and not events.hidden
    ${pageByTime(newest, 'desc', cursor)}`);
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
