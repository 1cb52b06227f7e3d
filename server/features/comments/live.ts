import {groupBy, uniqBy} from 'es-toolkit';
import type {CommentServerFrame} from '../../../contract/comments';
import {beginWork, type Viewer} from '../../context';
import type {LiveContext} from '../../realtime/liveServer';
import {findItems} from '../items/queries';
import {subscribersAround} from '../nearby/subscriptions';
import {watchersOf} from '../posts/live';
import {publicPointOf} from '../posts/place';
import {findPost, type PostRow} from '../posts/queries';
import {hasBlocked} from '../posts/visibility';
import {
  findCommenterIds,
  findComments,
  parentOf,
  type CommentRow,
} from './queries';
import {commentView, isShownTo} from './views';

function frameOf(
  row: CommentRow,
  post: PostRow,
  {viewer, isNew}: {viewer: Viewer; isNew: boolean},
): CommentServerFrame {
  if (!row.shown) {
    return {type: 'comment.removed', id: row.id, parent_id: post.id};
  }
  const type = isNew ? 'comment.created' : 'comment.updated';
  return {type, comment: commentView(row, post, viewer)};
}

export function followComments(live: LiveContext): void {
  const {changes, connections, db} = live;

  /** The post's owner, its commenters, and whoever has it on screen or on their map. */
  async function audienceOf(post: PostRow) {
    const commenterIds = await findCommenterIds(db, post.id);
    const items = await findItems(beginWork(live), [post.id]);
    const audience = new Set([
      ...watchersOf(live, post),
      ...commenterIds.flatMap(id => connections.ofUser(id)),
      ...items.flatMap(item => subscribersAround(live, publicPointOf(item))),
    ]);
    return [...audience].filter(({viewer}) => !hasBlocked(viewer, post));
  }

  changes.on<{id: string}>('comments', async all => {
    const newIds = new Set(all.map(({before, row}) => !before && row.id));
    const rows = await findComments(
      db,
      all.map(({row}) => row.id),
    );
    const rowsOn = groupBy(rows, row => row.parent_id);
    for (const first of uniqBy(rows, row => row.parent_id)) {
      const post = await findPost(beginWork(live), parentOf(first));
      if (!post || post.withdrawn) {
        continue;
      }
      for (const connection of await audienceOf(post)) {
        const {viewer} = connection;
        for (const row of rowsOn[post.id] ?? []) {
          if (isShownTo(row, post, viewer)) {
            const isNew = newIds.has(row.id);
            connection.send(frameOf(row, post, {viewer, isNew}));
          }
        }
      }
    }
  });
}
