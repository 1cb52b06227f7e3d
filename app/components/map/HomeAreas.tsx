import type {MapRegion} from '../../services/ports/maps';
import {HomeArea} from '../places/MapDisc';
import {cornerDistanceM} from '../places/regions';
import type {Spot} from './spots';

const HOUSES_SHOW_M = 700;

/** Close up, a home's pin would seem to pick out one house, so its area is drawn to scale. */
export function HomeAreas({spots, region}: {spots: Spot[]; region: MapRegion}) {
  return (
    cornerDistanceM(region) < HOUSES_SHOW_M &&
    spots
      .filter(spot => spot.pins[0]?.approximate)
      .map(({id, lat, lng}) => <HomeArea key={id} lat={lat} lng={lng} />)
  );
}
