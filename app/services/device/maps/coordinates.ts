import type {LatLng, Region} from 'react-native-maps';
import type {Point} from '../../../../contract/geo';
import type {MapRegion} from '../../ports/maps';

export function toLatLng({lat, lng}: Point): LatLng {
  return {latitude: lat, longitude: lng};
}

export function fromLatLng({latitude, longitude}: LatLng): Point {
  return {lat: latitude, lng: longitude};
}

/** MapKit crashes on a span that is wider than the world. */
export function toRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: Math.min(region.latSpan, 180),
    longitudeDelta: Math.min(region.lngSpan, 360),
  };
}

export function fromRegion(region: Region): MapRegion {
  return {
    ...fromLatLng(region),
    latSpan: region.latitudeDelta,
    lngSpan: region.longitudeDelta,
  };
}
