import {range} from 'es-toolkit';
import type {Feature, Geometry} from 'geojson';
import {toPoint, type Spot} from './plan';

function position(spot: Spot) {
  const {lat, lng} = toPoint(spot);
  return [lng, lat];
}

function feature(kind: string, name: string, geometry: Geometry): Feature {
  return {type: 'Feature', properties: {kind, name}, geometry};
}

export const label = (kind: string, spot: Spot, name: string) =>
  feature(kind, name, {type: 'Point', coordinates: position(spot)});

export const line = (kind: string, spots: Spot[], name = '') =>
  feature(kind, name, {type: 'LineString', coordinates: spots.map(position)});

export const area = (kind: string, spots: Spot[]) =>
  feature(kind, '', {
    type: 'Polygon',
    coordinates: [[...spots, ...spots.slice(0, 1)].map(position)],
  });

/** A straight line of the plan, in steps short enough to bend with it. */
export function stretch(from: Spot, to: Spot, steps = 10): Spot[] {
  return range(steps + 1).map(step => [
    from[0] + ((to[0] - from[0]) * step) / steps,
    from[1] + ((to[1] - from[1]) * step) / steps,
  ]);
}

export function fenceAround(corners: Spot[], steps?: number): Spot[] {
  return corners.flatMap((corner, index) =>
    stretch(corners.at(index - 1) ?? corner, corner, steps),
  );
}
