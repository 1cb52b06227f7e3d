import type {EventSearch, LocalEvent} from '../../../contract/events';
import type {Page} from '../../../contract/fields';
import type {Point} from '../../../contract/geo';
import type {Call} from '../../context';
import type {RowPage} from '../../db/paging';
import {requireTierFor} from '../billing/tierGuard';
import {requireVisible} from '../posts/access';
import {viewpointOn} from '../posts/views';
import {findEvents, findOwnEvents, type EventRow} from './queries';
import {findEventPage, findEventsOnMap} from './searchQueries';
import {eventView} from './views';

function eventPage(
  call: Call,
  {rows, next_cursor}: RowPage<EventRow>,
  origin?: Point,
): Page<'events', LocalEvent> {
  const events = rows.map(row =>
    eventView(row, viewpointOn(call, row, origin)),
  );
  return {events, next_cursor};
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
  const event = await requireVisibleEvent(call, id);
  return eventView(event, viewpointOn(call, event, origin));
}

export async function listEvents(call: Call, search: EventSearch) {
  requireTierFor(call, search);
  return eventPage(call, await findEventPage(call, search), search);
}

export async function mapEvents(call: Call, search: EventSearch) {
  requireTierFor(call, search);
  const rows = await findEventsOnMap(call, search);
  return eventPage(call, {rows, next_cursor: null}, search);
}

export async function listOwnEvents(call: Call, cursor?: string) {
  return eventPage(call, await findOwnEvents(call, cursor));
}
