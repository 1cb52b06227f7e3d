import type {Message} from '../../../contract/messages';
import type {ReadOnlyReason, Thread} from '../../../contract/threads';
import {thumbUrl} from '../photos/views';
import {personView} from '../users/views';
import type {MessageRow} from './messageQueries';
import type {SideRow} from './queries';

function readOnlyReason(side: SideRow): ReadOnlyReason | null {
  if (side.display_name === null) {
    return 'person_left';
  }
  const permitted = side.owns_post || side.allow_messages || side.owner_wrote;
  return permitted ? null : 'messaging_off';
}

export function threadView(side: SideRow): Thread {
  const {post, anonymous} = side;
  return {
    id: side.id,
    parent_type: side.parent_type,
    parent_id: side.parent_id,
    mine: side.owns_post,
    post: post && {
      title: post.title,
      thumb_url: post.cover_photo_id && thumbUrl(post.cover_photo_id),
      state: post.state,
      location_type: post.location_type,
      anonymous,
    },
    person: personView(side, {anonymous: anonymous && !side.owns_post}),
    first_message_at: side.first_message_at?.toISOString() ?? null,
    last_message_at: side.last_message_at?.toISOString() ?? null,
    last_message: side.last_message,
    unread_count: side.unread_count,
    read_only: readOnlyReason(side),
    reservation:
      post && side.reserved_here
        ? {pickup_at: side.pickup_at?.toISOString() ?? null}
        : null,
    shared_place: side.shared_place,
  };
}

export function messageView(row: MessageRow, viewerId: string): Message {
  const mine = row.sender_id === viewerId;
  return {
    id: row.id,
    thread_id: row.thread_id,
    kind: row.kind,
    body: row.body,
    mine,
    sender: personView(row, row),
    place: row.place,
    pickup_at: row.pickup_at?.toISOString() ?? null,
    send_key: mine ? row.send_key : null,
    created_at: row.created_at.toISOString(),
    read_at: row.read_at?.toISOString() ?? null,
  };
}
