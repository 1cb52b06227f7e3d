import {z} from 'zod';
import {idSchema, setOf, type Page, type Timestamp} from './fields';
import {TEXT_LIMITS} from './limits';
import type {Person, PostRef} from './posts';
import {typedText} from './text';

export type CommentParent = PostRef<'item' | 'event'>;

export const newCommentSchema = z.object({
  body: typedText('comment', TEXT_LIMITS.comment),
});

export interface Comment {
  id: string;
  parent_type: CommentParent['type'];
  parent_id: string;
  body: string;
  author: Person | null;
  /** Written by the item's giver or the event's host. */
  by_owner: boolean;
  mine: boolean;
  /** By someone the viewer has blocked, on the viewer's own post. */
  folded: boolean;
  created_at: Timestamp;
}

export type CommentPage = Page<'comments', Comment> & {total: number};

export const MOST_WATCHED_POSTS = 20;

/** Names the posts whose comments are on screen. It replaces the last. */
export const watchCommentsFrameSchema = z.object({
  type: z.literal('comments.watch'),
  post_ids: setOf(idSchema).max(
    MOST_WATCHED_POSTS,
    `Watch up to ${MOST_WATCHED_POSTS} posts.`,
  ),
});

export type CommentClientFrame = z.input<typeof watchCommentsFrameSchema>;

export type CommentServerFrame =
  | {type: 'comments.watching'}
  | {type: 'comment.created'; comment: Comment}
  | {type: 'comment.updated'; comment: Comment}
  | {type: 'comment.removed'; id: string; parent_id: string};
