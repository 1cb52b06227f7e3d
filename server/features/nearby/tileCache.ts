import {groupBy} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import type {Bounds} from '../../../contract/bounds';
import {MapGrid} from '../../../contract/mapGrid';
import type {Context} from '../../context';
import {perProcess} from '../../realtime/perProcess';
import {publicPointOf} from '../posts/place';
import {toListing, type Listing, type ListingRow} from './listing';
import {findListings} from './queries';
import type {Quad} from './quad';
import {Tile, TILE_LEVEL} from './tile';

const MOST_BYTES = 64 * 1024 * 1024;

const grid = new MapGrid(TILE_LEVEL);

/** The listed items of an area, holding exactly the changes up to `revision`. */
interface Snapshot {
  quads: Quad[];
  revision: number;
}

/** The parts of the map that were last looked at, kept true by the change feed. */
class TileCache {
  private readonly tiles = new LRUCache<number, Tile>({
    maxSize: MOST_BYTES,
    sizeCalculation: tile => tile.bytes,
  });

  constructor(private readonly context: Pick<Context, 'db' | 'changes'>) {
    context.changes.onDoubt(() => this.tiles.clear());
    context.changes.mirror<ListingRow>('items', ({before, after}) => {
      if (before?.listed) {
        this.update(before, undefined);
      }
      if (after?.listed) {
        this.update(after, toListing(after));
      }
    });
  }

  async read(area: Bounds[]): Promise<Snapshot> {
    const missing = new Map<number, Tile>();
    const tiles = grid.cellsIn(area).map(cell => {
      let tile = this.tiles.get(cell);
      if (!tile) {
        tile = new Tile();
        missing.set(cell, tile);
      }
      return tile;
    });
    if (missing.size > 0) {
      const loading = this.load(missing);
      missing.forEach(tile => (tile.loading = loading));
    }
    await Promise.all(new Set(tiles.map(tile => tile.loading)));
    return {
      quads: tiles.map(tile => tile.quad),
      revision: this.context.changes.revision,
    };
  }

  private async load(missing: Map<number, Tile>) {
    const {db, changes} = this.context;
    // In the cache from now on, so that no change passes them by.
    missing.forEach((tile, cell) => this.tiles.set(cell, tile));
    try {
      const boxes = [...missing.keys()].map(cell => grid.boundsOf(cell));
      const rows = await findListings(db, boxes);
      // The rows may be ahead of the feed, and so of its revision.
      await changes.caughtUp();
      const byCell = groupBy(rows.map(toListing), each => grid.cellAt(each));
      missing.forEach((tile, cell) => {
        tile.fill(byCell[cell] ?? []);
        this.reweigh(cell);
      });
    } catch (error) {
      missing.forEach((_tile, cell) => this.tiles.delete(cell));
      throw error;
    }
  }

  private update(row: ListingRow, listing: Listing | undefined) {
    const cell = grid.cellAt(publicPointOf(row));
    this.tiles.peek(cell)?.update(row.id, listing);
    this.reweigh(cell);
  }

  /** The cache weighs a value only as it is added. */
  private reweigh(cell: number) {
    const tile = this.tiles.peek(cell);
    this.tiles.delete(cell);
    this.tiles.set(cell, tile);
  }
}

export const tileCacheOf = perProcess(
  ({db, changes}: Context) => new TileCache({db, changes}),
);
