import {spellingsOf} from './abbreviations';

/**
 * Marks the words of a place's own name. A search must begin with one, so that
 * "Fitzroy" finds the suburb and Fitzroy St, and not every street in Fitzroy.
 */
export const NAME_MARK = '^';

function lexeme(word: string, position: number) {
  return `'${position === 0 ? NAME_MARK : ''}${word}'`;
}

/** An "St" or an "N" with more after it is whole, which spares the index a long scan. */
function beginnings(words: string[]) {
  return words.map((word, position) => {
    const whole =
      position < words.length - 1 && spellingsOf(word, position).length > 1;
    return lexeme(word, position) + (whole ? '' : ':*');
  });
}

/** A `tsquery` for places with a word that begins with each plain word. */
export function matchAsTyped(words: string[]): string {
  return beginnings(words).join(' & ');
}

/** The same with any one word mended. Empty when none can be. */
export function matchMended(
  words: string[],
  mendings: Map<string, string[]>,
): string {
  return words
    .flatMap((word, position) => {
      const meant = mendings.get(word)?.map(one => lexeme(one, position));
      return meant?.length
        ? beginnings(words)
            .with(position, `(${meant.join(' | ')})`)
            .join(' & ')
        : [];
    })
    .join(' | ');
}
