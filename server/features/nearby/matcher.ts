import {millisecondsInHour} from 'date-fns/constants';
import {escapeRegExp} from 'es-toolkit';
import {contains} from '../../../contract/bounds';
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
  const {bounds, categories, conditions, recency_hours: hours, q} = search;
  const filters: (Filter | false)[] = [
    !!bounds && (listing => contains(bounds, listing)),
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
  private readonly filters: Filter[];

  constructor(search: ItemSearch) {
    this.centre = toVector(search);
    this.reach = 2 * Math.sin((search.radius_km * 1000) / EARTH_RADIUS_M / 2);
    this.filters = filtersOf(search);
  }

  encircles(place: Vector): boolean {
    return chordBetween(this.centre, place) <= this.reach;
  }

  /** Expiry aside: a socket must still hear of an item whose time has just passed. */
  matches(listing: Listing, viewer: Viewer, now: number): boolean {
    return (
      this.encircles(listing) &&
      this.passesFilters(listing, now) &&
      !(viewer.blockedPersonas.size > 0 && hasBlocked(viewer, listing))
    );
  }

  findIn(quads: readonly Quad[], {viewer, now}: Call): Matches {
    const time = now.getTime();
    const isUnfiltered =
      this.filters.length === 0 && viewer.blockedPersonas.size === 0;
    const found: Matches = {whole: [], loose: []};
    const unread = [...quads];
    for (const quad of unread) {
      const chord = chordBetween(this.centre, quad.centre);
      if (chord - quad.reach > this.reach) {
        continue;
      }
      const isInside = chord + quad.reach < this.reach;
      if (isInside && isUnfiltered && quad.firstExpiry > time) {
        found.whole.push(quad);
      } else if (!isInside && quad.parts) {
        unread.push(...quad.parts);
      } else {
        for (const listing of quad.listings) {
          if (this.matches(listing, viewer, time) && listing.expiresAt > time) {
            found.loose.push(listing);
          }
        }
      }
    }
    return found;
  }

  private passesFilters(listing: Listing, now: number) {
    for (const passes of this.filters) {
      if (!passes(listing, now)) {
        return false;
      }
    }
    return true;
  }
}
