import sql from 'sql-template-tag';
import type {Point} from '../../../contract/geo';
import type {Database} from '../../db/database';
import type {HouseNumber} from './houseNumbers';
import {metresFrom} from './lookup';

export interface SuburbRow extends Point {
  name: string;
  region: string;
  distance_m: number | null;
}

export interface StreetRow extends SuburbRow {
  suburb: string;
  postcode: string;
  house?: string | null;
}

export interface Search {
  /** A `tsquery`. */
  match: string;
  origin: Point | null;
  limit: number;
}

const STREETS_TRIED_FOR_A_NUMBER = 200;
/** The nearest streets are offered even without the number: the house may be new. */
const STREETS_KEPT_WITHOUT_IT = 2;

function distanceFrom(origin: Point | null) {
  return origin ? metresFrom(origin) : sql`null::float8`;
}

function matchingStreets({match, origin, limit}: Search) {
  return sql`
    select id, name, suburb, region, postcode, lat, lng,
      ${distanceFrom(origin)} as distance_m
    from streets where words @@ ${match}::tsquery
    order by distance_m, key limit ${limit}`;
}

export function findStreets(db: Database, search: Search) {
  return db.rows<StreetRow>(matchingStreets(search));
}

/** "12" also finds 12A and 12-14, but not 120. */
export function findHouses(
  db: Database,
  search: Search,
  {house, unit}: HouseNumber,
) {
  return db.rows<StreetRow>(sql`
    select *, ${distanceFrom(search.origin)} as distance_m from (
      select name, suburb, region, postcode, house,
        coalesce(door.lat, street.lat) as lat, coalesce(door.lng, street.lng) as lng
      from (
        select *, row_number() over () as rank
        from (${matchingStreets({...search, limit: STREETS_TRIED_FOR_A_NUMBER})}) matching
      ) street left join lateral (
        select house, lat, lng from addresses
        where street_id = street.id and house between ${house} and ${`${house}Z`}
          and house not between ${`${house}0`} and ${`${house}:`}
        order by house, unit <> ${unit}, unit limit 1
      ) door on true
      where house is not null or rank <= ${STREETS_KEPT_WITHOUT_IT}
      limit ${search.limit}
    ) found`);
}

/** One row for each place and state: the biggest part of the nearest such place. */
export function findSuburbs(db: Database, {match, origin, limit}: Search) {
  return db.rows<SuburbRow>(sql`
    select * from (
      select distinct on (name, region)
        name, region, lat, lng, ${distanceFrom(origin)} as distance_m
      from suburbs where words @@ ${match}::tsquery
      order by name, region, floor(${distanceFrom(origin)} / 100000), row_count desc
    ) merged
    order by distance_m, length(name), name, region limit ${limit}`);
}
