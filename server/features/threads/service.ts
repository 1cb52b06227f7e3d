import type {Page} from '../../../contract/fields';
import type {PostRef} from '../../../contract/posts';
import type {Inbox, NewThread, Thread} from '../../../contract/threads';
import {inTransaction, type Call} from '../../context';
import {Problem} from '../../problem';
import {requireOwnPost, requireVisiblePost} from '../posts/access';
import {lockViewer} from '../users/queries';
import {requireThread, requireWritableThread} from './access';
import {markRead} from './messageQueries';
import {
  countUnread,
  findAskersPage,
  findInboxPage,
  upsertThread,
} from './queries';
import {threadView} from './views';

/** The viewer's one thread about a post, new or existing. */
export function openThread(
  call: Call,
  {parent_type: type, parent_id: id}: NewThread,
): Promise<Thread> {
  return inTransaction(call, async tx => {
    await lockViewer(tx);
    const post = await requireVisiblePost(tx, {type, id});
    if (post.owner_id === tx.viewer.id) {
      throw new Problem('not_allowed', 'You can’t message yourself.');
    }
    const thread = await upsertThread(tx, post);
    return requireWritableThread(tx, thread.id);
  });
}

export async function listInbox(call: Call, cursor?: string): Promise<Inbox> {
  const [{rows, next_cursor}, unread_count] = await Promise.all([
    findInboxPage(call, cursor),
    countUnread(call.db, call.viewer.id),
  ]);
  return {threads: rows.map(threadView), next_cursor, unread_count};
}

/** The threads about the viewer's own post, in the order that people asked. */
export async function listAskers(
  call: Call,
  post: PostRef,
  cursor?: string,
): Promise<Page<'threads', Thread>> {
  await requireOwnPost(call, post);
  const {rows, next_cursor} = await findAskersPage(call, post.id, cursor);
  return {threads: rows.map(threadView), next_cursor};
}

export function readThread(call: Call, id: string): Promise<Thread> {
  return inTransaction(call, async tx => {
    await markRead(tx, id);
    return requireThread(tx, id);
  });
}
