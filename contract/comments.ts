import {z} from 'zod';
import type {Page, Timestamp} from './fields';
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

export type CommentPage = Page<'comments', Comment> & {
  total: number;
  /** An `open` post still takes comments. */
  post: {title: string; open: boolean; mine: boolean; anonymous: boolean};
};

export type CommentServerFrame =
  | {type: 'comment.created'; comment: Comment}
  | {type: 'comment.updated'; comment: Comment}
  | {type: 'comment.removed'; id: string; parent_id: string};
