import {z} from 'zod';
import {queryNumber} from './fields';
import {
  latSchema,
  lngSchema,
  METRES_PER_DEGREE,
  toRadians,
  type Circle,
  type Point,
} from './geo';

/** A box of degrees, edges included. It crosses longitude 180 if `west` is above `east`. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Keeps a point on the circle's very edge from being lost to rounding. */
const MARGIN_M = 1;

/** The box around a circle, or its two halves where it crosses longitude 180. */
export function boundsAround({lat, lng, radius_km}: Circle): Bounds[] {
  const reach = (radius_km * 1000 + MARGIN_M) / METRES_PER_DEGREE;
  const south = Math.max(-90, lat - reach);
  const north = Math.min(90, lat + reach);
  if (south === -90 || north === 90) {
    return [{south, north, west: -180, east: 180}];
  }
  const sine = Math.sin(toRadians(reach)) / Math.cos(toRadians(lat));
  const halfWidth = (Math.asin(Math.min(1, sine)) * 180) / Math.PI;
  return [lng - 360, lng, lng + 360]
    .map(centre => ({
      south,
      north,
      west: Math.max(-180, centre - halfWidth),
      east: Math.min(180, centre + halfWidth),
    }))
    .filter(({west, east}) => west <= east);
}

/** Whether all of a box, which doesn't cross longitude 180, lies within `bounds`. */
export function encloses(bounds: Bounds, box: Bounds): boolean {
  const {south, west, north, east} = bounds;
  return (
    box.south >= south &&
    box.north <= north &&
    (west <= east
      ? box.west >= west && box.east <= east
      : box.west >= west || box.east <= east)
  );
}

export function contains(bounds: Bounds, {lat, lng}: Point): boolean {
  return encloses(bounds, {south: lat, west: lng, north: lat, east: lng});
}

/** The parts of a circle's boxes that lie within `bounds`. */
export function overlap(boxes: Bounds[], bounds: Bounds): Bounds[] {
  const sides =
    bounds.west <= bounds.east
      ? [bounds]
      : [
          {...bounds, east: 180},
          {...bounds, west: -180},
        ];
  return sides
    .flatMap(side =>
      boxes.map(box => ({
        south: Math.max(box.south, side.south),
        west: Math.max(box.west, side.west),
        north: Math.min(box.north, side.north),
        east: Math.min(box.east, side.east),
      })),
    )
    .filter(({south, west, north, east}) => south <= north && west <= east);
}

export function boundsToQuery({south, west, north, east}: Bounds): string {
  return [south, west, north, east].join();
}

const BOUNDS_FORM = 'Give bounds as south,west,north,east.';
const [latitude, longitude] = [queryNumber(latSchema), queryNumber(lngSchema)];

export const boundsQuerySchema = z
  .preprocess(
    value => (typeof value === 'string' ? value.split(',') : value),
    z.tuple([latitude, longitude, latitude, longitude], BOUNDS_FORM),
  )
  .transform(([south, west, north, east]): Bounds => ({
    south,
    west,
    north,
    east,
  }))
  .refine(({south, north}) => south <= north, BOUNDS_FORM);
