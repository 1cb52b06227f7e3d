import {contains} from '../../../contract/bounds';
import {EARTH_RADIUS_M} from '../../../contract/geo';
import type {ItemSearch} from '../../../contract/nearby';
import {searchTerms} from '../../../contract/searchWords';
import {millisecondsInHour} from 'date-fns/constants';
import type {Call, Viewer} from '../../context';
import {hasBlocked} from '../posts/visibility';
import {chordBetween, toVector, type Listing, type Vector} from './listing';
import type {TileSummary} from './tile';

type Filter = (listing: Listing, now: number) => boolean;

function keywordFilter(keywords: string): Filter {
  const terms = searchTerms(keywords).map(({prefix, singular}) => ({
    beginning: `'${prefix}`,
    whole: `'${singular}'`,
  }));
  return ({words}) =>
    terms.length > 0 &&
    terms.every(
      term => words.includes(term.beginning) || words.includes(term.whole),
    );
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

  /** A tile's results. Where that is plainly all of it, they are `tile.listings` itself. */
  resultsIn(tile: TileSummary, {viewer, now}: Call): readonly Listing[] {
    const time = now.getTime();
    const chord = chordBetween(this.centre, tile.centre);
    if (chord - tile.reach > this.reach) {
      return [];
    }
    const takesAll =
      chord + tile.reach < this.reach &&
      tile.firstExpiry > time &&
      this.filters.length === 0 &&
      viewer.blockedPersonas.size === 0;
    return takesAll
      ? tile.listings
      : tile.listings.filter(
          each => each.expiresAt > time && this.matches(each, viewer, time),
        );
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
