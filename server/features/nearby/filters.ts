import {millisecondsInHour} from 'date-fns/constants';
import {escapeRegExp} from 'es-toolkit';
import type {ItemSearch} from '../../../contract/nearby';
import {searchTerms} from '../../../contract/searchWords';
import type {Listing} from './listing';
import type {Quad} from './quad';

export interface Filter {
  passes(listing: Listing, now: number): boolean;
  /** A quick way to those of a quad's listings that might pass. */
  candidatesIn?(quad: Quad): readonly Listing[];
}

function keywordFilter(keywords: string): Filter {
  // Each stored word is in quotes: so a beginning, or the whole of a singular.
  const patterns = searchTerms(keywords).map(
    ({prefix, singular}) =>
      new RegExp(`'(?:${escapeRegExp(prefix)}|${escapeRegExp(singular)}')`),
  );
  const passes = ({words}: Listing | Quad) =>
    patterns.length > 0 && patterns.every(pattern => pattern.test(words));
  return {passes, candidatesIn: quad => (passes(quad) ? quad.listings : [])};
}

/** One for each filter that the search sets. */
export function filtersOf(search: ItemSearch): Filter[] {
  const {categories, conditions, recency_hours: hours, q} = search;
  const filters: (Filter | false)[] = [
    categories.length > 0 && {
      passes: ({category}) => categories.includes(category),
      candidatesIn: quad => quad.inCategories(categories),
    },
    !!q && keywordFilter(q),
    conditions.length > 0 && {
      passes: ({condition}) => conditions.includes(condition),
    },
    !!hours && {
      passes: ({createdAt}, now) =>
        now - createdAt <= hours * millisecondsInHour,
    },
  ];
  return filters.filter(filter => filter !== false);
}
