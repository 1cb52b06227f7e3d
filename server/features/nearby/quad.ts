import {groupBy, meanBy} from 'es-toolkit';
import type {Point} from '../../../contract/geo';
import {MapGrid} from '../../../contract/mapGrid';
import {chordBetween, toVector, type Listing, type Vector} from './listing';

/** Fewer listings than this are quicker to read one by one. */
const WORTH_SPLITTING = 24;
const FINEST_LEVEL = 17;

/**
 * The listings in one cell of the map at one moment: a node of a quadtree. Its
 * summary lets a search take or leave them all without reading any.
 */
export class Quad {
  readonly mean: Point;
  readonly centre: Vector;
  /** The chord from the centre to the furthest listing. */
  readonly reach: number = 0;
  readonly firstExpiry: number = Infinity;
  private cachedParts?: Quad[];

  constructor(
    readonly listings: readonly Listing[],
    readonly level: number,
  ) {
    this.mean = {
      lat: meanBy(listings, listing => listing.lat),
      lng: meanBy(listings, listing => listing.lng),
    };
    this.centre = toVector(this.mean);
    for (const listing of listings) {
      this.reach = Math.max(this.reach, chordBetween(this.centre, listing));
      this.firstExpiry = Math.min(this.firstExpiry, listing.expiresAt);
    }
  }

  /** The quads of the next level, if there are enough listings to split. */
  get parts(): Quad[] | undefined {
    if (this.listings.length >= WORTH_SPLITTING && this.level < FINEST_LEVEL) {
      this.cachedParts ??= this.split(new MapGrid(this.level + 1));
    }
    return this.cachedParts;
  }

  private split(grid: MapGrid) {
    const byCell = groupBy(this.listings, listing => grid.cellAt(listing));
    return Object.values(byCell).map(part => new Quad(part, grid.level));
  }
}
