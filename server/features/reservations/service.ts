import {subHours} from 'date-fns/subHours';
import sql from 'sql-template-tag';
import type {ItemStatus} from '../../../contract/items';
import type {Reservation, Thread} from '../../../contract/threads';
import {inTransaction, type Call, type Work} from '../../context';
import {invalid, Problem} from '../../problem';
import {lockOwnActiveItem} from '../items/access';
import {requireThread, requireWritableThread} from '../threads/access';
import {deliver} from '../threads/delivery';
import {WRITING_ALLOWANCE} from '../threads/writingLimit';
import {requireAllowance} from '../users/allowance';
import {deleteReservations, saveReservation} from './queries';
import {endReservations, releaseReservations, tellAskers} from './releasing';

async function lockReservable(tx: Call, thread: Thread, pickupAt: Date | null) {
  const item =
    thread.parent_type === 'item' &&
    (await lockOwnActiveItem(tx, thread.parent_id));
  if (!item || item.location_type !== 'home') {
    throw new Problem('wrong_state', 'Only an item at a home can be reserved.');
  }
  if (pickupAt && pickupAt <= tx.now) {
    throw invalid({pickup_at: 'Choose a pickup time that is still to come.'});
  }
  if (pickupAt && pickupAt > item.expires_at) {
    throw invalid({
      pickup_at:
        'The post ends before then. Extend it, or pick an earlier time.',
    });
  }
}

/** Also changes the pickup time, and takes over from another thread's reservation. */
export function reserve(
  call: Call,
  threadId: string,
  {pickup_at}: Reservation,
): Promise<Thread> {
  const pickupAt = pickup_at === null ? null : new Date(pickup_at);
  return inTransaction(call, async tx => {
    await requireAllowance(tx, WRITING_ALLOWANCE);
    const thread = await requireWritableThread(tx, threadId);
    await lockReservable(tx, thread, pickupAt);
    if (thread.reservation?.pickup_at !== (pickupAt?.toISOString() ?? null)) {
      await endReservations(
        tx,
        sql`item_id = ${thread.parent_id} and thread_id <> ${threadId}`,
      );
      // With under an hour to go, the notice is reminder enough.
      const hourBefore = pickupAt && subHours(pickupAt, 1);
      const remindAt = hourBefore && hourBefore > tx.now ? hourBefore : null;
      await saveReservation(tx, thread, {pickupAt, remindAt});
      const senderId = tx.viewer.id;
      await deliver(tx, [threadId], {kind: 'reserved', senderId, pickupAt});
    }
    return requireThread(tx, threadId);
  });
}

/** Either side can. Releasing twice changes nothing. */
export function release(call: Call, threadId: string): Promise<Thread> {
  return inTransaction(call, async tx => {
    await requireThread(tx, threadId);
    await releaseReservations(tx, sql`thread_id = ${threadId}`, tx.viewer.id);
    return requireThread(tx, threadId);
  });
}

/** For an item that has moved to the kerb, where nobody can hold it. */
export function releaseItem(tx: Work, itemId: string): Promise<void> {
  return releaseReservations(tx, sql`item_id = ${itemId}`);
}

/** All who asked hear that it was taken. Of any other ending, only its collector hears. */
export async function onItemEnded(
  tx: Work,
  itemId: string,
  ending: Exclude<ItemStatus, 'active'>,
): Promise<void> {
  if (ending === 'taken') {
    await deleteReservations(tx, sql`item_id = ${itemId}`);
    await tellAskers(tx, itemId, 'taken');
  } else {
    await endReservations(tx, sql`item_id = ${itemId}`);
  }
}
