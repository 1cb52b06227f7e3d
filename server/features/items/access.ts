import {statusAt} from '../../../contract/itemLife';
import type {Call} from '../../context';
import {notFound, Problem} from '../../problem';
import {requireOwnPost} from '../posts/access';
import {hasBlocked} from '../posts/visibility';
import {findItems, type ItemRow} from './queries';
import {lockItem} from './writes';

export async function requireVisibleItem(
  call: Call,
  id: string,
): Promise<ItemRow> {
  const [item] = await findItems(call, [id]);
  if (!item || item.withdrawn || hasBlocked(call.viewer, item)) {
    throw notFound('item');
  }
  return item;
}

/** The item, which stays active and as it is until the transaction ends. */
export async function lockActiveItem(tx: Call, id: string): Promise<ItemRow> {
  await lockItem(tx.db, id);
  const item = await requireVisibleItem(tx, id);
  const status = statusAt(item, tx.now);
  if (status !== 'active') {
    throw new Problem(
      'wrong_state',
      status === 'taken'
        ? 'This item has already been taken.'
        : 'This item has expired.',
    );
  }
  return item;
}

export async function lockOwnActiveItem(
  tx: Call,
  id: string,
): Promise<ItemRow> {
  await requireOwnPost(tx, {type: 'item', id});
  return lockActiveItem(tx, id);
}
