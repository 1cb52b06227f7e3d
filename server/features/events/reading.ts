import sql from 'sql-template-tag';
import {
  MOST_EVENTS_ON_MAP,
  type EventSearch,
  type LocalEvent,
} from '../../../contract/events';
import type {Page} from '../../../contract/fields';
import type {Point} from '../../../contract/geo';
import type {Call} from '../../context';
import {timeKey, toPage} from '../../db/paging';
import {requireTierFor} from '../billing/tierGuard';
import {requireVisible} from '../posts/access';
import {findEvents, findOwnEvents, type EventRow} from './queries';
import {findEventPage, findSoonestEvents} from './search';
import {eventView} from './views';

function viewFor({viewer, now}: Call, origin?: Point | null) {
  return (event: EventRow) =>
    eventView(event, {mine: event.owner_id === viewer.id, now, origin});
}

export async function requireVisibleEvent(call: Call, id: string) {
  const [event] = await findEvents(call, [id]);
  return requireVisible(call, 'event', event);
}

export async function getEvent(
  call: Call,
  id: string,
  origin?: Point | null,
): Promise<LocalEvent> {
  return viewFor(call, origin)(await requireVisibleEvent(call, id));
}

export async function listEvents(
  call: Call,
  search: EventSearch,
): Promise<Page<'events', LocalEvent>> {
  requireTierFor(call, search);
  const {rows, next_cursor} = await findEventPage(call, search);
  return {events: rows.map(viewFor(call, search)), next_cursor};
}

export async function mapEvents(
  call: Call,
  search: EventSearch,
): Promise<Page<'events', LocalEvent>> {
  requireTierFor(call, search);
  const notOver = sql`ends_at > ${call.now}`;
  const rows = await findSoonestEvents(
    call,
    search,
    notOver,
    MOST_EVENTS_ON_MAP,
  );
  return {events: rows.map(viewFor(call, search)), next_cursor: null};
}

export async function listOwnEvents(
  call: Call,
  cursor: string | undefined,
): Promise<Page<'events', LocalEvent>> {
  const {rows, next_cursor} = toPage(await findOwnEvents(call, cursor), event =>
    timeKey(event.created_at, event.id),
  );
  return {events: rows.map(viewFor(call)), next_cursor};
}
