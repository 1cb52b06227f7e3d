import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {inTransaction, type Work} from '../../context';
import {notify} from '../push/service';
import {findSides} from '../threads/queries';
import {claimDueReminders} from './queries';

/** Reminds each collector once, unless the time has passed or the item has gone. */
export function remindCollectors(work: Work): Promise<void> {
  return inTransaction(work, async tx => {
    for (const due of await claimDueReminders(tx)) {
      const [side] = await findSides(tx, [due.thread_id], [due.collector_id]);
      if (side?.post?.state === 'reserved' && due.pickup_at > tx.now) {
        const wait = formatDistanceStrict(due.pickup_at, tx.now);
        await notify(tx.db, [due.collector_id], {
          title: `Pickup in ${wait}`,
          body: `“${side.post.title}” is waiting for you. If you can’t make it, please let the giver know.`,
          data: {type: 'thread', id: due.thread_id},
        });
      }
    }
  });
}
