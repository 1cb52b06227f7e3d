import sql, {type Sql} from 'sql-template-tag';
import type {MessageKind} from '../../../contract/messages';
import type {Place} from '../../../contract/places';
import type {Call, Work} from '../../context';
import type {Database} from '../../db/database';
import {findPage, newestFirst} from '../../db/paging';
import type {PersonColumns} from '../users/views';

/** The person's columns are the sender's. */
export interface MessageRow extends PersonColumns {
  id: string;
  thread_id: string;
  sender_id: string | null;
  anonymous: boolean;
  kind: MessageKind;
  body: string;
  place: Place | null;
  pickup_at: Date | null;
  send_key: string | null;
  shown: boolean;
  created_at: Date;
  read_at: Date | null;
}

const MESSAGE_ROWS = sql`
  select messages.*, users.display_name, users.avatar_photo_id,
    case when address is not null
      then json_build_object('address', address, 'lat', lat, 'lng', lng) end as place,
    (select (select anonymous from posts where posts.id = threads.parent_id)
     from threads where threads.id = thread_id and owner_id = sender_id) is true as anonymous
  from messages left join users on users.id = sender_id`;

/** In the order of sending, hidden ones included. */
export function findMessages(db: Database, ids: string[]) {
  return db.rows<MessageRow>(
    sql`${MESSAGE_ROWS} where messages.id = any(${ids}) order by messages.created_at`,
    {prepared: true},
  );
}

export function findMessagesPage(
  db: Database,
  threadId: string,
  cursor?: string,
) {
  const query = sql`${MESSAGE_ROWS} where thread_id = ${threadId} and shown`;
  return findPage<MessageRow>(db, query, newestFirst('messages'), cursor);
}

/** The address that an item's giver has shared with the viewer, if any. */
export function findSharedPlace({db, viewer}: Call, itemId: string) {
  return db.first<Place>(
    sql`
      select address, lat, lng from threads join messages on thread_id = threads.id
      where parent_id = ${itemId} and other_id = ${viewer.id}
        and address is not null and shown`,
    {prepared: true},
  );
}

/** The kinds that a person chooses to send to one other. The rest follow from events. */
export const WRITTEN_KINDS: MessageKind[] = ['text', 'address', 'reserved'];

export interface NewMessage {
  kind: MessageKind;
  senderId: string;
  /** Only for a message to one thread. */
  id?: string;
  body?: string;
  place?: Place;
  pickupAt?: Date | null;
  sendKey?: string;
}

/**
 * Adds the message to each thread, at least a millisecond after the one before it.
 * Nothing is sent in a hidden user's name, not even by a sweep.
 */
export function insertMessages(
  {db, now}: Work,
  threadIds: string[],
  {id, kind, senderId, body = '', place, pickupAt, sendKey}: NewMessage,
) {
  return db.rows<{recipient_id: string}>(sql`
    with thread as (
      update threads set
        first_message_at = coalesce(first_message_at, ${now}),
        last_message_at = greatest(last_message_at + interval '1 ms', ${now}),
        owner_wrote = owner_wrote or (owner_id = ${senderId} and ${WRITTEN_KINDS.includes(kind)})
      where id = any(${threadIds}) and owner_id is not null and other_id is not null
        and not (select hidden from users where id = ${senderId})
      returning id, last_message_at,
        case owner_id when ${senderId} then other_id else owner_id end as recipient_id)
    insert into messages (
      id, thread_id, sender_id, recipient_id, created_at,
      kind, body, address, lat, lng, pickup_at, send_key)
    select coalesce(${id}, gen_random_uuid()), id, ${senderId}, recipient_id, last_message_at,
      ${kind}, ${body}, ${place?.address}, ${place?.lat}, ${place?.lng}, ${pickupAt}, ${sendKey}
    from thread returning recipient_id`);
}

/** Announces the reading once, where a trigger would run for every message. */
export async function markRead({db, viewer, now}: Call, threadId: string) {
  await db.run(sql`
    with marked as (
      update messages set read_at = greatest(created_at, ${now})
      where recipient_id = ${viewer.id} and thread_id = ${threadId}
        and read_at is null and shown
      returning read_at, thread_id, sender_id, recipient_id)
    select announce('messages', null, to_jsonb(latest))
    from (table marked order by read_at desc limit 1) latest`);
}

export async function blankAddresses({db}: Work, where: Sql) {
  await db.run(sql`
    update messages set address = null, lat = null, lng = null
    where address is not null and ${where}`);
}
