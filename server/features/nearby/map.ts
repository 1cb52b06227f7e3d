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
import type {Matches} from './matcher';
import {runSearch, withItems} from './search';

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

function toMarkers({whole, loose}: Matches, level: number): Markers<Listing> {
  const total = loose.length + sumBy(whole, quad => quad.listings.length);
  if (total <= MOST_MARKERS) {
    return {
      pins: [...loose, ...whole.flatMap(quad => quad.listings)],
      clusters: [],
    };
  }
  const clusterer = new Clusterer<Listing>(level);
  loose.forEach(listing => clusterer.addOne(listing));
  const uncounted = [...whole];
  for (const quad of uncounted) {
    const isInOneCell = quad.level >= level;
    if (isInOneCell && quad.listings.length > 1) {
      clusterer.addMany(quad.mean, quad.listings.length);
    } else if (quad.parts) {
      uncounted.push(...quad.parts);
    } else {
      quad.listings.forEach(listing => clusterer.addOne(listing));
    }
  }
  return clusterer.markers();
}

export async function mapItems(
  call: Call,
  search: ItemSearch,
): Promise<ItemMap> {
  const {area, matches, revision} = await runSearch(call, search);
  const level = levelFor(area);
  const {pins: singles, clusters} = toMarkers(matches, level);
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
