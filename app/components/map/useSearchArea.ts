import {useMemo, useRef, useState} from 'react';
import {distanceMetres, type Point} from '../../../contract/geo';
import type {MapRegion} from '../../services/ports/maps';
import {JITTER_M} from '../places/deviceLocation';
import {useOrigin} from '../places/useOrigin';

interface Framing extends Point {
  subject: string;
  radiusKm: number;
}

/** Where a tab is looking. It belongs to the screen, so it outlasts a switch to the list. */
export function useSearchArea() {
  const {point: origin, source, status, refresh} = useOrigin();
  const [moved, setMoved] = useState<{from: Point | null; to: Point}>();
  const [region, setRegion] = useState<MapRegion>();
  const framed = useRef<Framing>(undefined);
  // An area that the user chose holds while they travel, but not past their next choice of place.
  const chosen = source === 'device' ? null : origin;
  const centre = moved?.from === chosen ? moved.to : origin;
  const canLocate = status === 'found' || status === 'locating';
  const here = source === 'device' && canLocate ? origin : null;
  const mapCentre = useMemo(
    () => region && {lat: region.lat, lng: region.lng},
    [region],
  );

  return {
    /** The middle of the circle that is searched. Null until a place is known. */
    centre,
    /** What distances are measured from: the phone, or else the middle of the map. */
    measureFrom: here ?? mapCentre ?? centre,
    here,
    canLocate,
    /** What the map last showed. */
    region,
    setRegion,
    /** The results that the map last fitted itself to. */
    framed,
    searchMapCentre: () => mapCentre && setMoved({from: chosen, to: mapCentre}),
    /** Searches around the user again. GPS can take seconds, so it first shows where they last were. */
    async returnToUser(show: (point: Point) => void) {
      setMoved(undefined);
      if (origin) {
        show(origin);
      }
      const found = await refresh();
      if (found && (!origin || distanceMetres(origin, found) > JITTER_M)) {
        show(found);
      }
    },
  };
}

export type SearchArea = ReturnType<typeof useSearchArea>;
