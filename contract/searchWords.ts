import pluralize from 'pluralize';
import removeAccents from 'remove-accents';

const LONGEST_WORD = 60;
/** Room for a whole title and description with singulars, yet it fits a NOTIFY twice. */
const LONGEST_WORD_LIST = 1100;
const APOSTROPHES = /['’‘‛ʼ`´′＇]/g;
const WORDS = new RegExp(`[\\p{L}\\p{N}]{1,${LONGEST_WORD}}|[%\\p{So}]`, 'gu');

/** A typed word: it matches words that begin with `prefix` or are `singular`. */
export interface SearchTerm {
  prefix: string;
  singular: string;
}

/** The words of a text without their case, accents and apostrophes. */
export function plainWords(text: string): string[] {
  const plain = removeAccents(text.replace(APOSTROPHES, ''))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .normalize('NFC');
  return plain.match(WORDS) ?? [];
}

export function searchTerms(keywords: string): SearchTerm[] {
  return plainWords(keywords).map(word => ({
    prefix: word,
    singular: pluralize.singular(word) || word,
  }));
}

/** What a post can be found by: each of its words, and each one's singular. */
export function searchWords(text: string): string[] {
  const forms = searchTerms(text).flatMap(term => [term.prefix, term.singular]);
  let room = LONGEST_WORD_LIST;
  return [...new Set(forms)].filter(word => (room -= word.length + 1) >= 0);
}
