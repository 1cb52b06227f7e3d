import {clamp, sortBy} from 'es-toolkit';
import {distanceMetres, type Circle} from '../../../contract/geo';
import type {MapRegion} from '../../services/ports/maps';
import {diagonalM, regionAround} from '../places/regions';
import {asCrowd, type MapPoint} from './spots';

/** As many photo pins as fit across a phone without crowding into clusters. */
const PINS_WANTED = 8;
const A_HANDFUL = 3;
const FAR_BEYOND = 3;
const CLOSEST_M = 250;
/** Keeps the outermost pin clear of the screen's edge. */
const MARGIN = 1.2;

export function wholeCircle(circle: Circle): MapRegion {
  return regionAround(circle, circle.radius_km * 1000 * MARGIN);
}

/** The view that holds the nearest few posts: a few streets in a city, the whole circle in the bush. */
export function openingRegion(
  circle: Circle,
  points: readonly MapPoint[],
): MapRegion {
  const byDistance = sortBy(
    points.map(asCrowd).map(crowd => ({
      count: crowd.count,
      metres: Math.max(
        distanceMetres(circle, crowd),
        diagonalM(crowd.bounds) / 3,
      ),
    })),
    ['metres'],
  );
  const radiusM = circle.radius_km * 1000;
  let reachM = radiusM;
  let found = 0;
  for (const {count, metres} of byDistance) {
    // Taking in one far post would squash a handful of near ones into a cluster.
    const isOutlier = found >= A_HANDFUL && metres > reachM * FAR_BEYOND;
    if (found < PINS_WANTED && !isOutlier) {
      found += count;
      reachM = metres * Math.sqrt(Math.min(1, PINS_WANTED / found));
    }
  }
  const square = regionAround(
    circle,
    clamp(reachM, CLOSEST_M, radiusM) * MARGIN,
  );
  // Controls and cards cover up to half of the map's height.
  return {...square, latSpan: square.latSpan * 2};
}
