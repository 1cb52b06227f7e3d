import sql, {type Sql} from 'sql-template-tag';
import type {Work} from '../../context';

export interface ReservationRow {
  item_id: string;
  thread_id: string;
  owner_id: string;
  collector_id: string;
  pickup_at: Date | null;
}

const RETURNING = sql`
  returning item_id, thread_id, owner_id, other_id as collector_id, pickup_at`;

export async function saveReservation(
  {db}: Work,
  thread: {id: string; parent_id: string},
  times: {pickupAt: Date | null; remindAt: Date | null},
) {
  await db.run(sql`
    insert into reservations (item_id, thread_id, pickup_at, remind_at)
    values (${thread.parent_id}, ${thread.id}, ${times.pickupAt}, ${times.remindAt})
    on conflict (item_id) do update
    set pickup_at = excluded.pickup_at, remind_at = excluded.remind_at`);
}

/** `where` reads a reservation and its thread. Items are locked first, as everywhere. */
export async function deleteReservations({db}: Work, where: Sql) {
  await db.run(sql`
    select from items where id in (
      select item_id from reservations join threads on threads.id = thread_id where ${where})
    order by id for no key update`);
  return db.rows<ReservationRow>(sql`
    delete from reservations using threads
    where threads.id = thread_id and ${where} ${RETURNING}`);
}

export function claimDueReminders({db, now}: Work) {
  return db.rows<ReservationRow & {pickup_at: Date}>(sql`
    update reservations set remind_at = null from threads
    where threads.id = thread_id and item_id in (
      select item_id from reservations where remind_at <= ${now} for update skip locked)
    ${RETURNING}`);
}
