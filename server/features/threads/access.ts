import {READ_ONLY_REASONS, type Thread} from '../../../contract/threads';
import type {Call} from '../../context';
import {notFound, Problem} from '../../problem';
import {findSides} from './queries';
import {threadView} from './views';

export async function requireThread(call: Call, id: string): Promise<Thread> {
  const [side] = await findSides(call, [id], [call.viewer.id]);
  if (!side) {
    throw notFound('conversation');
  }
  return threadView(side);
}

/** Applies the poster's message permission. A thread starts only while its post is open. */
export async function requireWritableThread(
  call: Call,
  id: string,
): Promise<Thread> {
  const thread = await requireThread(call, id);
  const {read_only: reason, post} = thread;
  if (reason) {
    const code = reason === 'messaging_off' ? reason : 'wrong_state';
    throw new Problem(code, READ_ONLY_REASONS[reason]);
  }
  const postIsOpen = post?.state === 'open' || post?.state === 'reserved';
  if (!thread.first_message_at && !postIsOpen) {
    throw new Problem(
      'wrong_state',
      `This ${thread.parent_type} has ended, so it takes no new conversations.`,
    );
  }
  return thread;
}
