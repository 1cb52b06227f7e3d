import {round} from 'es-toolkit';
import {toRadians, type Point} from './geo';

const ROWS = 100_000;
/** About 200 m. */
const ROW_DEGREES = 180 / ROWS;

/** A disc of this radius around a public point covers its whole cell. */
export const APPROXIMATE_RADIUS_M = 150;

/**
 * The public point of a private place: the centre of its cell in a fixed grid.
 * A random offset would average out over several posts.
 */
export function snapToGrid({lat, lng}: Point): Point {
  const row = Math.min(ROWS - 1, Math.floor((lat + 90) / ROW_DEGREES));
  const publicLat = (row + 0.5) * ROW_DEGREES - 90;
  // From the snapped latitude, or the longitude would give the true one away.
  const columns = Math.floor(2 * ROWS * Math.cos(toRadians(publicLat)));
  const column = Math.floor(((lng + 180) / 360) * columns) % columns;
  const publicLng = ((column + 0.5) / columns) * 360 - 180;
  return {lat: round(publicLat, 6), lng: round(publicLng, 6)};
}
