import {z} from 'zod';
import {idSchema} from '../../../contract/fields';
import {
  distanceMetres,
  EARTH_RADIUS_M,
  type Point,
} from '../../../contract/geo';
import {LIMITS} from '../../../contract/limits';
import type {ItemListQuery, ItemPage} from '../../../contract/nearby';
import type {Call} from '../../context';
import {readCursor, toPage} from '../../db/paging';
import {chordBetween, toVector, type Listing} from './listing';
import type {Matches} from './matcher';
import {runSearch, withItems} from './search';

/** A list that runs outwards looks this far past its last page, then four times as far, and so on. */
const FIRST_STEP_KM = 0.5;

/** A place in a list: by rank, lowest first, and then by id. */
interface Position {
  rank: number;
  id: string;
}

type Ranking = (listing: Listing) => number;

function originOf(query: ItemListQuery): Point {
  return {lat: query.from_lat ?? query.lat, lng: query.from_lng ?? query.lng};
}

function rankingFor(query: ItemListQuery): Ranking {
  const origin = toVector(originOf(query));
  return query.sort === 'nearest'
    ? listing => chordBetween(origin, listing)
    : listing => -listing.createdAt;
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

/** One more than a page, in order, without sorting all the rest. */
function firstAfter(start: Position, {whole, loose}: Matches, rankOf: Ranking) {
  const first: (Position & {listing: Listing})[] = [];
  for (const listings of [loose, ...whole.map(quad => quad.listings)]) {
    for (const listing of listings) {
      const {id} = listing;
      const rank = rankOf(listing);
      const last = first[LIMITS.pageSize];
      if (follows(rank, id, start) && !(last && follows(rank, id, last))) {
        const ahead = first.findLastIndex(other => follows(rank, id, other));
        first.splice(ahead + 1, 0, {rank, id, listing});
        first.length = Math.min(first.length, LIMITS.pageSize + 1);
      }
    }
  }
  return first;
}

async function findPage(call: Call, query: ItemListQuery) {
  const start = startOf(query);
  const rankOf = rankingFor(query);
  const runsOutwards =
    query.sort === 'nearest' && distanceMetres(query, originOf(query)) === 0;
  const passedKm = runsOutwards
    ? (Math.max(0, start.rank) * EARTH_RADIUS_M) / 1000
    : query.radius_km;
  for (let stepKm = FIRST_STEP_KM; ; stepKm *= 4) {
    const radius_km = Math.min(query.radius_km, passedKm + stepKm);
    const {matches, revision} = await runSearch(call, {...query, radius_km});
    const first = firstAfter(start, matches, rankOf);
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

export async function listItems(
  call: Call,
  query: ItemListQuery,
): Promise<ItemPage> {
  const {rows, next_cursor, revision} = await findPage(call, query);
  const listings = rows.map(({listing}) => listing);
  const origin = originOf(query);
  const items = (await withItems(call, listings)).map(({item}) => ({
    ...item,
    distance_m: Math.round(distanceMetres(origin, item)),
  }));
  return {items, next_cursor, revision};
}
