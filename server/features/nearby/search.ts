import {boundsAround, overlap, type Bounds} from '../../../contract/bounds';
import type {Point} from '../../../contract/geo';
import type {Item} from '../../../contract/items';
import type {ItemSearch} from '../../../contract/nearby';
import type {Call} from '../../context';
import {itemView} from '../items/views';
import {findCachedItems} from './itemCache';
import type {Listing} from './listing';
import {Matcher} from './matcher';
import type {TileSummary} from './tile';
import {tileCacheOf} from './tileCache';

export interface TileResults {
  tile: TileSummary;
  listings: readonly Listing[];
}

interface Results {
  area: Bounds[];
  byTile: TileResults[];
  revision: number;
}

export async function runSearch(
  call: Call,
  search: ItemSearch,
): Promise<Results> {
  const circle = boundsAround(search);
  const area = search.bounds ? overlap(circle, search.bounds) : circle;
  const {tiles, revision} = await tileCacheOf(call).read(area);
  const matcher = new Matcher(search);
  const byTile = tiles.map(tile => ({
    tile,
    listings: matcher.resultsIn(tile, call),
  }));
  return {area, byTile, revision};
}

/** Each listing's item as the viewer sees it, less any that ended or moved during the search. */
export async function withItems(
  call: Call,
  listings: Listing[],
  origin?: Point,
): Promise<{listing: Listing; item: Item}[]> {
  const {viewer, now} = call;
  const rows = await findCachedItems(
    call,
    listings.map(({id}) => id),
  );
  return listings.flatMap(listing => {
    const row = rows.get(listing.id);
    if (row?.public_lat !== listing.lat || row.public_lng !== listing.lng) {
      return [];
    }
    const item = itemView(row, {mine: row.owner_id === viewer.id, now, origin});
    return item.status === 'active' ? {listing, item} : [];
  });
}
