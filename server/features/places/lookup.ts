import sql from 'sql-template-tag';
import type {Point} from '../../../contract/geo';
import type {Database} from '../../db/database';

const SUBURB_REACH_M = 5000;

/** Empty where there is no address data. */
export async function suburbAt(db: Database, point: Point): Promise<string> {
  const distance = sql`distance_m(${point.lat}, ${point.lng}, lat, lng)`;
  const suburb = await db.first<{name: string}>(sql`
    select name from suburbs where ${distance} < ${SUBURB_REACH_M}
    order by ${distance} limit 1`);
  return suburb?.name ?? '';
}

export function addressAt(db: Database, point: Point): Promise<string> {
  return suburbAt(db, point);
}
