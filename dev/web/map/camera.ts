import {clamp} from 'es-toolkit';
import {MercatorCoordinate} from 'maplibre-gl';
import {createContext} from 'react';
import type {MapRegion} from '../../../app/services/ports/maps';
import type {Point} from '../../../contract/geo';

export const ZOOM = {min: 2, max: 18.5};
const TILE_POINTS = 512;
const MERCATOR_LIMIT = 85;

export interface Size {
  width: number;
  height: number;
}

export interface Camera extends Size {
  center: Point;
  zoom: number;
}

/** The camera of the map around a marker or a circle. */
export const CameraContext = createContext<Camera | null>(null);

const worldPoints = (camera: Camera) => TILE_POINTS * 2 ** camera.zoom;

const toMercator = ({lat, lng}: Point) =>
  MercatorCoordinate.fromLngLat({
    lat: clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT),
    lng,
  });

/** The closest camera that shows all of a region. */
export function cameraFor(region: MapRegion, {width, height}: Size): Camera {
  const {lat, lng, latSpan, lngSpan} = region;
  const tall =
    toMercator({lat: lat - latSpan / 2, lng}).y -
    toMercator({lat: lat + latSpan / 2, lng}).y;
  const scale = Math.min(width / (lngSpan / 360), height / tall) / TILE_POINTS;
  const zoom = clamp(Math.log2(scale), ZOOM.min, ZOOM.max);
  return {center: {lat, lng}, zoom, width, height};
}

export function regionOf(camera: Camera): MapRegion {
  const {x, y} = toMercator(camera.center);
  const halfTall = camera.height / worldPoints(camera) / 2;
  const latAt = (edge: number) =>
    new MercatorCoordinate(x, edge).toLngLat().lat;
  return {
    ...camera.center,
    latSpan: latAt(y - halfTall) - latAt(y + halfTall),
    lngSpan: (360 * camera.width) / worldPoints(camera),
  };
}

/** Where a point falls, from the map's top left corner. */
export function project(camera: Camera, point: Point) {
  const [from, to] = [toMercator(camera.center), toMercator(point)];
  const east = to.x - from.x;
  return {
    x: camera.width / 2 + (east - Math.round(east)) * worldPoints(camera),
    y: camera.height / 2 + (to.y - from.y) * worldPoints(camera),
  };
}

export function pointsPerMetre(camera: Camera, at: Point): number {
  return toMercator(at).meterInMercatorCoordinateUnits() * worldPoints(camera);
}
