import type {Sql} from 'sql-template-tag';
import type {Work} from '../../context';
import {findPost} from '../posts/queries';
import {deliver} from '../threads/delivery';
import {findThreadsOfPosts} from '../threads/queries';
import {deleteReservations} from './queries';

/** Leaves the owner's notice in the thread of everyone who asked about an item. */
export async function tellAskers(
  tx: Work,
  itemId: string,
  kind: 'free_again' | 'taken',
  exceptThreadId?: string,
): Promise<void> {
  const item = await findPost(tx, {type: 'item', id: itemId});
  if (!item || item.withdrawn || (kind === 'free_again' && !item.open)) {
    return;
  }
  const threadIds = (await findThreadsOfPosts(tx.db, [itemId]))
    .filter(({id, started}) => started && id !== exceptThreadId)
    .map(({id}) => id);
  await deliver(tx, threadIds, {kind, senderId: item.owner_id});
}

/** Ends reservations and says so in their threads. By default, the owner did it. */
export async function endReservations(tx: Work, where: Sql, byId?: string) {
  const ended = await deleteReservations(tx, where);
  for (const {thread_id, owner_id} of ended) {
    const senderId = byId ?? owner_id;
    await deliver(tx, [thread_id], {kind: 'released', senderId});
  }
  return ended;
}

/** Ends reservations, and tells the others who asked that each item is free again. */
export async function releaseReservations(tx: Work, where: Sql, byId?: string) {
  for (const {item_id, thread_id} of await endReservations(tx, where, byId)) {
    await tellAskers(tx, item_id, 'free_again', thread_id);
  }
}
