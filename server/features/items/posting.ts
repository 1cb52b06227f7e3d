import {addHours} from 'date-fns/addHours';
import {expiryAs, LIFE_HOURS} from '../../../contract/itemLife';
import type {
  ItemChanges,
  ItemDetail,
  LocationType,
  NewItem,
} from '../../../contract/items';
import {inTransaction, type Call} from '../../context';
import type {Database} from '../../db/database';
import {sendAlerts} from '../alerts/delivery';
import {setPhotos} from '../photos/attachments';
import {addressAt} from '../places/lookup';
import {areaOf, type PublicPlace} from '../posts/place';
import {createPost} from '../posts/posting';
import {releaseItem} from '../reservations/service';
import {lockOwnActiveItem} from './access';
import {deleteGoneReports} from './goneQueries';
import {
  insertItem,
  updateItem,
  wordColumnsOf,
  type ChangedColumns,
  type ItemRow,
} from './queries';
import {getItem} from './reading';

type GivenPlace = Pick<NewItem, 'location_type' | 'lat' | 'lng' | 'address'>;

async function publicPlaceOf(
  db: Database,
  place: GivenPlace,
): Promise<PublicPlace> {
  if (place.location_type === 'home') {
    return areaOf(db, place);
  }
  return {
    public_lat: place.lat,
    public_lng: place.lng,
    approx_address: place.address || (await addressAt(db, place)),
  };
}

export async function createItem(
  call: Call,
  {photo_ids, ...fields}: NewItem,
): Promise<ItemDetail> {
  const itemId = await createPost(call, async (tx, id) => {
    await insertItem(tx, id, {
      ...fields,
      ...(await publicPlaceOf(tx.db, fields)),
      ...wordColumnsOf(fields),
      cover_photo_id: await setPhotos(tx, {type: 'item', id}, photo_ids),
      expires_at: addHours(tx.now, LIFE_HOURS[fields.location_type]),
    });
    await sendAlerts.enqueue(tx.db, [{itemId: id}]);
  });
  return getItem(call, itemId);
}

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

export function changeItem(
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
