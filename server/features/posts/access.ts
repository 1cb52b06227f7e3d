import type {PostRef} from '../../../contract/posts';
import type {Call} from '../../context';
import {notFound, Problem} from '../../problem';
import {findPost, type PostRow} from './queries';
import {hasBlocked} from './visibility';

export async function requireVisiblePost(
  call: Call,
  ref: PostRef,
): Promise<PostRow> {
  const post = await findPost(call, ref);
  if (!post || post.withdrawn || hasBlocked(call.viewer, post)) {
    throw notFound(ref.type);
  }
  return post;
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
