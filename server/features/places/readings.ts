import {plainWords} from '../../../contract/searchWords';
import {isStreetType} from './abbreviations';
import {readHouseNumber, UNIT_LABEL, type HouseNumber} from './houseNumbers';

/** One way to understand what was typed. */
export interface Reading {
  number: HouseNumber | null;
  words: string[];
}

const MOST_WORDS = 10;
const UNIT = new RegExp(`${UNIT_LABEL.source}([a-z]?\\d\\w*|[a-z]\\b)/?`, 'i');
// 12, 12a, 244-246 or 10/244, but not the 11 of "11th".
const NUMBER = /(?<![^\s,])(?:\w+\s*\/\s*)?\d+[a-z]?(?:-\d+[a-z]?)?(?![^\s,])/i;

function wordsOf(text: string) {
  return plainWords(text).slice(0, MOST_WORDS);
}

/**
 * The likeliest first. A number is usually a house's, but may be a postcode
 * ("Fitzroy 3065") or part of a name ("8 Mile Rd").
 */
export function readingsOf(typed: string): Reading[] {
  const unit = UNIT.exec(typed)?.[1];
  const text = typed.replace(UNIT, ' ').replaceAll('–', '-');
  const readings: Reading[] = [{number: null, words: wordsOf(text)}];
  const found = NUMBER.exec(text);
  if (found) {
    const leads = wordsOf(text.slice(0, found.index)).length === 0;
    readings.splice(leads ? 0 : 1, 0, {
      number: readHouseNumber(found[0], unit),
      words: wordsOf(text.replace(NUMBER, ' ')),
    });
  }
  return readings.filter(({words}) => words.length > 0);
}

/** The text up to the "Rd" or the comma that ends its street. Null if nothing follows. */
export function cutAfterStreet(text: string): string | null {
  const pieces = text.match(/[^\s,]+[\s,]*/g) ?? [];
  const isWord = (piece = '') => /\p{L}{2}/u.test(piece);
  const end = pieces.slice(0, -1).findIndex((piece, at) => {
    const [word = ''] = plainWords(piece);
    return (
      isWord(piece) &&
      (piece.includes(',') ||
        (isWord(pieces[at - 1]) && isStreetType(word, at)))
    );
  });
  return end < 0 ? null : pieces.slice(0, end + 1).join('');
}
