import type {Message} from '../../../../contract/messages';
import {isGiverIn, type Thread} from '../../../../contract/threads';

const OPENERS = {
  item: ['Is this still available?', 'I can collect today'],
  event: ['Is it still on?', 'What will be there?'],
  request: ['I have one you can have', 'Are you still looking?'],
};

function repliesFor(thread: Thread): string[] {
  const giving = isGiverIn(thread);
  const state = thread.post?.state;
  if (!thread.last_message) {
    return thread.mine ? [] : OPENERS[thread.parent_type];
  }
  if (thread.reservation || (thread.shared_place && state === 'open')) {
    return giving
      ? ['See you then', 'Thanks']
      : ['Thanks', 'On my way', 'Running late'];
  }
  if (giving && state === 'reserved') {
    return ['It’s reserved for now', 'You’re next in line'];
  }
  if (giving && state === 'open') {
    const answer = thread.last_message.mine ? [] : ['Yes, it’s available'];
    return [...answer, 'When can you collect?'];
  }
  return thread.last_message.mine ? [] : ['Thanks'];
}

/** What the user is likely to say next, less what they have said already. */
export function quickReplies(
  thread: Thread,
  said: Pick<Message, 'body'>[],
): string[] {
  return repliesFor(thread).filter(
    reply => !said.some(({body}) => body === reply),
  );
}
