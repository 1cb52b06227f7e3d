import {summaryOf} from '../../../contract/messages';
import {nameOf} from '../../../contract/posts';
import type {PushMessage} from '../../../contract/push';
import {READ_ONLY_REASONS, type Thread} from '../../../contract/threads';
import type {Work} from '../../context';
import {Problem} from '../../problem';
import {notifyEach} from '../push/service';
import {insertMessages, WRITTEN_KINDS, type NewMessage} from './messageQueries';
import {findSides} from './queries';
import {threadView} from './views';

// Made from the recipient's own view, so it names nobody whom the thread doesn't.
// It never holds an address, because a push can't be withdrawn.
function pushFor(thread: Thread, {kind, body = ''}: NewMessage): PushMessage {
  const name = nameOf(thread.person);
  return {
    title: thread.post ? `${name} · ${thread.post.title}` : name,
    body: summaryOf({kind, body, mine: false}),
    data: {type: 'thread', id: thread.id},
  };
}

/** Adds a message to each thread, and pushes it to those who haven't blocked its sender. */
export async function deliver(
  tx: Work,
  threadIds: string[],
  message: NewMessage,
): Promise<void> {
  const added = await insertMessages(tx, threadIds, message);
  // The recipient's account went while this waited for the thread.
  if (added.length === 0 && WRITTEN_KINDS.includes(message.kind)) {
    throw new Problem('wrong_state', READ_ONLY_REASONS.person_left);
  }
  const recipientIds = added.map(row => row.recipient_id);
  const sides = await findSides(tx, threadIds, recipientIds);
  await notifyEach(
    tx.db,
    sides.map(side => ({
      userId: side.user_id,
      message: pushFor(threadView(side), message),
    })),
  );
}
