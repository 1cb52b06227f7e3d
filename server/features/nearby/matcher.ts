import {contains, encloses} from '../../../contract/bounds';
import {EARTH_RADIUS_M} from '../../../contract/geo';
import type {ItemSearch} from '../../../contract/nearby';
import type {Call, Viewer} from '../../context';
import {hasBlocked} from '../posts/visibility';
import {filtersOf, type Filter} from './filters';
import {chordBetween, toVector, type Listing, type Vector} from './listing';
import type {Quad} from './quad';

/** Quads of which every listing matches, and the other listings that do. */
export interface Matches {
  whole: Quad[];
  loose: Listing[];
}

/** Which items a search finds: the one rule for the map, the list and sockets. */
export class Matcher {
  private readonly centre: Vector;
  private readonly reach: number;
  private readonly bounds: ItemSearch['bounds'];
  private readonly filters: Filter[];

  constructor(search: ItemSearch) {
    this.centre = toVector(search);
    this.reach = 2 * Math.sin((search.radius_km * 1000) / EARTH_RADIUS_M / 2);
    this.bounds = search.bounds;
    this.filters = filtersOf(search);
  }

  encircles(place: Vector): boolean {
    return chordBetween(this.centre, place) <= this.reach;
  }

  /** Expiry aside: a socket must still hear of an item whose time has just passed. */
  matches(listing: Listing, viewer: Viewer, now: number): boolean {
    return this.covers(listing) && this.admits(listing, viewer, now);
  }

  /** Takes or leaves whole quads where their summaries allow, and reads the rest. */
  findIn(quads: readonly Quad[], {viewer, now}: Call): Matches {
    const time = now.getTime();
    const {bounds} = this;
    const [filter] = this.filters;
    const blocked = [...viewer.blockedPersonas];
    const found: Matches = {whole: [], loose: []};
    const unread = [...quads];
    for (const quad of unread) {
      const chord = chordBetween(this.centre, quad.centre);
      if (chord - quad.reach > this.reach) {
        continue;
      }
      const isInside =
        chord + quad.reach < this.reach &&
        (!bounds || encloses(bounds, quad.box));
      const isCurrent = quad.firstExpiry > time;
      if (!isInside && quad.parts) {
        unread.push(...quad.parts);
        continue;
      }
      const admitsAll = !filter && !quad.mayInvolve(blocked);
      if (isInside && isCurrent && admitsAll) {
        found.whole.push(quad);
        continue;
      }
      for (const listing of filter?.candidatesIn?.(quad) ?? quad.listings) {
        if (
          (isInside || this.covers(listing)) &&
          (isCurrent || listing.expiresAt > time) &&
          (admitsAll || this.admits(listing, viewer, time))
        ) {
          found.loose.push(listing);
        }
      }
    }
    return found;
  }

  private covers(listing: Listing) {
    const {bounds} = this;
    return this.encircles(listing) && (!bounds || contains(bounds, listing));
  }

  private admits(listing: Listing, viewer: Viewer, now: number) {
    return (
      this.filters.every(filter => filter.passes(listing, now)) &&
      !hasBlocked(viewer, listing)
    );
  }
}
