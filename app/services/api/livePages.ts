import type {InfiniteData} from '@tanstack/react-query';
import type {Page, Timestamp} from '../../../contract/fields';

/** Edits the loaded pages of a list that runs from newest to oldest. */
export function livePages<Plural extends string, Entry extends {id: string}>(
  plural: Plural,
  timeOf: (entry: Entry) => Timestamp,
) {
  type List = InfiniteData<Page<Plural, Entry>>;

  function edit<Data extends List>(
    list: Data,
    change: (entries: Entry[], pageIndex: number) => Entry[],
  ): Data {
    const pages = list.pages.map((page, index) => ({
      ...page,
      [plural]: change(page[plural], index),
    }));
    return {...list, pages};
  }

  function without<Data extends List>(list: Data, id: string): Data {
    return edit(list, entries => entries.filter(entry => entry.id !== id));
  }

  /** One older than all that is loaded is left for its own page to bring. */
  function upsert<Data extends List>(list: Data, entry: Entry): Data {
    const isOlder = (other: Entry) => timeOf(other) <= timeOf(entry);
    const home = list.pages.findIndex(
      page => !page.next_cursor || page[plural].some(isOlder),
    );
    return edit(without(list, entry.id), (entries, index) =>
      index === home
        ? [
            ...entries.filter(other => !isOlder(other)),
            entry,
            ...entries.filter(isOlder),
          ]
        : entries,
    );
  }

  return {
    upsert,
    without,
    map: <Data extends List>(list: Data, change: (entry: Entry) => Entry) =>
      edit(list, entries => entries.map(change)),
    entriesOf: (list: List | undefined): Entry[] =>
      list?.pages.flatMap(page => page[plural]) ?? [],
  };
}
