import type {Maps} from '../../../app/services/ports/maps';
import './map.css';
import {MapView} from './MapView';
import {Circle, Marker} from './overlays';
import {MAP_FONT} from './townStyle';

/** MapLibre over the made-up town. It draws its own labels, so their font comes first. */
export async function loadMaps(): Promise<Maps> {
  await document.fonts.load(`16px "${MAP_FONT}"`);
  return {View: MapView, Marker, Circle};
}
