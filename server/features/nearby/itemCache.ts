import {LRUCache} from 'lru-cache';
import type {Context} from '../../context';
import {perProcess} from '../../realtime/perProcess';
import {findItems, type ItemRow} from '../items/queries';

const MOST_BYTES = 32 * 1024 * 1024;
const ROW_BYTES = 1200;

const weigh = (row: ItemRow) =>
  ROW_BYTES + row.title.length + row.description.length + row.address.length;

/** The whole rows of the items that were last shown. A change drops its row. */
class ItemCache {
  private readonly rows = new LRUCache<string, ItemRow>({
    maxSize: MOST_BYTES,
    sizeCalculation: weigh,
  });
  /** Rises with each change, so that a read which one overtook isn't kept. */
  private changeCount = 0;

  constructor(private readonly context: Pick<Context, 'db' | 'changes'>) {
    const {changes} = context;
    changes.onGap(() => this.drop([...this.rows.keys()]));
    changes.mirror<{id: string}>('items', ({row}) => this.drop([row.id]));
    changes.mirror<{id: string}>('users', ({row: user}) => {
      const own = [...this.rows.values()].filter(
        row => row.owner_id === user.id,
      );
      this.drop(own.map(row => row.id));
    });
  }

  /** By id. An item that no longer exists is left out. */
  async read(ids: string[]): Promise<Map<string, ItemRow>> {
    const found = new Map<string, ItemRow>();
    for (const id of ids) {
      const row = this.rows.get(id);
      if (row) {
        found.set(id, row);
      }
    }
    const {changeCount} = this;
    const missing = ids.filter(id => !found.has(id));
    for (const row of await findItems(this.context, missing)) {
      found.set(row.id, row);
      if (changeCount === this.changeCount) {
        this.rows.set(row.id, row);
      }
    }
    return found;
  }

  private drop(ids: string[]) {
    this.changeCount += 1;
    ids.forEach(id => this.rows.delete(id));
  }
}

export const itemCacheOf = perProcess(
  ({db, changes}: Context) => new ItemCache({db, changes}),
);
