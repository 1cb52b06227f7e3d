import {keyBy, memoize} from 'es-toolkit';
import {distanceMetres} from '../../../contract/geo';
import type {ServerFrame} from '../../../contract/live';
import {
  feedCircleSchema,
  type FeedCircle,
  type RemovedPost,
} from '../../../contract/postFeeds';
import {beginWork, type Work} from '../../context';
import {parse} from '../../parse';
import type {Change} from '../../realtime/changeFeed';
import {encodeFrame} from '../../realtime/connection';
import type {LiveFeature} from '../../realtime/liveServer';
import {requireTierFor} from '../billing/tierGuard';
import {watchersOf} from '../posts/live';
import {publicPointOf, type PublicPoint} from '../posts/place';
import {hasBlocked, type Attributed} from '../posts/visibility';
import type {PostColumns} from './queries';
import type {Viewpoint} from './views';

/** The columns that the table's trigger names. */
interface Announced extends Attributed, PublicPoint {
  owner_id: string;
}

interface PostFeed<Row, Post> {
  table: 'events' | 'requests';
  find(work: Work, ids: string[]): Promise<Row[]>;
  view(row: Row, viewpoint: Viewpoint): Post;
  created(post: Post): ServerFrame;
  updated(post: Post | RemovedPost): ServerFrame;
}

function covers(circle: FeedCircle, post: Announced | null): boolean {
  const point = post && publicPointOf(post);
  return !!point && distanceMetres(circle, point) <= circle.radius * 1000;
}

/** Sends each change of a post to its watchers, and to those who follow where it is or was. */
export function postFeed<Row extends PostColumns, Post>(
  feed: PostFeed<Row, Post>,
): LiveFeature {
  return live => {
    const circles = live.connections.createRegistry<FeedCircle>();

    function audienceOf({before, after, row}: Change<Announced>) {
      const audience = watchersOf(live, row);
      for (const [connection, circle] of circles) {
        if (covers(circle, after) || covers(circle, before)) {
          audience.add(connection);
        }
      }
      return audience;
    }

    function announce(change: Change<Announced>, now: Date, row?: Row) {
      const {id, owner_id} = change.row;
      const toFrame = change.before ? feed.updated : feed.created;
      const frameFor = memoize((mine: boolean) =>
        encodeFrame(
          row && !row.withdrawn
            ? toFrame(feed.view(row, {mine, now}))
            : feed.updated({id, status: 'removed'}),
        ),
      );
      for (const connection of audienceOf(change)) {
        if (!hasBlocked(connection.viewer, row ?? change.row)) {
          connection.sendEncoded(frameFor(connection.viewer.id === owner_id));
        }
      }
    }

    live.changes.on<Announced>(feed.table, async changes => {
      const work = beginWork(live);
      const ids = changes.map(change => change.row.id);
      const rows = keyBy(await feed.find(work, ids), row => row.id);
      for (const change of changes) {
        announce(change, work.now, rows[change.row.id]);
      }
    });

    return {
      [`${feed.table}.subscribe`](connection, frame) {
        const circle = parse(feedCircleSchema, frame);
        const caller = {viewer: connection.viewer, now: live.clock.now()};
        requireTierFor(caller, {radius_km: circle.radius});
        circles.set(connection, circle);
        connection.send({type: `${feed.table}.subscribed`});
      },
    };
  };
}
