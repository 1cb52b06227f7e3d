import {groupBy, uniqBy} from 'es-toolkit';
import {
  watchCommentsFrameSchema,
  type CommentServerFrame,
} from '../../../contract/comments';
import {beginWork, type Viewer} from '../../context';
import {parse} from '../../parse';
import type {FrameHandlers} from '../../realtime/conversation';
import type {LiveContext} from '../../realtime/liveServer';
import {findItems} from '../items/queries';
import {subscribersAround} from '../nearby/subscriptions';
import {findPost, type PostRow} from '../posts/queries';
import {hasBlocked} from '../posts/visibility';
import {findCommenterIds, findComments, type CommentRow} from './queries';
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

export function followComments(live: LiveContext): FrameHandlers {
  const {changes, connections, db} = live;
  const watches = connections.createRegistry<string>();

  /** The post's owner, its commenters, and whoever has it on screen or on their map. */
  async function audienceOf(post: PostRow) {
    const people = [post.owner_id, ...(await findCommenterIds(db, post.id))];
    const items = await findItems(beginWork(live), [post.id]);
    const audience = new Set([
      ...people.flatMap(id => connections.ofUser(id)),
      ...items.flatMap(({public_lat: lat, public_lng: lng}) =>
        subscribersAround(live, {lat, lng}),
      ),
    ]);
    for (const [connection, postId] of watches) {
      if (postId === post.id) {
        audience.add(connection);
      }
    }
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
      const ref = {type: first.parent_type, id: first.parent_id};
      const post = await findPost(beginWork(live), ref);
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

  return {
    'comments.watch'(connection, frame) {
      watches.set(connection, parse(watchCommentsFrameSchema, frame).post_id);
      connection.send({type: 'comments.watching'});
    },
  };
}
