import sql, {empty, type Sql} from 'sql-template-tag';
import {z} from 'zod';
import {LISTED_AFTER_END_MS} from '../../../contract/eventRules';
import {MOST_EVENTS_ON_MAP, type EventSearch} from '../../../contract/events';
import {idSchema} from '../../../contract/fields';
import {LIMITS} from '../../../contract/limits';
import type {Call} from '../../context';
import {withinRangeOf} from '../../db/circle';
import {readCursor, toPage, type RowPage} from '../../db/paging';
import {blockedBy} from '../posts/visibility';
import {EVENT_ROWS, type EventRow} from './queries';

const instantSchema = z.iso.datetime().transform(text => new Date(text));

// What counts as ended is fixed at the first page (`asOf`), or an event that ends
// between two pages would be given twice.
const cursorSchema = z.object({
  asOf: instantSchema,
  ended: z.boolean(),
  start: instantSchema,
  id: idSchema,
});

function findSoonestEvents(
  {db, viewer}: Call,
  search: EventSearch,
  condition: Sql,
  limit: number,
) {
  const {types} = search;
  return db.rows<EventRow>(sql`
    ${EVENT_ROWS} where events.id = any(array(
      select id from events
      where not archived and not cancelled and not hidden and not author_hidden
        and ${condition} and ${withinRangeOf('events', search)}
        ${types.length > 0 ? sql`and type = any(${types})` : empty}
        and not ${blockedBy(viewer.id, 'events')}
      order by starts_at, id limit ${limit}))
    order by starts_at, events.id`);
}

export function findEventsOnMap(call: Call, search: EventSearch) {
  const notOver = sql`ends_at > ${call.now}`;
  return findSoonestEvents(call, search, notOver, MOST_EVENTS_ON_MAP);
}

/** By start time, with the events that have ended after all the others. */
export async function findEventPage(
  call: Call,
  search: EventSearch,
): Promise<RowPage<EventRow>> {
  const last = search.cursor ? readCursor(cursorSchema, search.cursor) : null;
  const asOf = last?.asOf ?? call.now;
  const listedSince = new Date(call.now.getTime() - LISTED_AFTER_END_MS);

  const found: EventRow[] = [];
  for (const ended of last?.ended ? [true] : [false, true]) {
    const room = LIMITS.pageSize + 1 - found.length;
    if (room > 0) {
      const side = ended ? sql`ends_at <= ${asOf}` : sql`ends_at > ${asOf}`;
      const beyond =
        last?.ended === ended
          ? sql`and (starts_at, id) > (${last.start}, ${last.id})`
          : empty;
      const condition = sql`ends_at > ${listedSince} and ${side} ${beyond}`;
      found.push(...(await findSoonestEvents(call, search, condition, room)));
    }
  }
  return toPage(found, ({id, starts_at, ends_at}) => ({
    asOf,
    ended: ends_at <= asOf,
    start: starts_at,
    id,
  }));
}
