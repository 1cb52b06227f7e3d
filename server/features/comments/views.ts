import type {Comment, CommentPage} from '../../../contract/comments';
import type {Person} from '../../../contract/posts';
import type {Viewer} from '../../context';
import type {PostRow} from '../posts/queries';
import {personView} from '../users/views';
import type {CommentRow} from './queries';

// On their own post an owner is the post's persona, so a block of their name
// must not hide what they write on an anonymous one.
function isBlocked({author_id}: CommentRow, post: PostRow, viewer: Viewer) {
  return (
    author_id !== null &&
    author_id !== post.owner_id &&
    viewer.blockedPersonas.has(author_id)
  );
}

/** A blocked person's comment shows only to the post's owner, who may remove it. */
export function isShownTo(row: CommentRow, post: PostRow, viewer: Viewer) {
  return viewer.id === post.owner_id || !isBlocked(row, post, viewer);
}

export function authorView(row: CommentRow, post: PostRow): Person | null {
  const anonymous = post.anonymous && row.author_id === post.owner_id;
  return personView(row, {anonymous});
}

export function parentView(post: PostRow, viewer: Viewer): CommentPage['post'] {
  const {title, open, anonymous} = post;
  return {title, open, anonymous, mine: post.owner_id === viewer.id};
}

export function commentView(
  row: CommentRow,
  post: PostRow,
  viewer: Viewer,
): Comment {
  return {
    id: row.id,
    parent_type: row.parent_type,
    parent_id: row.parent_id,
    body: row.body,
    author: authorView(row, post),
    by_owner: row.author_id === post.owner_id,
    mine: row.author_id === viewer.id,
    folded: isBlocked(row, post, viewer),
    created_at: row.created_at.toISOString(),
  };
}
