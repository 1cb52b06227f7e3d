import {useMemo} from 'react';
import {distanceMetres, type Circle, type Point} from '../../../contract/geo';
import {useLiveSubscription} from '../../services/live/hooks';
import {useFilters} from '../filters/useFilters';

/** Events and requests are looked for as far away as items are. */
export function useCircle(centre: Point | null): Circle | null {
  const {radius_km} = useFilters();
  return useMemo(
    () => centre && {lat: centre.lat, lng: centre.lng, radius_km},
    [centre, radius_km],
  );
}

export function isWithin(circle: Circle, point: Point): boolean {
  return distanceMetres(circle, point) <= circle.radius_km * 1000;
}

export function useFeed(feed: 'events' | 'requests', circle: Circle | null) {
  useLiveSubscription(
    circle && {
      type: `${feed}.subscribe`,
      lat: circle.lat,
      lng: circle.lng,
      radius: circle.radius_km,
    },
  );
}
