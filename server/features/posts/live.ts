import {watchFrameSchema} from '../../../contract/postFeeds';
import {parse} from '../../parse';
import type {Connection} from '../../realtime/connection';
import type {LiveContext, LiveFeature} from '../../realtime/liveServer';
import {perProcess} from '../../realtime/perProcess';

/** The id of the post that each socket has on screen. */
const watchesOf = perProcess(({connections}: LiveContext) =>
  connections.createRegistry<string>(),
);

/** Who hears of a post wherever it is: its owner, and whoever has it on screen. */
export function watchersOf(
  live: LiveContext,
  post: {id: string; owner_id: string},
): Set<Connection> {
  const watchers = new Set(live.connections.ofUser(post.owner_id));
  watchesOf(live).forEach((watchedId, connection) => {
    if (watchedId === post.id) {
      watchers.add(connection);
    }
  });
  return watchers;
}

export const takeWatches: LiveFeature = live => ({
  'post.watch'(connection, frame) {
    watchesOf(live).set(connection, parse(watchFrameSchema, frame).id);
    connection.send({type: 'post.watching'});
  },
});
