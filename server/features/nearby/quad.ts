import {groupBy, meanBy, uniq} from 'es-toolkit';
import type {Bounds} from '../../../contract/bounds';
import type {Point} from '../../../contract/geo';
import {MapGrid} from '../../../contract/mapGrid';
import type {Category} from '../../../contract/posts';
import {personasOf} from '../posts/visibility';
import {chordBetween, toVector, type Listing, type Vector} from './listing';

/** Fewer listings than this are quicker to read one by one. */
const WORTH_SPLITTING = 24;
const FINEST_LEVEL = 17;
/** More than a chord's rounding error: a few thousandths of a millimetre. */
const ROUNDING = 1e-12;

function vocabularyOf(listings: readonly Listing[]) {
  const text = listings.map(({words}) => words).join(' ');
  return uniq(text.split(' ')).join(' ');
}

function stretch(box: Bounds, {lat, lng}: Point) {
  box.south = Math.min(box.south, lat);
  box.west = Math.min(box.west, lng);
  box.north = Math.max(box.north, lat);
  box.east = Math.max(box.east, lng);
}

/**
 * The listings in one cell of the map at one moment: a node of a quadtree. Its
 * summary lets a search take or leave them all without reading any.
 */
export class Quad {
  readonly mean: Point;
  readonly centre: Vector;
  /** The chord from the centre to just past the furthest listing. */
  readonly reach: number = 0;
  readonly firstExpiry: number = Infinity;
  readonly lastPosted: number = -Infinity;
  readonly box: Bounds = {south: 90, west: 180, north: -90, east: -180};
  private cachedParts?: Quad[];
  private byCategory?: Partial<Record<Category, Listing[]>>;
  private vocabulary?: string;
  private personas?: Set<string>;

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
      this.reach = Math.max(
        this.reach,
        chordBetween(this.centre, listing) + ROUNDING,
      );
      this.firstExpiry = Math.min(this.firstExpiry, listing.expiresAt);
      this.lastPosted = Math.max(this.lastPosted, listing.createdAt);
      stretch(this.box, listing);
    }
  }

  /** Each word that any of the listings has. */
  get words(): string {
    return (this.vocabulary ??= vocabularyOf(this.listings));
  }

  inCategories(categories: Category[]): readonly Listing[] {
    const groups = (this.byCategory ??= groupBy(
      this.listings,
      listing => listing.category,
    ));
    return Array<Listing>().concat(
      ...categories.map(category => groups[category] ?? []),
    );
  }

  /** False only if no block on these personas hides a listing. */
  mayInvolve(personas: string[]): boolean {
    const isQuickerToRead = personas.length > this.listings.length;
    return isQuickerToRead || personas.some(one => this.involves(one));
  }

  /** The quads of the next level, if there are enough listings to split. */
  get parts(): Quad[] | undefined {
    if (this.listings.length >= WORTH_SPLITTING && this.level < FINEST_LEVEL) {
      this.cachedParts ??= this.split(new MapGrid(this.level + 1));
    }
    return this.cachedParts;
  }

  private involves(persona: string) {
    this.personas ??= new Set(this.listings.flatMap(personasOf));
    return this.personas.has(persona);
  }

  private split(grid: MapGrid) {
    const byCell = groupBy(this.listings, listing => grid.cellAt(listing));
    return Object.values(byCell).map(part => new Quad(part, grid.level));
  }
}
