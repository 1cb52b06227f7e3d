import {omit} from 'es-toolkit';
import {eventFaults} from '../../../contract/eventRules';
import {
  newEventSchema,
  type EventChanges,
  type LocalEvent,
  type NewEvent,
} from '../../../contract/events';
import {inTransaction, type Call} from '../../context';
import {parse} from '../../parse';
import {invalid, Problem} from '../../problem';
import {setPhotos} from '../photos/attachments';
import {lockOwnPost} from '../posts/access';
import {createPost} from '../posts/posting';
import {insertPost, updatePost} from '../posts/queries';
import {noticeCancellation, noticeChanges} from './followers';
import type {EventRow} from './queries';
import {getEvent, requireVisibleEvent} from './reading';
import {statusOf} from './views';

const refTo = (id: string) => ({type: 'event', id}) as const;

/** Holds a new or edited event to every rule, attaches its photos, and gives its columns. */
async function accept(tx: Call, id: string, event: NewEvent) {
  const faults = eventFaults(event, tx.now);
  if (Object.keys(faults).length > 0) {
    throw invalid(faults);
  }
  return {
    ...omit(event, ['food_confirmed', 'lat', 'lng', 'photo_ids']),
    food_kind: event.type === 'free_food' ? event.food_kind : null,
    starts_at: new Date(event.starts_at),
    ends_at: new Date(event.ends_at),
    public_lat: event.lat,
    public_lng: event.lng,
    cover_photo_id: await setPhotos(tx, refTo(id), event.photo_ids),
  };
}

function withChanges(event: EventRow, changes: EventChanges): NewEvent {
  return parse(newEventSchema, {
    ...event,
    food_confirmed: event.type === 'free_food',
    starts_at: event.starts_at.toISOString(),
    ends_at: event.ends_at.toISOString(),
    photo_ids: event.photos.map(photo => photo.id),
    ...changes,
  });
}

async function lockOwnEvent(tx: Call, id: string): Promise<EventRow> {
  await lockOwnPost(tx, refTo(id));
  return requireVisibleEvent(tx, id);
}

function requireStillOn({now}: Call, event: EventRow) {
  const status = statusOf(event, now);
  if (status === 'cancelled') {
    throw new Problem('wrong_state', 'This event has been cancelled.');
  }
  if (status === 'ended') {
    throw new Problem('wrong_state', 'This event has already ended.');
  }
}

export async function createEvent(
  call: Call,
  event: NewEvent,
): Promise<LocalEvent> {
  const id = await createPost(call, async (tx, newId) =>
    insertPost(tx, refTo(newId), await accept(tx, newId, event)),
  );
  return getEvent(call, id);
}

export function changeEvent(
  call: Call,
  id: string,
  changes: EventChanges,
): Promise<LocalEvent> {
  return inTransaction(call, async tx => {
    const before = await lockOwnEvent(tx, id);
    requireStillOn(tx, before);
    const columns = await accept(tx, id, withChanges(before, changes));
    await updatePost(tx.db, refTo(id), columns);
    await noticeChanges(tx, before, await requireVisibleEvent(tx, id));
    return getEvent(tx, id);
  });
}

/** A repeat changes nothing, so that a retry is safe. */
export function cancelEvent(call: Call, id: string): Promise<LocalEvent> {
  return inTransaction(call, async tx => {
    const event = await lockOwnEvent(tx, id);
    if (!event.cancelled) {
      requireStillOn(tx, event);
      await updatePost(tx.db, refTo(id), {cancelled: true});
      await noticeCancellation(tx, event);
    }
    return getEvent(tx, id);
  });
}
