import type {PostRef, PostType} from '../../../contract/posts';
import type {Call} from '../../context';
import {notFound, Problem} from '../../problem';
import {findPost, lockPost, type PostColumns, type PostRow} from './queries';
import {hasBlocked} from './visibility';

/** A post that is missing, withdrawn or blocked is not there, and nothing says which. */
export function requireVisible<Row extends PostColumns>(
  {viewer}: Call,
  type: PostType,
  post: Row | undefined,
): Row {
  if (!post || post.withdrawn || hasBlocked(viewer, post)) {
    throw notFound(type);
  }
  return post;
}

export async function requireVisiblePost(
  call: Call,
  ref: PostRef,
): Promise<PostRow> {
  return requireVisible(call, ref.type, await findPost(call, ref));
}

export async function requireOwnPost(
  call: Call,
  ref: PostRef,
): Promise<PostRow> {
  const post = await requireVisiblePost(call, ref);
  if (post.owner_id !== call.viewer.id) {
    throw new Problem(
      'not_allowed',
      `Only the person who posted this ${ref.type} can do that.`,
    );
  }
  return post;
}

/** The viewer's post stays as it is until the transaction ends. */
export async function lockOwnPost(tx: Call, ref: PostRef): Promise<void> {
  await lockPost(tx.db, ref);
  await requireOwnPost(tx, ref);
}
