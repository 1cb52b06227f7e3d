import {z} from 'zod';
import {idSchema} from '../../../contract/fields';
import {
  distanceMetres,
  EARTH_RADIUS_M,
  type Point,
} from '../../../contract/geo';
import type {Item} from '../../../contract/items';
import {LIMITS} from '../../../contract/limits';
import type {ItemListQuery, ItemPage} from '../../../contract/nearby';
import type {Call} from '../../context';
import {readCursor, toPage} from '../../db/paging';
import {chordBetween, toVector, type Listing} from './listing';
import type {Matches} from './matcher';
import type {Quad} from './quad';
import {runSearch, withItems} from './search';

/** A list that runs outwards looks this far past its last page, then four times as far, and so on. */
const FIRST_STEP_KM = 0.5;

/** A place in a list: by rank, lowest first, and then by id. */
interface Position {
  rank: number;
  id: string;
}

interface Ranking {
  of(listing: Listing): number;
  /** No listing in the quad ranks below this. */
  lowestIn(quad: Quad): number;
}

function originOf(query: ItemListQuery): Point {
  return {lat: query.from_lat ?? query.lat, lng: query.from_lng ?? query.lng};
}

function rankingFor(query: ItemListQuery): Ranking {
  const origin = toVector(originOf(query));
  return query.sort === 'nearest'
    ? {
        of: listing => chordBetween(origin, listing),
        lowestIn: quad => chordBetween(origin, quad.centre) - quad.reach,
      }
    : {of: listing => -listing.createdAt, lowestIn: quad => -quad.lastPosted};
}

function startOf({sort, cursor}: ItemListQuery): Position {
  const schema = z.object({
    sort: z.literal(sort),
    rank: z.number(),
    id: idSchema,
  });
  return cursor ? readCursor(schema, cursor) : {rank: -Infinity, id: ''};
}

function follows(rank: number, id: string, other: Position) {
  return rank > other.rank || (rank === other.rank && id > other.id);
}

/** More than a page if there is more, in order, without sorting all the rest. */
function firstAfter(
  start: Position,
  {whole, loose}: Matches,
  ranking: Ranking,
) {
  const first: (Position & {listing: Listing})[] = [];
  let highest = Infinity;

  function consider(listing: Listing) {
    const {id} = listing;
    const rank = ranking.of(listing);
    if (rank <= highest && follows(rank, id, start)) {
      const ahead = first.findLastIndex(other => follows(rank, id, other));
      first.splice(ahead + 1, 0, {rank, id, listing});
      highest = first[LIMITS.pageSize]?.rank ?? Infinity;
    }
  }

  const {lowestIn} = ranking;
  for (const quad of whole.toSorted((a, b) => lowestIn(a) - lowestIn(b))) {
    if (lowestIn(quad) <= highest) {
      quad.listings.forEach(consider);
    }
  }
  loose.forEach(consider);
  return first;
}

async function findPage(call: Call, query: ItemListQuery) {
  const start = startOf(query);
  const ranking = rankingFor(query);
  const runsOutwards =
    query.sort === 'nearest' && distanceMetres(query, originOf(query)) === 0;
  const passedKm = runsOutwards
    ? (Math.max(0, start.rank) * EARTH_RADIUS_M) / 1000
    : query.radius_km;
  for (let stepKm = FIRST_STEP_KM; ; stepKm *= 4) {
    const radius_km = Math.min(query.radius_km, passedKm + stepKm);
    const {matches, revision} = await runSearch(call, {...query, radius_km});
    const first = firstAfter(start, matches, ranking);
    if (first.length > LIMITS.pageSize || radius_km === query.radius_km) {
      const page = toPage(first, ({rank, id}) => ({
        sort: query.sort,
        rank,
        id,
      }));
      return {...page, revision};
    }
  }
}

const encodings = new WeakMap<Item, string>();

function encodeOnce(item: Item) {
  const json = encodings.get(item) ?? JSON.stringify(item);
  encodings.set(item, json);
  return json;
}

const withField = (object: string, name: string, json: string | number) =>
  `{"${name}":${json},${object.slice(1)}`;

/** An `ItemPage` as JSON. Encoding thirty items afresh would take longer than finding them. */
export async function listItems(
  call: Call,
  query: ItemListQuery,
): Promise<string> {
  const {rows, next_cursor, revision} = await findPage(call, query);
  const listings = rows.map(({listing}) => listing);
  const origin = originOf(query);
  const items = (await withItems(call, listings)).map(({item}) =>
    withField(
      encodeOnce(item),
      'distance_m',
      Math.round(distanceMetres(origin, item)),
    ),
  );
  const rest: Omit<ItemPage, 'items'> = {next_cursor, revision};
  return withField(JSON.stringify(rest), 'items', `[${items.join()}]`);
}
