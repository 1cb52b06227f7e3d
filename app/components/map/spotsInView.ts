import {clamp, compact, sortBy} from 'es-toolkit';
import Supercluster from 'supercluster';
import {MOST_MARKERS} from '../../../contract/markers';
import type {MapRegion} from '../../services/ports/maps';
import {boundsInView} from '../places/regions';
import {toSpot, type MapPoint, type Spot} from './spots';

/** Markers closer than this many points on the screen become one. */
const SPACING = 50;
const WORLD_AT_ZOOM_0 = 512;
const CLOSEST_ZOOM = 20;

/** Merges the points that would overlap on a map of this width. The earliest leads each spot. */
export function spotsInView(
  points: readonly MapPoint[],
  region: MapRegion,
  width: number,
): Spot[] {
  const scale = (360 / region.lngSpan) * (width / WORLD_AT_ZOOM_0);
  // In quarter steps, so that panning regroups nothing.
  const exactZoom = Math.round(Math.log2(scale) * 4) / 4;
  const zoom = clamp(Math.floor(exactZoom), 0, CLOSEST_ZOOM);
  const index = new Supercluster<{point: MapPoint; turn: number}>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: WORLD_AT_ZOOM_0,
    radius: SPACING / 2 ** (exactZoom - zoom),
  }).load(
    points.map((point, turn) => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [point.lng, point.lat]},
      properties: {point, turn},
    })),
  );

  const {south, west, north, east} = boundsInView(region);
  const spots = index
    .getClusters([west, south, east, north], zoom)
    .slice(0, MOST_MARKERS)
    .map(({properties}) =>
      'cluster_id' in properties
        ? index
            .getLeaves(properties.cluster_id, Infinity)
            .map(leaf => leaf.properties)
        : [properties],
    )
    .map(group => toSpot(sortBy(group, ['turn']).map(({point}) => point)));
  // In a steady order: the iPhone's map removes and re-adds a marker that changes its turn.
  return sortBy(compact(spots), ['id']);
}
