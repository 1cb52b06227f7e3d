import {expiryAs} from '../../../contract/itemLife';
import type {
  ItemChanges,
  ItemDetail,
  LocationType,
} from '../../../contract/items';
import {inTransaction, type Call} from '../../context';
import {setPhotos} from '../photos/attachments';
import {releaseItem} from '../reservations/service';
import {lockOwnActiveItem} from './access';
import {deleteGoneReports} from './goneQueries';
import {publicPlaceOf} from './place';
import type {ItemRow} from './queries';
import {getItem} from './reading';
import {updateItem, wordColumnsOf, type ChangedColumns} from './writes';

/** An item that moves between kerb and home starts afresh there. */
async function offerAs(
  tx: Call,
  item: ItemRow,
  type: LocationType,
): Promise<ChangedColumns> {
  await deleteGoneReports(tx.db, item.id);
  if (item.reserved) {
    // Nobody can hold a thing on the kerb.
    await releaseItem(tx, item.id);
  }
  return {
    expires_at: expiryAs(type, item, tx.now),
    expiry_reminded: false,
    gone_reports: 0,
  };
}

export function editItem(
  call: Call,
  id: string,
  {photo_ids, ...changes}: ItemChanges,
): Promise<ItemDetail> {
  return inTransaction(call, async tx => {
    const item = await lockOwnActiveItem(tx, id);
    const edited = {...item, ...changes};
    const moved = edited.lat !== item.lat || edited.lng !== item.lng;
    // The old address would send people to the wrong house.
    const address = changes.address ?? (moved ? '' : item.address);
    const {location_type: type} = edited;

    // One statement, so that no socket hears of a half-made change.
    await updateItem(tx.db, id, {
      ...changes,
      address,
      ...wordColumnsOf(edited),
      ...(await publicPlaceOf(tx.db, {...edited, address})),
      ...(type !== item.location_type && (await offerAs(tx, item, type))),
      ...(photo_ids && {
        cover_photo_id: await setPhotos(tx, {type: 'item', id}, photo_ids),
      }),
    });
    return getItem(tx, id);
  });
}
