import {meanBy} from 'es-toolkit';
import type {Point} from '../../../contract/geo';
import {chordBetween, toVector, type Listing, type Vector} from './listing';

// Measured on Node's heap.
const TILE_BYTES = 800;
const LISTING_BYTES = 500;

/** Lets a search take or leave a whole tile without reading its listings. */
export interface TileSummary {
  listings: readonly Listing[];
  mean: Point;
  centre: Vector;
  /** The chord from the centre to the furthest listing. */
  reach: number;
  firstExpiry: number;
}

function summarise(listings: Listing[]): TileSummary {
  const mean = {
    lat: meanBy(listings, listing => listing.lat),
    lng: meanBy(listings, listing => listing.lng),
  };
  const centre = toVector(mean);
  let [reach, firstExpiry] = [0, Infinity];
  for (const listing of listings) {
    reach = Math.max(reach, chordBetween(centre, listing));
    firstExpiry = Math.min(firstExpiry, listing.expiresAt);
  }
  return {listings, mean, centre, reach, firstExpiry};
}

const bytesOf = (listing: Listing | undefined) =>
  listing ? LISTING_BYTES + listing.words.length : 0;

/** The listed items in one cell of the map. */
export class Tile {
  bytes = TILE_BYTES;
  /** Set while the tile is being read from the database. */
  loading?: Promise<void>;

  private readonly listings = new Map<string, Listing>();
  /** Items that changed during the read. The feed knows these better than the read does. */
  private overtaken?: Set<string> = new Set();
  private cachedSummary?: TileSummary;

  get summary(): TileSummary {
    return (this.cachedSummary ??= summarise([...this.listings.values()]));
  }

  /** Without a listing, this removes the item. */
  update(id: string, listing?: Listing): void {
    this.overtaken?.add(id);
    this.cachedSummary = undefined;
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
