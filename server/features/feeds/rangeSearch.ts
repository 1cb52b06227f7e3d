import sql, {join, raw, type Sql} from 'sql-template-tag';
import {boundsAround} from '../../../contract/bounds';
import type {Circle} from '../../../contract/geo';
import {distanceFrom} from '../../db/circle';

/**
 * `withinCircle` for a list in time order. PostgreSQL has statistics for ranges
 * but none for boxes, so only this lets it walk the time index in a crowded
 * circle, and stop when the page is full.
 */
export function withinRangeOf(table: string, circle: Circle): Sql {
  const ranges = boundsAround(circle).map(
    ({south, west, north, east}) => sql`
      ${raw(table)}.public_lat between ${south} and ${north}
      and ${raw(table)}.public_lng between ${west} and ${east}`,
  );
  return sql`(${join(ranges, ' or ')})
    and ${distanceFrom(table, circle)} <= ${circle.radius_km * 1000}`;
}
