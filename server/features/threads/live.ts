import {compact, groupBy, uniq} from 'es-toolkit';
import type {InboxServerFrame} from '../../../contract/threads';
import {beginWork} from '../../context';
import type {Change} from '../../realtime/changeFeed';
import type {LiveContext} from '../../realtime/liveServer';
import {findMessages, type MessageRow} from './messageQueries';
import {
  countUnread,
  findSides,
  findThreadsOfPosts,
  type ThreadPeople,
} from './queries';
import {messageView, threadView} from './views';

/** With an `id`, one message has changed. With `read_at`, a thread has been read. */
interface MessageColumns {
  id?: string;
  read_at?: string | null;
  thread_id: string;
  sender_id: string | null;
  recipient_id: string | null;
}

function send(live: LiveContext, userId: string, frame: InboxServerFrame) {
  live.connections.ofUser(userId).forEach(socket => socket.send(frame));
}

function connectedOf({connections}: LiveContext, userIds: (string | null)[]) {
  return uniq(compact(userIds)).filter(id => connections.ofUser(id).length > 0);
}

/** The sides of these threads whose people have a socket on this process. */
async function listeningSides(
  live: LiveContext,
  threads: {id: string; people: (string | null)[]}[],
) {
  const heard = threads.filter(({people}) => connectedOf(live, people)[0]);
  const ids = uniq(heard.map(({id}) => id));
  const userIds = connectedOf(
    live,
    heard.flatMap(({people}) => people),
  );
  return ids.length > 0 ? findSides(beginWork(live), ids, userIds) : [];
}

async function announceThreads(live: LiveContext, threads: ThreadPeople[]) {
  const sides = await listeningSides(
    live,
    threads.map(row => ({id: row.id, people: [row.owner_id, row.other_id]})),
  );
  // An owner doesn't learn of an asker until they write.
  const known = sides.filter(side => side.first_message_at || !side.owns_post);
  for (const side of known) {
    send(live, side.user_id, {
      type: 'thread.updated',
      thread: threadView(side),
    });
  }
}

async function announceUnread(live: LiveContext, userIds: string[]) {
  for (const userId of connectedOf(live, userIds)) {
    const unread_count = await countUnread(live.db, userId);
    send(live, userId, {type: 'unread.updated', unread_count});
  }
}

function messageFrame(
  row: MessageRow,
  viewerId: string,
  isNew: boolean,
): InboxServerFrame {
  if (!row.shown) {
    return {type: 'message.removed', id: row.id, thread_id: row.thread_id};
  }
  const type = isNew ? 'message.created' : 'message.updated';
  return {type, message: messageView(row, viewerId)};
}

async function announceMessages(
  live: LiveContext,
  changes: Change<MessageColumns>[],
) {
  const rows = changes.map(({row}) => row);
  const sides = await listeningSides(
    live,
    rows.map(row => ({
      id: row.thread_id,
      people: [row.sender_id, row.recipient_id],
    })),
  );
  if (sides.length === 0) {
    return;
  }
  const newIds = new Set(changes.map(({before, row}) => !before && row.id));
  const found = await findMessages(live.db, compact(rows.map(({id}) => id)));
  const messagesIn = groupBy(found, row => row.thread_id);
  const changesIn = groupBy(rows, row => row.thread_id);
  const recipientIds = new Set<string>();

  for (const side of sides) {
    const {id: thread_id, user_id: userId} = side;
    for (const row of messagesIn[thread_id] ?? []) {
      send(live, userId, messageFrame(row, userId, newIds.has(row.id)));
    }
    for (const change of changesIn[thread_id] ?? []) {
      if (change.recipient_id === userId) {
        recipientIds.add(userId);
      } else if (change.read_at) {
        const read_at = new Date(change.read_at).toISOString();
        send(live, userId, {type: 'thread.read', thread_id, read_at});
      }
    }
    send(live, userId, {type: 'thread.updated', thread: threadView(side)});
  }
  await announceUnread(live, [...recipientIds]);
}

export function followThreads(live: LiveContext): void {
  const {changes, db} = live;
  changes.on<MessageColumns>('messages', all => announceMessages(live, all));
  changes.on<ThreadPeople>('threads', all =>
    announceThreads(
      live,
      all.map(({row}) => row),
    ),
  );
  changes.on<{blocker_id: string}>('blocks', all =>
    announceUnread(
      live,
      all.map(({row}) => row.blocker_id),
    ),
  );
  // A thread shows its post's state, and obeys its anonymity and message permission.
  for (const table of ['items', 'events', 'requests']) {
    changes.on<{id: string}>(table, async all => {
      const postIds = all.flatMap(({before}) => before?.id ?? []);
      if (postIds.length > 0) {
        await announceThreads(live, await findThreadsOfPosts(db, postIds));
      }
    });
  }
}
