import {orderBy, sumBy} from 'es-toolkit';
import type {Bounds} from '../../../contract/bounds';
import {MapGrid} from '../../../contract/mapGrid';
import {
  Clusterer,
  countItems,
  MOST_MARKERS,
  toPin,
  type Markers,
} from '../../../contract/markers';
import type {ItemMap, ItemSearch} from '../../../contract/nearby';
import type {Call} from '../../context';
import {placementOf, type Listing} from './listing';
import {runSearch, withItems, type TileResults} from './search';
import {TILE_LEVEL} from './tileCache';

/** Cells of about 5 m. */
const FINEST_LEVEL = 22;
/** A phone's screen, the tallest area asked for, has room for this many rows of cells. */
const MOST_ROWS = 18;

/** The finest grid that covers the area with no more cells than there may be markers. */
function levelFor(area: Bounds[]): number {
  const height = Math.max(0, ...area.map(box => box.north - box.south));
  const fitting = Math.floor(Math.log2((180 / height) * MOST_ROWS));
  let level = Math.min(FINEST_LEVEL, fitting);
  while (new MapGrid(level).countCellsIn(area) > MOST_MARKERS) {
    level -= 1;
  }
  return level;
}

function toMarkers(byTile: TileResults[], level: number): Markers<Listing> {
  if (sumBy(byTile, ({listings}) => listings.length) <= MOST_MARKERS) {
    return {pins: byTile.flatMap(({listings}) => listings), clusters: []};
  }
  const clusterer = new Clusterer<Listing>(level);
  for (const {tile, listings} of byTile) {
    const isWholeTile = listings === tile.listings && listings.length > 1;
    if (isWholeTile && level <= TILE_LEVEL) {
      clusterer.addMany(tile.mean, listings.length);
    } else {
      listings.forEach(listing => clusterer.addOne(listing));
    }
  }
  return clusterer.markers();
}

export async function mapItems(
  call: Call,
  search: ItemSearch,
): Promise<ItemMap> {
  const {area, byTile, revision} = await runSearch(call, search);
  const level = levelFor(area);
  const {pins: singles, clusters} = toMarkers(byTile, level);
  const newestFirst = orderBy(singles, ['createdAt', 'id'], ['desc', 'asc']);
  const found = await withItems(call, newestFirst);
  const pins = found.map(({item, listing}) =>
    toPin(item, placementOf(listing)),
  );
  return {
    pins,
    clusters,
    total: countItems({pins, clusters}),
    level,
    revision,
    as_of: call.now.toISOString(),
  };
}
