import sql from 'sql-template-tag';
import type {Point} from '../../../contract/geo';
import type {Database} from '../../db/database';
import type {HouseNumber} from './houseNumbers';
import {metresFrom, within} from './lookup';

interface NamedRow extends Point {
  name: string;
  region: string;
}

export interface SuburbRow extends NamedRow {
  /** Its whole name was typed. */
  exact: boolean;
}

export interface StreetRow extends NamedRow {
  id: string;
  suburb: string;
  postcode: string;
}

export interface HouseRow extends Point {
  street_id: string;
  house: string;
}

export interface Search {
  /** A `tsquery`. */
  match: string;
  origin: Point | null;
  limit: number;
}

function distanceFrom(origin: Point | null) {
  return origin ? metresFrom(origin) : sql`0::float8`;
}

export function findStreets(
  db: Database,
  {match, origin, limit}: Search,
  reachM?: number,
) {
  const inReach = origin && reachM ? within(origin, reachM) : sql`true`;
  return db.rows<StreetRow>(sql`
    select id, name, suburb, region, postcode, lat, lng
    from streets where words @@ ${match}::tsquery and ${inReach}
    order by ${distanceFrom(origin)}, key limit ${limit}`);
}

/** The house on each street that has one. "12" also finds 12A and 12-14, but not 120. */
export function findHouses(
  db: Database,
  streetIds: string[],
  {house, unit}: HouseNumber,
) {
  return db.rows<HouseRow>(sql`
    select door.* from unnest(${streetIds}::bigint[]) id, lateral (
      select street_id, house, lat, lng from addresses
      where street_id = id and house between ${house} and ${`${house}Z`}
        and substr(house, ${house.length + 1}) !~ '^[0-9]'
      order by house, unit <> ${unit}, unit limit 1
    ) door`);
}

/** One row for each name and state: the biggest part of the nearest such place. */
export function findSuburbs(
  db: Database,
  {match, origin, limit}: Search,
  typedIdentity: string,
) {
  return db.rows<SuburbRow>(sql`
    select * from (
      select distinct on (name, region) name, region, lat, lng,
        starts_with(${`${typedIdentity} `}, split_part(key, '|', 1) || ' ') as exact
      from suburbs where words @@ ${match}::tsquery
      order by name, region, floor(${distanceFrom(origin)} / 100000), row_count desc
    ) merged
    order by exact desc, ${distanceFrom(origin)}, length(name), name, region
    limit ${limit}`);
}
