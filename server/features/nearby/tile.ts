import type {Listing} from './listing';
import {Quad} from './quad';

/** Tiles are about 2.4 km across. */
export const TILE_LEVEL = 13;

// Roughly what they take on the heap, with their share of the quads' summaries.
const TILE_BYTES = 800;
const LISTING_BYTES = 700;

const bytesOf = (listing: Listing | undefined) =>
  listing ? LISTING_BYTES + 2 * listing.words.length : 0;

/** The listed items in one cell of the map. */
export class Tile {
  bytes = TILE_BYTES;
  /** Set while the tile is being read from the database. */
  loading?: Promise<void>;

  private readonly listings = new Map<string, Listing>();
  /** Items that changed during the read. The feed knows these better than the read does. */
  private overtaken?: Set<string> = new Set();
  private cachedQuad?: Quad;

  get quad(): Quad {
    return (this.cachedQuad ??= new Quad(
      [...this.listings.values()],
      TILE_LEVEL,
    ));
  }

  /** Without a listing, this removes the item. */
  update(id: string, listing?: Listing): void {
    this.overtaken?.add(id);
    this.cachedQuad = undefined;
    this.bytes += bytesOf(listing) - bytesOf(this.listings.get(id));
    if (listing) {
      this.listings.set(id, listing);
    } else {
      this.listings.delete(id);
    }
  }

  fill(listings: Listing[]): void {
    const current = listings.filter(({id}) => !this.overtaken?.has(id));
    this.overtaken = undefined;
    this.loading = undefined;
    current.forEach(listing => this.update(listing.id, listing));
  }
}
