import {inTransaction, type Work} from '../../context';
import {notify} from '../push/service';
import {onItemEnded} from '../reservations/service';
import {
  claimExpiredItems,
  claimReminders,
  findEndingSoon,
  SWEEP_BATCH,
} from './expiryQueries';
import {endingSoonPush} from './pushes';

/** Runs `batch`, which resolves how many rows it claimed, until none are left. */
async function inBatches(work: Work, batch: (tx: Work) => Promise<number>) {
  let claimed: number;
  do {
    claimed = await inTransaction(work, batch);
  } while (claimed === SWEEP_BATCH);
}

/** Reads already treat these as expired. Storing it tells the open maps. */
export function expireItems(work: Work): Promise<void> {
  return inBatches(work, async tx => {
    const expired = await claimExpiredItems(tx);
    for (const {id} of expired.filter(item => item.reserved)) {
      await onItemEnded(tx, id, 'expired');
    }
    return expired.length;
  });
}

export function remindOwners(work: Work): Promise<void> {
  return inBatches(work, async tx => {
    const ownerIds = await claimReminders(tx);
    for (const first of await findEndingSoon(tx, ownerIds)) {
      await notify(tx.db, [first.owner_id], endingSoonPush(first, first.count));
    }
    return ownerIds.length;
  });
}
