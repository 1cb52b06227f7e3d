import type {Context} from '../../context';
import {perProcess} from '../../realtime/perProcess';
import {RowCache} from '../../realtime/rowCache';
import {findItems, type ItemRow} from '../items/queries';

const MOST_BYTES = 24 * 1024 * 1024;
/** With its view, and that view's JSON. */
const ROW_BYTES = 2500;

const itemCacheOf = perProcess(({changes}: Context) => {
  const cache = new RowCache<ItemRow>(changes, {
    maxSize: MOST_BYTES,
    sizeCalculation: ({title, description, address}) =>
      ROW_BYTES + 2 * (title.length + description.length + address.length),
  });
  changes.mirror<{id: string}>('items', ({row}) => cache.drop(row.id));
  changes.mirror<{id: string}>('users', ({row: user}) =>
    cache.dropWhere(item => item.owner_id === user.id),
  );
  return cache;
});

/** `findItems` by id, reading only the rows that aren't cached. */
export async function findCachedItems(
  context: Context,
  ids: string[],
): Promise<Map<string, ItemRow | undefined>> {
  const cache = itemCacheOf(context);
  const found = new Map(ids.map(id => [id, cache.get(id)]));
  const missing = ids.filter(id => !found.get(id));
  const keep = cache.beginRead();
  for (const row of await findItems(context, missing)) {
    found.set(row.id, row);
    keep(row.id, row);
  }
  return found;
}
