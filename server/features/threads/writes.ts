import sql, {type Sql} from 'sql-template-tag';
import type {MessageKind} from '../../../contract/messages';
import type {Place} from '../../../contract/places';
import type {Call, Work} from '../../context';
import type {PostRow} from '../posts/queries';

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

export function upsertThread({db, viewer}: Call, post: PostRow) {
  return db.one<{id: string}>(sql`
    insert into threads (parent_type, parent_id, owner_id, other_id)
    values (${post.type}, ${post.id}, ${post.owner_id}, ${viewer.id})
    on conflict (parent_id, other_id) do update set parent_type = excluded.parent_type
    returning id`);
}

/** Adds the message to each thread, at least a millisecond after the one before it. */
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
