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

function variantsOf(word: string) {
  return [word, ...splits(word).map(cut => cut.before + cut.next + cut.rest)];
}

/** The known words that each typed word may have been meant as. */
export async function findMendings(db: Database, words: string[]) {
  const mendable = words.filter(
    word => word.length >= SHORTEST_MENDED_WORD && /^\p{L}+$/u.test(word),
  );
  const isUnfinished = (word: string) =>
    word === words.at(-1) && word.length >= SHORTEST_MENDED_BEGINNING;
  const lows = mendable.flatMap(variantsOf);
  const highs = mendable.flatMap(word =>
    variantsOf(word).map(low =>
      isUnfinished(word) ? low + LAST_CHARACTER : low,
    ),
  );
  const rows = await db.rows<{word: string}>(sql`
    select distinct word
    from unnest(${lows}::text[], ${highs}::text[]) span (low, high), lateral (
      select word from place_word_variants
      where variant between low and high order by variant limit 500
    ) sharing`);
  const candidates = rows.map(({word}) => word);
  return new Map(
    mendable.map(typed => {
      const pattern = oneTypoFrom(typed, isUnfinished(typed));
      return [typed, candidates.filter(word => pattern.test(word))];
    }),
  );
}
