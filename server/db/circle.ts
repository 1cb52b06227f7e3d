import sql, {join, raw, type Sql} from 'sql-template-tag';
import {boundsAround, type Bounds} from '../../contract/bounds';
import type {Circle, Point} from '../../contract/geo';

type PointColumns = Record<keyof Point, Sql>;

function publicPointIn(table: string): PointColumns {
  return {lat: raw(`${table}.public_lat`), lng: raw(`${table}.public_lng`)};
}

function inBox({lat, lng}: PointColumns, {south, west, north, east}: Bounds) {
  return sql`point(${lng}, ${lat}) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
}

function inRanges(
  {lat, lng}: PointColumns,
  {south, west, north, east}: Bounds,
) {
  return sql`${lat} between ${south} and ${north} and ${lng} between ${west} and ${east}`;
}

export function metresBetween({lat, lng}: PointColumns, point: Point): Sql {
  return sql`distance_m(${point.lat}, ${point.lng}, ${lat}, ${lng})`;
}

/** An index on `point(lng, lat)` narrows the rows to measure. */
export function inCircle(
  columns: PointColumns,
  circle: Circle,
  inBounds = inBox,
): Sql {
  const near = boundsAround(circle).map(bounds => inBounds(columns, bounds));
  return sql`((${join(near, ' or ')})
    and ${metresBetween(columns, circle)} <= ${circle.radius_km * 1000})`;
}

/** For posts, which are searched by their public point alone. */
export function withinCircle(table: string, circle: Circle): Sql {
  return inCircle(publicPointIn(table), circle);
}

/**
 * `withinCircle` for a list in time order. PostgreSQL has statistics for ranges
 * but none for boxes, so only this lets it walk the time index in a crowded
 * circle, and stop when the page is full.
 */
export function withinRangeOf(table: string, circle: Circle): Sql {
  return inCircle(publicPointIn(table), circle, inRanges);
}
