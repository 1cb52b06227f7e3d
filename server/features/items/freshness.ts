import {subHours} from 'date-fns/subHours';
import {GONE_RULE} from '../../../contract/itemLife';
import type {ItemDetail} from '../../../contract/items';
import {inTransaction, type Call} from '../../context';
import {notify} from '../push/service';
import {lockViewer} from '../users/queries';
import {lockActiveItem} from './access';
import {
  countGoneReports,
  deleteGoneReports,
  saveGoneReport,
} from './goneQueries';
import {reportedGonePush} from './pushes';
import {updateItem, type ItemRow} from './queries';
import {getItem} from './reading';

async function countReport(tx: Call, item: ItemRow) {
  await saveGoneReport(tx, item.id);
  const since = subHours(tx.now, GONE_RULE.withinHours);
  const {standing, recent} = await countGoneReports(tx.db, item.id, since);
  const ends = item.location_type === 'kerb' && recent >= GONE_RULE.reports;
  await updateItem(tx.db, item.id, {
    gone_reports: standing,
    ...(ends && {status: 'expired', expires_at: tx.now}),
  });
  if (ends) {
    await notify(tx.db, [item.owner_id], reportedGonePush(item));
  }
}

export function reportGone(call: Call, id: string): Promise<ItemDetail> {
  return inTransaction(call, async tx => {
    await lockViewer(tx);
    const item = await lockActiveItem(tx, id);
    // The owner's doesn't count: they have Mark taken.
    if (item.owner_id !== tx.viewer.id) {
      await countReport(tx, item);
    }
    return getItem(tx, id);
  });
}

export function reportStillThere(call: Call, id: string): Promise<ItemDetail> {
  return inTransaction(call, async tx => {
    await lockActiveItem(tx, id);
    await deleteGoneReports(tx.db, id);
    await updateItem(tx.db, id, {gone_reports: 0, still_there_at: tx.now});
    return getItem(tx, id);
  });
}
