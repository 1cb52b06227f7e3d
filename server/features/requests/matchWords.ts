import {uniq} from 'es-toolkit';
import {searchTerms} from '../../../contract/searchWords';

const FILLERS = new Set(
  `an the and or but of for to in on at by with from as is are it its my our your
   me we you im this that these those some any anyone anything something not no
   free wanted want wants looking need needs needed please spare`.split(/\s+/),
);

const NUMBER_OR_LONE_LETTER = /^(\d+|[a-z%])$/;

/** The words of a request's title that say what is wanted, each in the singular. */
export function matchWords(title: string): string[] {
  const words = searchTerms(title)
    .filter(({prefix}) => !FILLERS.has(prefix))
    .map(term => term.singular)
    .filter(word => !NUMBER_OR_LONE_LETTER.test(word));
  return uniq(words);
}
