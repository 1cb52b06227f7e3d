import sql from 'sql-template-tag';
import type {Call} from '../../context';
import {blankAddresses} from '../threads/messageQueries';
import {deleteAbandonedThreads} from '../threads/queries';
import {endReservations, releaseReservations} from './releasing';

/** A blocker can't open the thread again, so its reservation and their address end now. */
export async function endHandover(tx: Call, threadId: string): Promise<void> {
  const {id} = tx.viewer;
  await releaseReservations(
    tx,
    sql`thread_id = ${threadId} and ${id} in (owner_id, other_id)`,
    id,
  );
  await blankAddresses(tx, sql`thread_id = ${threadId} and sender_id = ${id}`);
}

/** The first step of deleting an account. */
export async function leaveThreads(tx: Call): Promise<void> {
  const {id} = tx.viewer;
  await endReservations(tx, sql`owner_id = ${id}`);
  await releaseReservations(tx, sql`other_id = ${id}`, id);
  await blankAddresses(tx, sql`${id} in (sender_id, recipient_id)`);
  await deleteAbandonedThreads(tx.db, id);
}
