import type {InfiniteData} from '@tanstack/react-query';
import {sortBy, uniqBy} from 'es-toolkit';
import {contains, type Bounds} from '../../../contract/bounds';
import {distanceMetres} from '../../../contract/geo';
import type {Item} from '../../../contract/items';
import type {ItemFrame, ItemPage} from '../../../contract/nearby';
import type {ListOrder} from './queries';

function rankOf(item: Item, {sort, from}: ListOrder): number {
  return sort === 'nearest'
    ? distanceMetres(from, item)
    : -Date.parse(item.created_at);
}

/** The pages' items in order, each once. */
export function rowsOf(pages: readonly ItemPage[], order: ListOrder): Item[] {
  const items = uniqBy(
    pages.flatMap(page => page.items),
    item => item.id,
  );
  const ranked = items.map(item => ({
    item,
    id: item.id,
    rank: rankOf(item, order),
  }));
  return sortBy(ranked, ['rank', 'id']).map(({item}) => item);
}

/** The pages for `bounds`, brought up to date with the frames that came after them. */
export function patchList<List extends InfiniteData<ItemPage>>(
  list: List,
  frames: readonly ItemFrame[],
  order: ListOrder,
  bounds?: Bounds,
): List {
  const {pages} = list;
  const loaded = pages.flatMap(page => page.items);
  // What belongs further down will come with its own page.
  const lastRank = pages.at(-1)?.next_cursor
    ? Math.max(...loaded.map(item => rankOf(item, order)))
    : Infinity;
  const latest = new Map(
    frames
      .filter(frame => frame.revision > (pages[0]?.revision ?? 0))
      .map(frame => [frame.item.id, frame]),
  );
  const current = [...latest.values()].flatMap(({item, to}) =>
    to &&
    'title' in item &&
    (!bounds || contains(bounds, to)) &&
    rankOf(item, order) <= lastRank
      ? item
      : [],
  );
  return {
    ...list,
    pages: pages.map((page, index) => ({
      ...page,
      items: page.items
        .filter(item => !latest.has(item.id))
        .concat(index === 0 ? current : []),
    })),
  };
}
