import {Map as MapLibre, setWorkerUrl, type GeoJSONSource} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {buildingsAround} from '../../town/features';
import {pointsPerMetre, ZOOM, type Camera} from './camera';
import type {Appearance} from './palette';
import {BUILDINGS, BUILDINGS_FROM_ZOOM, townStyle} from './townStyle';

setWorkerUrl(workerUrl);

export function cameraOf(map: MapLibre): Camera {
  const {lat, lng} = map.getCenter().wrap();
  const {clientWidth: width, clientHeight: height} = map.getContainer();
  return {center: {lat, lng}, zoom: map.getZoom(), width, height};
}

function drawBuildings(map: MapLibre) {
  const camera = cameraOf(map);
  if (camera.zoom >= BUILDINGS_FROM_ZOOM) {
    const reach = Math.hypot(camera.width, camera.height) * 0.6;
    const radiusM = reach / pointsPerMetre(camera, camera.center);
    void map
      .getSource<GeoJSONSource>(BUILDINGS)
      ?.setData(buildingsAround(camera.center, radiusM));
  }
}

/** A flat, north-up map of the town. Its owner tells it when to resize. */
export function createTownMap(
  container: HTMLElement,
  {center, zoom}: Camera,
  appearance: Appearance,
): MapLibre {
  const map = new MapLibre({
    container,
    center,
    zoom,
    style: townStyle(appearance),
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    maxPitch: 0,
    dragRotate: false,
    fadeDuration: 0,
    trackResize: false,
    validateStyle: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('style.load', () => drawBuildings(map));
  map.on('moveend', () => drawBuildings(map));
  return map;
}

export function restyle(map: MapLibre, appearance: Appearance): void {
  map.setStyle(townStyle(appearance), {diff: false, validate: false});
}
