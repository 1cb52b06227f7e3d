import sql, {type Sql} from 'sql-template-tag';
import {LISTED_AFTER_END_MS} from '../../../contract/eventRules';
import type {Call, Work} from '../../context';
import type {EventColumns} from './queries';

const COLUMNS = sql`
  type, food_kind, title, description, starts_at, ends_at, time_zone, address,
  public_lat, public_lng, cover_photo_id, anonymous, allow_messages`;

function valuesOf(event: EventColumns): Sql {
  return sql`
    ${event.type}, ${event.food_kind}, ${event.title}, ${event.description},
    ${event.starts_at}, ${event.ends_at}, ${event.time_zone}, ${event.address},
    ${event.lat}, ${event.lng}, ${event.cover_photo_id}, ${event.anonymous},
    ${event.allow_messages}`;
}

export async function insertEvent(
  {db, viewer, now}: Call,
  event: EventColumns,
) {
  await db.run(sql`
    insert into events (id, owner_id, created_at, ${COLUMNS})
    values (${event.id}, ${viewer.id}, ${now}, ${valuesOf(event)})`);
}

export async function updateEvent({db}: Work, event: EventColumns) {
  await db.run(sql`
    update events set (${COLUMNS}) = (${valuesOf(event)}) where id = ${event.id}`);
}

export async function markCancelled({db}: Work, id: string) {
  await db.run(sql`update events set cancelled = true where id = ${id}`);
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
