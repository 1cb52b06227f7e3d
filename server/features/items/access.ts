import {statusAt} from '../../../contract/itemLife';
import type {Call} from '../../context';
import {Problem} from '../../problem';
import {requireOwnPost, requireVisible} from '../posts/access';
import {lockPost} from '../posts/queries';
import {findItems, type ItemRow} from './queries';

export async function requireVisibleItem(
  call: Call,
  id: string,
): Promise<ItemRow> {
  const [item] = await findItems(call, [id]);
  return requireVisible(call, 'item', item);
}

/** The item, which stays active and as it is until the transaction ends. */
export async function lockActiveItem(tx: Call, id: string): Promise<ItemRow> {
  await lockPost(tx.db, {type: 'item', id});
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
