import {boundsAround, overlap, type Bounds} from '../../../contract/bounds';
import type {Item} from '../../../contract/items';
import type {ItemSearch} from '../../../contract/nearby';
import type {Call} from '../../context';
import type {ItemRow} from '../items/queries';
import {itemView} from '../items/views';
import {findCachedItems} from './itemCache';
import type {Listing} from './listing';
import {Matcher, type Matches} from './matcher';
import {tileCacheOf} from './tileCache';

interface Results {
  area: Bounds[];
  matches: Matches;
  revision: number;
}

export async function runSearch(
  call: Call,
  search: ItemSearch,
): Promise<Results> {
  const circle = boundsAround(search);
  const area = search.bounds ? overlap(circle, search.bounds) : circle;
  const {quads, revision} = await tileCacheOf(call).read(area);
  return {area, revision, matches: new Matcher(search).findIn(quads, call)};
}

/** An active item looks the same to all but its owner, until a change replaces its row. */
const strangersViews = new WeakMap<ItemRow, Item>();

function activeView(row: ItemRow, {viewer, now}: Call): Item {
  if (row.owner_id === viewer.id) {
    return itemView(row, {mine: true, now});
  }
  const view = strangersViews.get(row) ?? itemView(row, {mine: false, now});
  strangersViews.set(row, view);
  return view;
}

function isAsListed(row: ItemRow, listing: Listing) {
  return (
    row.status === 'active' &&
    !row.withdrawn &&
    row.expires_at.getTime() >= listing.expiresAt &&
    row.public_lat === listing.lat &&
    row.public_lng === listing.lng
  );
}

/** Each listing's item as the viewer sees it, less any that ended or moved during the search. */
export async function withItems(call: Call, listings: Listing[]) {
  const rows = await findCachedItems(
    call,
    listings.map(({id}) => id),
  );
  const found: {listing: Listing; item: Item}[] = [];
  for (const listing of listings) {
    const row = rows.get(listing.id);
    if (row && isAsListed(row, listing)) {
      found.push({listing, item: activeView(row, call)});
    }
  }
  return found;
}
