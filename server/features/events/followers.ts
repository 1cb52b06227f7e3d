import {isEqual} from 'es-toolkit';
import {formatDayAndHours} from '../../../contract/eventHours';
import {inTransaction, type Call, type Work} from '../../context';
import {requireVisiblePost} from '../posts/access';
import {notify} from '../push/service';
import {lockViewer} from '../users/queries';
import {findFollowers, insertCalendarAdd, type EventRow} from './queries';

// No notice names the host, so none can give an anonymous one away.

const TIME = ['starts_at', 'ends_at'] as const;
const PLACE = ['address', 'lat', 'lng'] as const;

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

export function noticeCancellation(tx: Work, event: EventRow) {
  return tellFollowers(tx, event.id, {
    title: `Cancelled: ${event.title}`,
    body: `The host has cancelled this event (${formatDayAndHours(event)}).`,
  });
}

/** Only a new time or place is worth a notice. */
export async function noticeChanges(
  tx: Work,
  before: EventRow,
  after: EventRow,
): Promise<void> {
  const differs = (column: keyof EventRow) =>
    !isEqual(before[column], after[column]);
  const changed = [TIME.some(differs) && 'time', PLACE.some(differs) && 'place']
    .filter(Boolean)
    .join(' and ');
  if (changed) {
    await tellFollowers(tx, after.id, {
      title: `New ${changed}: ${after.title}`,
      body: `It has changed to ${formatDayAndHours(after)}, at ${after.address}.`,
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
