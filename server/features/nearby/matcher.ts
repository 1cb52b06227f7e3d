import {millisecondsInHour} from 'date-fns/constants';
import {escapeRegExp} from 'es-toolkit';
import {contains, encloses} from '../../../contract/bounds';
import {EARTH_RADIUS_M} from '../../../contract/geo';
import type {ItemSearch} from '../../../contract/nearby';
import {searchTerms} from '../../../contract/searchWords';
import type {Call, Viewer} from '../../context';
import {hasBlocked} from '../posts/visibility';
import {chordBetween, toVector, type Listing, type Vector} from './listing';
import type {Quad} from './quad';

/** Quads of which every listing matches, and the other listings that do. */
export interface Matches {
  whole: Quad[];
  loose: Listing[];
}

type Filter = (listing: Listing, now: number) => boolean;

function keywordFilter(keywords: string): Filter {
  // Each stored word is in quotes: so a beginning, or the whole of a singular.
  const patterns = searchTerms(keywords).map(
    ({prefix, singular}) =>
      new RegExp(`'(?:${escapeRegExp(prefix)}|${escapeRegExp(singular)}')`),
  );
  return ({words}) =>
    patterns.length > 0 && patterns.every(pattern => pattern.test(words));
}

/** One test for each filter that the search sets. */
function filtersOf(search: ItemSearch): Filter[] {
  const {categories, conditions, recency_hours: hours, q} = search;
  const filters: (Filter | false)[] = [
    categories.length > 0 && (({category}) => categories.includes(category)),
    conditions.length > 0 && (({condition}) => conditions.includes(condition)),
    !!hours &&
      (({createdAt}, now) => now - createdAt <= hours * millisecondsInHour),
    !!q && keywordFilter(q),
  ];
  return filters.filter(filter => filter !== false);
}

/** Which items a search finds: the one rule for the map, the list and sockets. */
export class Matcher {
  private readonly centre: Vector;
  private readonly reach: number;
  private readonly bounds: ItemSearch['bounds'];
  private readonly categories: ItemSearch['categories'];
  private readonly filters: Filter[];

  constructor(search: ItemSearch) {
    this.centre = toVector(search);
    this.reach = 2 * Math.sin((search.radius_km * 1000) / EARTH_RADIUS_M / 2);
    this.bounds = search.bounds;
    this.categories = search.categories;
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
    const {bounds, categories} = this;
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
      const admitsAll = this.filters.length === 0 && !quad.involves(blocked);
      if (isInside && isCurrent && admitsAll) {
        found.whole.push(quad);
        continue;
      }
      for (const listing of quad.inCategories(categories)) {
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
      this.filters.every(passes => passes(listing, now)) &&
      !hasBlocked(viewer, listing)
    );
  }
}
