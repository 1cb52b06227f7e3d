import type {ItemFrame, ItemMove} from '../../../contract/nearby';
import {snapToGrid} from '../../../contract/privacyGrid';
import type {Change} from '../../realtime/changeFeed';
import {encodeFrame, type Connection} from '../../realtime/connection';
import type {LiveContext} from '../../realtime/liveServer';
import type {ItemRow} from '../items/queries';
import {itemView, type ItemViewpoint} from '../items/views';
import {watchersOf} from '../posts/live';
import {hasBlocked} from '../posts/visibility';
import {placementOf, toListing, type Listing, type ListingRow} from './listing';
import {subscriptionsOf} from './subscriptions';

/** An item that has moved indoors must not be told of by the spot where it stood. */
function placementView(
  listing: Listing | null,
  row: ItemRow | undefined,
): ItemMove['from'] {
  const placement = listing && placementOf(listing);
  if (!placement || row?.location_type !== 'home') {
    return placement;
  }
  const cell = snapToGrid(placement);
  return cell.lat === placement.lat && cell.lng === placement.lng
    ? placement
    : {...placement, ...cell, blurred: true};
}

function frameView(
  change: Change<ListingRow>,
  row: ItemRow | undefined,
  viewpoint: ItemViewpoint,
  move: ItemMove,
): ItemFrame {
  if (!row || row.withdrawn) {
    const item = {id: change.row.id, status: 'removed'} as const;
    return {type: 'item.updated', item, ...move};
  }
  const type = change.before ? 'item.updated' : 'item.created';
  return {type, item: itemView(row, viewpoint), ...move};
}

/**
 * Sends one change to the sockets whose results it touches, to those with the item
 * open, and to its owner's. `row` is the item as it is now, if it still exists.
 */
export function fanOut(
  live: LiveContext,
  change: Change<ListingRow>,
  row: ItemRow | undefined,
): void {
  const now = live.clock.now();
  const time = now.getTime();
  const before = change.before?.listed ? toListing(change.before) : null;
  const after = change.after?.listed ? toListing(change.after) : null;
  const frames = new Map<string, Buffer>();
  const told = new Set<Connection>();

  function tell(
    connection: Connection,
    from: Listing | null,
    to: Listing | null,
  ) {
    const {viewer} = connection;
    if (told.has(connection) || hasBlocked(viewer, row ?? change.row)) {
      return;
    }
    const mine = viewer.id === change.row.owner_id;
    const kind = `${mine} ${!from} ${!to}`;
    const frame =
      frames.get(kind) ??
      encodeFrame(
        frameView(
          change,
          row,
          {mine, now},
          {
            revision: change.revision,
            from: placementView(from, row),
            to: placementView(to, row),
          },
        ),
      );
    frames.set(kind, frame);
    told.add(connection);
    connection.sendEncoded(frame);
  }

  subscriptionsOf(live).forEach((subscription, connection) => {
    const {viewer} = connection;
    const matcher = subscription.matcherFor(viewer, now);
    const from =
      before && matcher.matches(before, viewer, time) ? before : null;
    const to = after && matcher.matches(after, viewer, time) ? after : null;
    if (from || to) {
      tell(connection, from, to);
    }
  });
  for (const connection of watchersOf(live, change.row)) {
    tell(connection, null, null);
  }
}
