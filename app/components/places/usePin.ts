import {useRef, useState} from 'react';
import {distanceMetres, type Point} from '../../../contract/geo';
import type {Place} from '../../../contract/places';
import type {MapHandle, MapRegion} from '../../services/ports/maps';
import {usePlaceNames} from './queries';
import {regionAround} from './regions';

const WORLD: MapRegion = {lat: 0, lng: 70, latSpan: 120, lngSpan: 170};
const CLOSE_UP_M = 110;
/** On a wider map, the pin covers a whole neighbourhood. */
const WIDEST_SPAN_DEGREES = 0.1;
/** A map that was only laid out again comes to rest this near its old centre. */
const SETTLING_M = 1;
/** From a front door to its kerb. */
const SAME_ADDRESS_M = 15;
const SAME_STREET_M = 300;

/** The point under a picker's pin, and its address: typed, chosen or looked up. */
export function usePin(start: Place | null) {
  const map = useRef<MapHandle>(null);
  const [initialRegion] = useState(
    start ? regionAround(start, CLOSE_UP_M) : WORLD,
  );
  const [chosen, setChosen] = useState(start);
  const [point, setPoint] = useState<Point | null>(start);
  const [typed, setTyped] = useState<string>();
  const names = usePlaceNames(point);

  function chosenWithin(metres: number) {
    return chosen && point && distanceMetres(chosen, point) < metres
      ? chosen.address
      : '';
  }
  const lookedUp = names.isLoading
    ? ''
    : names.data?.address || chosenWithin(SAME_STREET_M);

  return {
    map,
    initialRegion,
    /** Null while the map is too wide to mark a spot. */
    point,
    address: typed ?? (chosenWithin(SAME_ADDRESS_M) || lookedUp),
    lookingUp: names.isLoading,
    /** A typed address stays wherever the pin is dragged. */
    typeAddress: setTyped,
    jumpTo(place: Place, reachM = CLOSE_UP_M) {
      setChosen(place);
      setPoint(place);
      map.current?.moveTo(regionAround(place, reachM), {animated: false});
    },
    followMap(region: MapRegion) {
      if (region.latSpan > WIDEST_SPAN_DEGREES) {
        setPoint(null);
      } else {
        setPoint(last =>
          last && distanceMetres(last, region) < SETTLING_M ? last : region,
        );
      }
    },
  };
}

export type PickerPin = ReturnType<typeof usePin>;
