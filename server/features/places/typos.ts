import sql from 'sql-template-tag';
import type {Database} from '../../db/database';

export const SHORTEST_MENDED_WORD = 3;
/** A shorter beginning is one typo away from too many words. */
const SHORTEST_MENDED_BEGINNING = 5;
const LAST_CHARACTER = '\u{10FFFF}';

function splits(word: string) {
  return [...word].map((letter, at, letters) => ({
    before: letters.slice(0, at).join(''),
    letter,
    next: letters[at + 1] ?? '',
    rest: letters.slice(at + 2).join(''),
  }));
}

/** Matches the word with a letter changed, added, dropped or swapped with the next. */
function oneTypoFrom(word: string, unfinished: boolean) {
  const edits = splits(word).flatMap(({before, letter, next, rest}) => [
    `${before}.?${next}${rest}`,
    `${before}(.${letter}|${letter}.)${next}${rest}`,
    `${before}${next}${letter}${rest}`,
  ]);
  return new RegExp(`^(${edits.join('|')})${unfinished ? '' : '$'}`, 'u');
}

async function mend(db: Database, typed: string, isLast: boolean) {
  const unfinished = isLast && typed.length >= SHORTEST_MENDED_BEGINNING;
  const shortened = splits(typed).map(cut => cut.before + cut.next + cut.rest);
  const candidates = await db.rows<{word: string}>(sql`
    select distinct word
    from unnest(${[typed, ...shortened]}::text[]) typed, lateral (
      select word from place_word_variants
      where variant between typed and typed || ${unfinished ? LAST_CHARACTER : ''}
      order by variant limit 500
    ) sharing`);
  const pattern = oneTypoFrom(typed, unfinished);
  return candidates.map(({word}) => word).filter(word => pattern.test(word));
}

/** The known words that each typed word may have been meant as. */
export async function findMendings(db: Database, words: string[]) {
  const mendings = new Map<string, string[]>();
  for (const word of words) {
    if (word.length >= SHORTEST_MENDED_WORD && /^\p{L}+$/u.test(word)) {
      mendings.set(word, await mend(db, word, word === words.at(-1)));
    }
  }
  return mendings;
}
