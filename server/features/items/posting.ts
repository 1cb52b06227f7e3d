import {addHours} from 'date-fns/addHours';
import {LIFE_HOURS} from '../../../contract/itemLife';
import type {ItemDetail, NewItem} from '../../../contract/items';
import type {Call} from '../../context';
import {createOnce} from '../../db/idempotency';
import {sendAlerts} from '../alerts/delivery';
import {setPhotos} from '../photos/attachments';
import {POSTING_ALLOWANCE} from '../posts/postingLimit';
import {requireAllowance} from '../users/allowance';
import {publicPlaceOf} from './place';
import {getItem} from './reading';
import {insertItem, wordColumnsOf} from './writes';

export async function postItem(
  call: Call,
  {photo_ids, ...fields}: NewItem,
): Promise<ItemDetail> {
  const itemId = await createOnce(call, async (tx, id) => {
    await requireAllowance(tx, POSTING_ALLOWANCE);
    await insertItem(tx.db, {
      ...fields,
      ...(await publicPlaceOf(tx.db, fields)),
      id,
      owner_id: tx.viewer.id,
      ...wordColumnsOf(fields),
      cover_photo_id: await setPhotos(tx, {type: 'item', id}, photo_ids),
      created_at: tx.now,
      expires_at: addHours(tx.now, LIFE_HOURS[fields.location_type]),
    });
    await sendAlerts.enqueue(tx.db, [{itemId: id}]);
  });
  return getItem(call, itemId);
}
