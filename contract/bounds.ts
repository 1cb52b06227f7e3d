import {METRES_PER_DEGREE, toRadians, type Circle} from './geo';

/** A box of degrees, edges included, that doesn't cross longitude 180. */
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
