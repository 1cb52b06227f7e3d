import {keyBy, memoize} from 'es-toolkit';
import {distanceMetres, type Circle} from '../../../contract/geo';
import {RADIUS_KM} from '../../../contract/limits';
import type {ServerFrame} from '../../../contract/live';
import {feedCircleSchema, type RemovedPost} from '../../../contract/postFeeds';
import {isPro, proChoiceIn} from '../../../contract/tiers';
import {beginWork, type Viewer, type Work} from '../../context';
import {parse} from '../../parse';
import type {Change} from '../../realtime/changeFeed';
import {encodeFrame} from '../../realtime/connection';
import type {LiveFeature} from '../../realtime/liveServer';
import {requireTierOnSocket} from '../billing/tierGuard';
import {watchersOf} from './live';
import {publicPointOf, type PublicPoint} from './place';
import type {PostColumns} from './queries';
import type {Viewpoint} from './views';
import {hasBlocked, type Attributed} from './visibility';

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

function covers(circle: Circle, post: Announced | null): boolean {
  const point = post && publicPointOf(post);
  return !!point && distanceMetres(circle, point) <= circle.radius_km * 1000;
}

/** A circle widens to the free radius when Pro lapses. */
function circleFor({proExpiresAt}: Viewer, asked: Circle, now: Date): Circle {
  return proChoiceIn(asked) && !isPro(proExpiresAt, now)
    ? {...asked, radius_km: RADIUS_KM.freeMin}
    : asked;
}

/** Sends each change of a post to its watchers, and to those who follow where it is or was. */
export function postFeed<Row extends PostColumns, Post>(
  feed: PostFeed<Row, Post>,
): LiveFeature {
  return live => {
    const circles = live.connections.createRegistry<Circle>();

    function audienceOf({before, after, row}: Change<Announced>, now: Date) {
      const audience = watchersOf(live, row);
      for (const [connection, asked] of circles) {
        const circle = circleFor(connection.viewer, asked, now);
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
      for (const connection of audienceOf(change, now)) {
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
      async [`${feed.table}.subscribe`](connection, frame) {
        const {lat, lng, radius} = parse(feedCircleSchema, frame);
        const circle = {lat, lng, radius_km: radius};
        await requireTierOnSocket(live, connection, circle);
        if (connection.isOpen) {
          circles.set(connection, circle);
          connection.send({type: `${feed.table}.subscribed`});
        }
      },
    };
  };
}
