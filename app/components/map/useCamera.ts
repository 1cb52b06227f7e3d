import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {contains} from '../../../contract/bounds';
import type {Circle} from '../../../contract/geo';
import type {MapHandle, MapRegion} from '../../services/ports/maps';
import {openingRegion, wholeCircle} from './openingRegion';
import {boundsInView} from './regions';
import type {MapPoint} from './spots';
import type {SearchArea} from './useSearchArea';

export interface Scene {
  area: SearchArea;
  circle: Circle;
  points: readonly MapPoint[];
  /** Names the filters that `points` answer, or is null while they load. A new one refits the map. */
  subject: string | null;
}

/** Moves the map when what is searched for changes, and otherwise leaves it to the user. */
export function useCamera({area, circle, points, subject}: Scene) {
  const {lat, lng, radius_km: radiusKm} = circle;
  const {region, framed} = area;
  const map = useRef<MapHandle>(null);
  const [initialRegion] = useState(
    () => region ?? openingRegion(circle, points),
  );
  const moveTo = useCallback(
    (to: MapRegion, animated = true) => map.current?.moveTo(to, {animated}),
    [],
  );

  const fitResults = useEffectEvent((answered: string) => {
    const last = framed.current;
    framed.current = {subject: answered, radiusKm, lat, lng};
    const movedAway =
      (last?.lat !== lat || last.lng !== lng) &&
      region &&
      !contains(boundsInView(region), circle);
    if (last && last.radiusKm !== radiusKm) {
      moveTo(wholeCircle(circle));
    } else if (last?.subject !== answered || movedAway) {
      moveTo(openingRegion(circle, points), Boolean(last));
    }
  });
  useEffect(() => {
    if (subject !== null) {
      fitResults(subject);
    }
  }, [subject, radiusKm, lat, lng]);

  return {map, initialRegion, moveTo, region: region ?? initialRegion};
}
