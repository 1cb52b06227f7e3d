import {chunk, sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {livePages} from '../../app/services/api/livePages';

const pages = livePages('rows', row => row.at);
const rowAt = (id, second) => ({
  id: String(id),
  at: new Date(second * 1000).toISOString(),
});
const newestFirst = rows => sortBy(rows, ['at']).reverse();

it('keeps the loaded pages a true beginning of the whole list', () => {
  const seconds = fc.uniqueArray(fc.nat(999), {minLength: 2, maxLength: 20});
  fc.assert(
    fc.property(
      seconds,
      fc.nat(25),
      fc.integer({min: 1, max: 7}),
      ([second, ...rest], id, loaded) => {
        const before = newestFirst(rest.map((at, index) => rowAt(index, at)));
        const all = chunk(before, 3).map((rows, index, {length}) => ({
          rows,
          next_cursor: index < length - 1 ? rows.at(-1).at : null,
        }));
        const list = {pages: all.slice(0, loaded), pageParams: []};
        const changed = rowAt(id, second);
        const after = newestFirst([
          ...before.filter(row => row.id !== changed.id),
          changed,
        ]);
        const reach = list.pages.at(-1).next_cursor ?? '';

        const patched = pages.upsert(list, changed);
        expect(pages.entriesOf(patched)).toEqual(
          after.filter(row => row.at >= reach),
        );
        expect(pages.entriesOf(pages.upsert(patched, changed))).toEqual(
          pages.entriesOf(patched),
        );
      },
    ),
    {numRuns: 500},
  );
});
