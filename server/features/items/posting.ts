import {addHours} from 'date-fns/addHours';
import {LIFE_HOURS} from '../../../contract/itemLife';
import type {ItemDetail, NewItem} from '../../../contract/items';
import type {Call} from '../../context';
import {sendAlerts} from '../alerts/delivery';
import {setPhotos} from '../photos/attachments';
import {createPost} from '../posts/posting';
import {publicPlaceOf} from './place';
import {getItem} from './reading';
import {insertItem, wordColumnsOf} from './writes';

export async function postItem(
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
