import pluralize from 'pluralize';
import {countOf} from '../../format/words';

/** "2 matches", or "30+ matches" while there are pages to come. */
export function countLoaded(
  loaded: unknown[],
  noun: string,
  {hasNextPage}: {hasNextPage: boolean},
): string {
  return hasNextPage
    ? `${loaded.length}+ ${pluralize(noun)}`
    : countOf(loaded.length, noun);
}
