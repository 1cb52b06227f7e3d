import {memo} from 'react';
import type {Point} from '../../../contract/geo';
import {APPROXIMATE_RADIUS_M} from '../../../contract/privacyGrid';
import type {MapRegion} from '../../services/ports/maps';
import {useServices} from '../../services/useServices';
import {useColors} from '../../styles';
import {cornerDistanceM} from './regions';
import type {Spot} from './spots';

const HOUSES_SHOW_M = 700;

/** The disc around a public point that holds the true one. */
export const HomeArea = memo(({lat, lng}: Point) => {
  const {maps} = useServices();
  const colors = useColors();
  return (
    <maps.Circle
      lat={lat}
      lng={lng}
      radiusM={APPROXIMATE_RADIUS_M}
      fillColor={colors.areaFill}
      strokeColor={colors.areaStroke}
    />
  );
});

/** Close up, a home's pin would seem to pick out one house, so its area is drawn to scale. */
export function HomeAreas({spots, region}: {spots: Spot[]; region: MapRegion}) {
  return (
    cornerDistanceM(region) < HOUSES_SHOW_M &&
    spots
      .filter(spot => spot.pins[0]?.approximate)
      .map(({id, lat, lng}) => <HomeArea key={id} lat={lat} lng={lng} />)
  );
}
