import type {Maps} from '../../ports/maps';
import {MapCircle} from './MapCircle';
import {MapMarker} from './MapMarker';
import {MapView} from './MapView';

/** Yandex's tiles on MapKit, or Apple's own map while there is no key. */
export function createMaps(yandexKey?: string): Maps {
  return {
    View: props => <MapView {...props} yandexKey={yandexKey} />,
    Marker: MapMarker,
    Circle: MapCircle,
  };
}
