import {capitalize, uniq} from 'es-toolkit';
import {plainWords} from '../../../contract/searchWords';
import {isStreetType, spellingsOf} from './abbreviations';
import {NAME_MARK} from './words';

function capitaliseWord(word: string) {
  if (/^[NS][EW]$/.test(word)) {
    return word;
  }
  return capitalize(word).replace(/(?<=^Mc|^[OD]['’])\p{L}/u, letter =>
    letter.toUpperCase(),
  );
}

/** "SW MCKAY ST" becomes "SW McKay St". A name in mixed case is left as it is. */
export function displayName(name: string): string {
  return name === name.toUpperCase() || name === name.toLowerCase()
    ? name.toUpperCase().replace(/[\p{L}\p{N}'’]+/gu, capitaliseWord)
    : name;
}

/** The same for every spelling of the texts. */
export function identityOf(texts: string[]): string {
  const fullWord = (word: string, at: number) => spellingsOf(word, at)[0];
  return texts.map(text => plainWords(text).map(fullWord).join(' ')).join('|');
}

/** "St" begins a search for Stanley Rd, not for every street. */
function openingWords(name: string) {
  const words = plainWords(name);
  return words.flatMap((word, position) =>
    isStreetType(word, position) && words[position - 1] !== 'the'
      ? []
      : spellingsOf(word, position),
  );
}

/** What a place is found by: a search begins with a name, and the rest narrows it. */
export function searchWordsOf(
  names: string[],
  suburb: string,
  area: string[],
): string {
  return uniq([
    ...names.flatMap(openingWords).map(word => NAME_MARK + word),
    ...[...names, suburb].flatMap(text =>
      plainWords(text).flatMap(spellingsOf),
    ),
    ...area.flatMap(plainWords),
  ]).join(' ');
}
