import type {
  Comment,
  CommentPage,
  CommentParent,
} from '../../../contract/comments';
import {nameOf} from '../../../contract/posts';
import type {Call} from '../../context';
import {createOnce} from '../../db/idempotency';
import {notFound, Problem} from '../../problem';
import {requireOwnPost, requireVisiblePost} from '../posts/access';
import type {PostRow} from '../posts/queries';
import {notify} from '../push/service';
import {WRITING_ALLOWANCE} from '../threads/writingLimit';
import {requireAllowance} from '../users/allowance';
import {
  countComments,
  findAnswered,
  findComments,
  findCommentsPage,
  findOwnerToTell,
  insertComment,
  markDeleted,
  parentOf,
  type CommentRow,
} from './queries';
import {authorView, commentView, parentView} from './views';

async function requireComment({db}: Call, id: string): Promise<CommentRow> {
  const [comment] = await findComments(db, [id]);
  if (!comment?.shown) {
    throw notFound('comment');
  }
  return comment;
}

async function pushComment(tx: Call, post: PostRow, comment: CommentRow) {
  const byOwner = comment.author_id === post.owner_id;
  const people = await (byOwner ? findAnswered : findOwnerToTell)(tx, post);
  const name = nameOf(authorView(comment, post));
  await notify(
    tx.db,
    people.map(({id}) => id),
    {
      title: `${name} ${byOwner ? 'replied' : 'commented'} on “${post.title}”`,
      body: comment.body,
      data: {...parentOf(comment), part: 'comments'},
    },
  );
}

export async function addComment(
  call: Call,
  parent: CommentParent,
  body: string,
): Promise<Comment> {
  const post = await requireVisiblePost(call, parent);
  const commentId = await createOnce(call, async (tx, id) => {
    if (!post.open) {
      throw new Problem(
        'wrong_state',
        `This ${post.type} has ended, so it takes no new comments.`,
      );
    }
    await requireAllowance(tx, WRITING_ALLOWANCE);
    await insertComment(tx, post, {id, body});
    await pushComment(tx, post, await requireComment(tx, id));
  });
  return commentView(await requireComment(call, commentId), post, call.viewer);
}

/** Newest first. */
export async function listComments(
  call: Call,
  parent: CommentParent,
  cursor?: string,
): Promise<CommentPage> {
  const post = await requireVisiblePost(call, parent);
  const [{rows, next_cursor}, total] = await Promise.all([
    findCommentsPage(call, post, cursor),
    countComments(call, post),
  ]);
  const comments = rows.map(row => commentView(row, post, call.viewer));
  return {comments, next_cursor, total, post: parentView(post, call.viewer)};
}

export async function deleteComment(call: Call, id: string): Promise<void> {
  const comment = await requireComment(call, id);
  if (comment.author_id !== call.viewer.id) {
    await requireOwnPost(call, parentOf(comment));
  }
  await markDeleted(call.db, id);
}
