import sql from 'sql-template-tag';
import type {MessageKind} from '../../../contract/messages';
import type {Place} from '../../../contract/places';
import type {Database} from '../../db/database';
import {pageByTime} from '../../db/paging';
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

const MESSAGES = sql`
  select messages.*, users.display_name, users.avatar_photo_id,
    case when address is not null
      then json_build_object('address', address, 'lat', lat, 'lng', lng) end as place,
    (select (select anonymous from posts where posts.id = threads.parent_id)
     from threads where threads.id = thread_id and owner_id = sender_id) is true as anonymous
  from messages left join users on users.id = sender_id`;

/** In the order of sending, hidden ones included. */
export function findMessages(db: Database, ids: string[]) {
  return db.rows<MessageRow>(
    sql`${MESSAGES} where messages.id = any(${ids}) order by messages.created_at`,
    {prepared: true},
  );
}

export function findMessagesPage(
  db: Database,
  threadId: string,
  cursor?: string,
) {
  const order = {time: sql`messages.created_at`, id: sql`messages.id`};
  return db.rows<MessageRow>(sql`
    ${MESSAGES} where thread_id = ${threadId} and shown
    ${pageByTime(order, 'desc', cursor)}`);
}
