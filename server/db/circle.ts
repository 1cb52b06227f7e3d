import sql, {join, raw, type Sql} from 'sql-template-tag';
import {boundsAround, type Bounds} from '../../contract/bounds';
import type {Circle, Point} from '../../contract/geo';

// `table` is the name or alias of a table with a public point, and with an index
// `using gist (point(public_lng, public_lat))`.

function withinBounds(table: string, boxes: Bounds[]): Sql {
  const tests = boxes.map(
    ({south, west, north, east}) => sql`
      point(${raw(table)}.public_lng, ${raw(table)}.public_lat)
        <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  return join(tests, ' or ', '(', ')');
}

/** The metres from a point to a row's public point. */
export function distanceFrom(table: string, {lat, lng}: Point): Sql {
  return sql`distance_m(${lat}, ${lng}, ${raw(table)}.public_lat, ${raw(table)}.public_lng)`;
}

export function withinCircle(table: string, circle: Circle): Sql {
  return sql`(${withinBounds(table, boundsAround(circle))}
    and ${distanceFrom(table, circle)} <= ${circle.radius_km * 1000})`;
}
