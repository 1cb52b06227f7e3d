import type {Page} from '../../../contract/fields';
import type {Message} from '../../../contract/messages';
import type {Thread} from '../../../contract/threads';
import type {Call} from '../../context';
import {createOnce} from '../../db/idempotency';
import {notFound} from '../../problem';
import {requireAllowance} from '../users/allowance';
import {requireThread, requireWritableThread} from './access';
import {deliver} from './delivery';
import {
  findMessages,
  findMessagesPage,
  type NewMessage,
} from './messageQueries';
import {messageView} from './views';
import {WRITING_ALLOWANCE} from './writingLimit';

type Content = Omit<NewMessage, 'id' | 'senderId'>;

/** Sends what `compose` gives, once, if the viewer may write in the thread. */
export async function sendMessage(
  call: Call,
  threadId: string,
  compose: (tx: Call, thread: Thread) => Content | Promise<Content>,
): Promise<Message> {
  const messageId = await createOnce(call, async (tx, id) => {
    await requireAllowance(tx, WRITING_ALLOWANCE);
    const content = await compose(
      tx,
      await requireWritableThread(tx, threadId),
    );
    await deliver(tx, [threadId], {...content, id, senderId: tx.viewer.id});
  });
  const [message] = await findMessages(call.db, [messageId]);
  if (!message?.shown) {
    throw notFound('message');
  }
  return messageView(message, call.viewer.id);
}

/** Newest first. */
export async function listMessages(
  call: Call,
  threadId: string,
  cursor?: string,
): Promise<Page<'messages', Message>> {
  await requireThread(call, threadId);
  const {rows, next_cursor} = await findMessagesPage(call.db, threadId, cursor);
  const messages = rows.map(row => messageView(row, call.viewer.id));
  return {messages, next_cursor};
}
