import {sumBy} from 'es-toolkit';
import type {Bounds} from '../../../contract/bounds';
import type {Point} from '../../../contract/geo';
import type {IconName} from '../../ui';
import {boundsAt, diagonalM, enclose} from '../places/regions';

/** Zooming in would not part pins that are closer than this. */
const ONE_PLACE_M = 20;
const A_FEW = 5;

export interface MapPin extends Point {
  id: string;
  title: string;
  thumb_url: string | null;
  /** Stands in for a photo. */
  icon: IconName;
  approximate?: boolean;
}

/** Posts that the server only counted. */
export interface Crowd extends Point {
  id: string;
  count: number;
  bounds: Bounds;
}

export type MapPoint = MapPin | Crowd;

/** All that one marker stands for. It sits on its first point, and has its id. */
export interface Spot extends Crowd {
  pins: MapPin[];
}

const isPin = (point: MapPoint): point is MapPin => !('count' in point);

export function asCrowd(point: MapPoint): Crowd {
  const {id, lat, lng} = point;
  return isPin(point)
    ? {id, lat, lng, count: 1, bounds: boundsAt(point)}
    : point;
}

export function toSpot(points: MapPoint[]): Spot | undefined {
  const crowds = points.map(asCrowd);
  return (
    crowds[0] && {
      ...crowds[0],
      count: sumBy(crowds, crowd => crowd.count),
      bounds: enclose(crowds.map(crowd => crowd.bounds)),
      pins: points.filter(isPin),
    }
  );
}

/** A stack shows as its first pin and opens as cards. Any other spot is a number to zoom in on. */
export function isStack({count, pins, bounds}: Spot): boolean {
  return (
    (count <= A_FEW && count === pins.length) || diagonalM(bounds) < ONE_PLACE_M
  );
}
