import sql, {type Sql} from 'sql-template-tag';
import type {Point} from '../../../contract/geo';
import {inCircle, metresBetween} from '../../db/circle';
import type {Database} from '../../db/database';
import {addressLine} from './views';

const HOUSE_REACH_M = 60;
const STREET_REACH_M = 400;
export const SUBURB_REACH_M = 10_000;
/** An estimated centre names a point only when it is this much nearer than the rest. */
const ESTIMATE_HANDICAP_M = 2000;

const POINT = {lat: sql`lat`, lng: sql`lng`};

export function metresFrom(point: Point): Sql {
  return metresBetween(POINT, point);
}

export function within(point: Point, metres: number): Sql {
  return inCircle(POINT, {...point, radius_km: metres / 1000});
}

function nearestHouse(db: Database, point: Point, reachM: number) {
  return db.first<{house: string; street: string; suburb: string}>(sql`
    select house, name as street, suburb
    from (
      select street_id, house from addresses where ${within(point, reachM)}
      order by ${metresFrom(point)}, street_id, house limit 1
    ) nearest join streets on streets.id = street_id`);
}

async function nearestSuburb(db: Database, point: Point) {
  const suburb = await db.first<{name: string}>(sql`
    select name from suburbs where ${within(point, SUBURB_REACH_M)}
    order by ${metresFrom(point)} + estimated::int * ${ESTIMATE_HANDICAP_M},
      row_count desc, length(name), name
    limit 1`);
  return suburb?.name ?? '';
}

/** Empty where there is no address data. */
export async function suburbAt(db: Database, point: Point): Promise<string> {
  // Near a boundary, the house next door knows better than the nearest centre.
  const neighbour = await nearestHouse(db, point, STREET_REACH_M);
  return neighbour?.suburb || nearestSuburb(db, point);
}

/** "27 Ashvane St, Wrenmoor", or the suburb alone where no house is near. */
export async function addressAt(db: Database, point: Point): Promise<string> {
  const nearest = await nearestHouse(db, point, HOUSE_REACH_M);
  if (!nearest) {
    return suburbAt(db, point);
  }
  const suburb = nearest.suburb || (await nearestSuburb(db, point));
  return addressLine(`${nearest.house} ${nearest.street}`, suburb);
}
