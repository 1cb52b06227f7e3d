import {uniq} from 'es-toolkit';
import {subscribeFrameSchema} from '../../../contract/nearby';
import {parse} from '../../parse';
import type {LiveFeature} from '../../realtime/liveServer';
import {requireTierOnSocket} from '../billing/tierGuard';
import {fanOut} from './fanOut';
import {findCachedItems} from './itemCache';
import type {ListingRow} from './listing';
import {Subscription, subscriptionsOf} from './subscriptions';

export const followItems: LiveFeature = live => {
  live.changes.on<ListingRow>('items', async changes => {
    const ids = uniq(changes.map(({row}) => row.id));
    const rows = await findCachedItems(live, ids);
    for (const change of changes) {
      fanOut(live, change, rows.get(change.row.id));
    }
  });

  return {
    async subscribe(connection, frame) {
      const {radius, ...rest} = parse(subscribeFrameSchema, frame);
      const search = {...rest, radius_km: radius};
      await requireTierOnSocket(live, connection, search);
      if (connection.isOpen) {
        subscriptionsOf(live).set(connection, new Subscription(search));
        connection.send({type: 'subscribed', revision: live.changes.revision});
      }
    },
  };
};
