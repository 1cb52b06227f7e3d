import {useMemo} from 'react';
import type {Pin} from '../../../contract/markers';
import type {ItemSearch} from '../../../contract/nearby';
import {searchTerms, searchWords} from '../../../contract/searchWords';

export type Narrowing = Pick<
  ItemSearch,
  'q' | 'categories' | 'conditions' | 'recency_hours'
>;

type Known = Pick<Pin, 'title' | 'category'> & {description?: string};

/** What a search asks for besides a place, or null if that is everything. */
export function useNarrowing(search: ItemSearch): Narrowing | null {
  const {q, categories, conditions, recency_hours} = search;
  return useMemo(
    () =>
      q || categories.length || conditions.length || recency_hours
        ? {q, categories, conditions, recency_hours}
        : null,
    [q, categories, conditions, recency_hours],
  );
}

/** By keyword and category, which is all that a pin can tell. */
export function narrow<Post extends Known>(
  posts: readonly Post[],
  {q, categories}: Narrowing,
): Post[] {
  const terms = searchTerms(q);
  return posts.filter(({title, description = '', category}) => {
    const words = searchWords(`${title} ${description}`);
    return (
      (categories.length === 0 || categories.includes(category)) &&
      terms.every(({prefix, singular}) =>
        words.some(word => word.startsWith(prefix) || word === singular),
      )
    );
  });
}
