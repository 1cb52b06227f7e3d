import {tz} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {isEqual} from 'es-toolkit';
import {inTransaction, type Call, type Work} from '../../context';
import {requireVisiblePost} from '../posts/access';
import {notify} from '../push/service';
import {lockViewer} from '../users/queries';
import {findFollowers, type EventColumns} from './queries';
import {insertCalendarAdd} from './writes';

// No notice names the host, so none can give an anonymous one away.

const TIME = ['starts_at', 'ends_at'] as const;
const PLACE = ['address', 'lat', 'lng'] as const;

/** "Sun 3 Oct, 8:00 am – 1:00 pm", in the event's own zone. */
function whenOf({starts_at, ends_at, time_zone}: EventColumns): string {
  const zone = {in: tz(time_zone)};
  const day = (at: Date) => format(at, 'EEE d MMM, ', zone);
  const time = (at: Date) => format(at, 'h:mm aaa', zone);
  const endDay = day(ends_at) === day(starts_at) ? '' : day(ends_at);
  return `${day(starts_at)}${time(starts_at)} – ${endDay}${time(ends_at)}`;
}

async function tellFollowers(
  tx: Work,
  id: string,
  text: {title: string; body: string},
) {
  await notify(tx.db, await findFollowers(tx, id), {
    ...text,
    data: {type: 'event', id},
    collapseId: `event-${id}`,
  });
}

export function noticeCancellation(tx: Work, event: EventColumns) {
  return tellFollowers(tx, event.id, {
    title: `Cancelled: ${event.title}`,
    body: `The host has cancelled this event (${whenOf(event)}).`,
  });
}

/** Only a new time or place is worth a notice. */
export async function noticeChanges(
  tx: Work,
  before: EventColumns,
  after: EventColumns,
): Promise<void> {
  const differs = (column: keyof EventColumns) =>
    !isEqual(before[column], after[column]);
  const changed = [TIME.some(differs) && 'time', PLACE.some(differs) && 'place']
    .filter(Boolean)
    .join(' and ');
  if (changed) {
    await tellFollowers(tx, after.id, {
      title: `New ${changed}: ${after.title}`,
      body: `It has changed to ${whenOf(after)}, at ${after.address}.`,
    });
  }
}

export function followInCalendar(call: Call, id: string): Promise<void> {
  return inTransaction(call, async tx => {
    await lockViewer(tx);
    await requireVisiblePost(tx, {type: 'event', id});
    await insertCalendarAdd(tx, id);
  });
}
