import {eventFaults} from '../../../contract/eventRules';
import type {
  EventChanges,
  LocalEvent,
  NewEvent,
} from '../../../contract/events';
import {inTransaction, type Call} from '../../context';
import {createOnce} from '../../db/idempotency';
import {invalid, notFound, Problem} from '../../problem';
import {setPhotos} from '../photos/attachments';
import {requireOwnPost} from '../posts/access';
import {POSTING_ALLOWANCE} from '../posts/postingLimit';
import {requireAllowance} from '../users/allowance';
import {noticeCancellation, noticeChanges} from './notices';
import {lockEvent, type EventColumns, type EventRow} from './queries';
import {getEvent} from './reading';
import {statusOf} from './views';
import {insertEvent, markCancelled, updateEvent} from './writes';

/** Holds a new or edited event to every rule, and attaches its photos. */
async function accept(
  tx: Call,
  id: string,
  event: NewEvent,
): Promise<EventColumns> {
  const faults = eventFaults(event, tx.now);
  if (Object.keys(faults).length > 0) {
    throw invalid(faults);
  }
  return {
    ...event,
    id,
    food_kind: event.type === 'free_food' ? event.food_kind : null,
    starts_at: new Date(event.starts_at),
    ends_at: new Date(event.ends_at),
    cover_photo_id: await setPhotos(tx, {type: 'event', id}, event.photo_ids),
  };
}

function asSubmitted(event: EventRow): NewEvent {
  return {
    ...event,
    food_confirmed: event.type === 'free_food',
    starts_at: event.starts_at.toISOString(),
    ends_at: event.ends_at.toISOString(),
    photo_ids: event.photos.map(photo => photo.id),
  };
}

async function lockOwnEvent(tx: Call, id: string): Promise<EventRow> {
  await requireOwnPost(tx, {type: 'event', id});
  const event = await lockEvent(tx, id);
  if (!event) {
    throw notFound('event');
  }
  return event;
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
  const id = await createOnce(call, async (tx, newId) => {
    await requireAllowance(tx, POSTING_ALLOWANCE);
    await insertEvent(tx, await accept(tx, newId, event));
  });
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
    const after = await accept(tx, id, {...asSubmitted(before), ...changes});
    await updateEvent(tx, after);
    await noticeChanges(tx, before, after);
    return getEvent(tx, id);
  });
}

/** A repeat changes nothing, so that a retry is safe. */
export function cancelEvent(call: Call, id: string): Promise<LocalEvent> {
  return inTransaction(call, async tx => {
    const event = await lockOwnEvent(tx, id);
    if (!event.cancelled) {
      requireStillOn(tx, event);
      await markCancelled(tx, id);
      await noticeCancellation(tx, event);
    }
    return getEvent(tx, id);
  });
}
