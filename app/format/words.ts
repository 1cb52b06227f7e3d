import pluralize from 'pluralize';

/** "1 comment", "2,400 free things". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en-AU')} ${pluralize(noun, count)}`;
}

/** Joins the parts that are there: "350 m · posted 12 min ago". */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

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
