import {addHours} from 'date-fns/addHours';
import {LIFE_HOURS} from '../../../contract/itemLife';
import type {ItemDetail} from '../../../contract/items';
import {inTransaction, type Call} from '../../context';
import {Problem} from '../../problem';
import {setPhotos} from '../photos/attachments';
import {lockOwnPost} from '../posts/access';
import {onItemEnded} from '../reservations/service';
import {lockOwnActiveItem} from './access';
import {updateItem} from './queries';
import {getItem} from './reading';

export function extendItem(call: Call, id: string): Promise<ItemDetail> {
  return inTransaction(call, async tx => {
    const item = await lockOwnActiveItem(tx, id);
    if (item.extended) {
      throw new Problem('wrong_state', 'An item can be extended only once.');
    }
    await updateItem(tx.db, id, {
      extended: true,
      expires_at: addHours(item.expires_at, LIFE_HOURS[item.location_type]),
    });
    return getItem(tx, id);
  });
}

export function markTaken(call: Call, id: string): Promise<ItemDetail> {
  return inTransaction(call, async tx => {
    await lockOwnActiveItem(tx, id);
    await updateItem(tx.db, id, {status: 'taken', taken_at: tx.now});
    await onItemEnded(tx, id, 'taken');
    return getItem(tx, id);
  });
}

/** The row stays, for My posts, its threads and the posting limit. */
export function deleteItem(call: Call, id: string): Promise<void> {
  return inTransaction(call, async tx => {
    await lockOwnPost(tx, {type: 'item', id});
    await updateItem(tx.db, id, {
      status: 'removed',
      cover_photo_id: await setPhotos(tx, {type: 'item', id}, []),
    });
    await onItemEnded(tx, id, 'removed');
  });
}
