import {LRUCache} from 'lru-cache';
import type {ChangeFeed} from './changeFeed';

/** Rows that were last read. Its owner drops each one that the change feed touches. */
export class RowCache<Row extends object> {
  private readonly rows: LRUCache<string, Row>;
  private drops = 0;

  constructor(
    changes: ChangeFeed,
    limits: LRUCache.Options<string, Row, unknown>,
  ) {
    this.rows = new LRUCache(limits);
    changes.onDoubt(() => this.dropWhere(() => true));
  }

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  /** Call it before a query. It gives the way to keep the rows, unless a change overtook them. */
  beginRead(): (key: string, row: Row) => void {
    const {drops} = this;
    return (key, row) => {
      if (drops === this.drops) {
        this.rows.set(key, row);
      }
    };
  }

  drop(key: string): void {
    this.drops += 1;
    this.rows.delete(key);
  }

  dropWhere(isStale: (row: Row) => boolean): void {
    const stale: string[] = [];
    this.rows.forEach((row, key) => isStale(row) && stale.push(key));
    this.drops += 1;
    stale.forEach(key => this.rows.delete(key));
  }
}
