import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {contains} from '../../../contract/bounds';
import type {Circle, Point} from '../../../contract/geo';
import type {MapHandle} from '../../services/ports/maps';
import {
  boundsInView,
  centreOf,
  diagonalM,
  regionAround,
} from '../places/regions';
import {openingRegion, wholeCircle} from './openingRegion';
import {isStack, type MapPoint, type Spot} from './spots';
import type {SearchArea} from './useSearchArea';

const A_FEW_STREETS_M = 600;
const A_FEW_HOUSES_M = 50;
/** A card would cover a pin that is this share of the map's height below its middle. */
const UNDER_THE_CARD = 0.18;
const GLIDE = {animated: true};

export interface Scene {
  area: SearchArea;
  circle: Circle;
  points: readonly MapPoint[];
  /** Names the filters that `points` answer, or is null while they load. A new one refits the map. */
  subject: string | null;
}

/** Moves the map when the search changes or the user asks, and never for a live change. */
export function useCamera({area, circle, points, subject}: Scene) {
  const {lat, lng, radius_km: radiusKm} = circle;
  const {framed} = area;
  const map = useRef<MapHandle>(null);
  const [initialRegion] = useState(
    () => area.region ?? openingRegion(circle, points),
  );
  const region = area.region ?? initialRegion;
  const [openedOnPins] = useState(points.length > 0);

  const fitResults = useEffectEvent((answered: string) => {
    const last = framed.current;
    framed.current = {subject: answered, radiusKm, lat, lng};
    // After a warm start the user may already be panning.
    const isNewSubject = last ? last.subject !== answered : !openedOnPins;
    const movedOutOfView =
      (last?.lat !== lat || last.lng !== lng) &&
      !contains(boundsInView(region), circle);
    if (last && last.radiusKm !== radiusKm) {
      map.current?.moveTo(wholeCircle(circle), GLIDE);
    } else if (isNewSubject || movedOutOfView) {
      map.current?.moveTo(openingRegion(circle, points), {animated: !!last});
    }
  });
  useEffect(() => {
    if (subject !== null) {
      fitResults(subject);
    }
  }, [subject, radiusKm, lat, lng]);

  /** Zooms in on a spot if that will part it, and otherwise keeps it clear of its card. */
  const approach = useCallback(
    (spot: Spot): 'parted' | 'whole' => {
      const reachM = Math.max(A_FEW_HOUSES_M, diagonalM(spot.bounds) * 0.7);
      const closer = regionAround(centreOf(spot.bounds), reachM);
      if (!isStack(spot) && closer.lngSpan < region.lngSpan * 0.9) {
        map.current?.moveTo(closer, GLIDE);
        return 'parted';
      }
      const highest = spot.lat + region.latSpan * UNDER_THE_CARD;
      if (region.lat > highest) {
        map.current?.moveTo({...region, lat: highest}, GLIDE);
      }
      return 'whole';
    },
    [region],
  );

  function goTo(point: Point) {
    const near = regionAround(point, A_FEW_STREETS_M);
    const {latSpan, lngSpan} = near.lngSpan < region.lngSpan ? near : region;
    map.current?.moveTo({...near, latSpan, lngSpan}, GLIDE);
  }

  return {map, initialRegion, region, approach, goTo};
}
