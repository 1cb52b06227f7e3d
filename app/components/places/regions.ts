import type {Bounds} from '../../../contract/bounds';
import {
  distanceMetres,
  METRES_PER_DEGREE,
  toRadians,
  type Point,
} from '../../../contract/geo';
import type {MapRegion} from '../../services/ports/maps';

/** The square that reaches so many metres each way from a point. */
export function regionAround({lat, lng}: Point, reachM: number): MapRegion {
  const latSpan = (2 * reachM) / METRES_PER_DEGREE;
  const lngSpan = Math.min(360, latSpan / Math.cos(toRadians(lat)));
  return {lat, lng, latSpan, lngSpan};
}

/** From the middle of a region to its corner. */
export function cornerDistanceM({lat, latSpan, lngSpan}: MapRegion): number {
  const across = lngSpan * Math.cos(toRadians(lat));
  return (Math.hypot(latSpan, across) / 2) * METRES_PER_DEGREE;
}

const wrapLongitude = (lng: number) => ((lng + 540) % 360) - 180;

/** What a region shows, with a margin for markers that are only partly in view. */
export function boundsInView({lat, lng, latSpan, lngSpan}: MapRegion): Bounds {
  const [up, across] = [latSpan * 0.55, lngSpan * 0.65];
  return {
    south: Math.max(-90, lat - up),
    north: Math.min(90, lat + up),
    west: across < 180 ? wrapLongitude(lng - across) : -180,
    east: across < 180 ? wrapLongitude(lng + across) : 180,
  };
}

export function boundsAt({lat, lng}: Point): Bounds {
  return {south: lat, west: lng, north: lat, east: lng};
}

export function enclose(boxes: Bounds[]): Bounds {
  return {
    south: Math.min(...boxes.map(box => box.south)),
    west: Math.min(...boxes.map(box => box.west)),
    north: Math.max(...boxes.map(box => box.north)),
    east: Math.max(...boxes.map(box => box.east)),
  };
}

export function centreOf({south, west, north, east}: Bounds): Point {
  return {lat: (south + north) / 2, lng: (west + east) / 2};
}

export function diagonalM({south, west, north, east}: Bounds): number {
  return distanceMetres({lat: south, lng: west}, {lat: north, lng: east});
}
