import type {SafetyTarget} from '../../../contract/safety';
import type {Call} from '../../context';
import {notFound, Problem} from '../../problem';
import {findComments, parentOf} from '../comments/queries';
import {findPost} from '../posts/queries';
import {findCounterpart} from './queries';

export interface Author {
  /** Null once their account is deleted. */
  userId: string | null;
  /** The post on which they are anonymous, if they are. */
  anonymousOn: string | null;
  /** Who the viewer appears to be, where they met this author. */
  viewerPersona: string;
}

/** Ignores blocks, so that what was blocked can still be reported. */
async function findSource(
  call: Call,
  {target_type: type, target_id: id}: SafetyTarget,
) {
  if (type === 'thread') {
    const side = await findCounterpart(call, id);
    return (
      side && {userId: side.counterpart_id, post: await findPost(call, side)}
    );
  }
  if (type === 'comment') {
    const [comment] = await findComments(call.db, [id]);
    const post = comment?.shown && (await findPost(call, parentOf(comment)));
    return post && !post.withdrawn && {userId: comment.author_id, post};
  }
  const post = await findPost(call, {type, id});
  return post && !post.withdrawn && {userId: post.owner_id, post};
}

/** Who is behind a post or a comment, or on the other side of the viewer's thread. */
export async function requireAuthor(
  call: Call,
  target: SafetyTarget,
): Promise<Author> {
  const source = await findSource(call, target);
  if (!source) {
    throw notFound(target.target_type);
  }
  const {userId, post} = source;
  if (userId === call.viewer.id) {
    throw new Problem('not_allowed', 'You can’t report or block yourself.');
  }
  const anonymous = post?.anonymous && post.owner_id === userId;
  const {id} = call.viewer;
  return {
    userId,
    anonymousOn: anonymous ? post.id : null,
    viewerPersona: post?.owner_id === id ? post.persona_id : id,
  };
}
