import {memo} from 'react';
import type {Point} from '../../../contract/geo';
import {APPROXIMATE_RADIUS_M} from '../../../contract/privacyGrid';
import {useServices} from '../../services/useServices';
import {useColors, type ColorName} from '../../styles';

interface Props extends Point {
  radiusM: number;
  fill: ColorName;
  stroke: ColorName;
}

export const MapDisc = memo(({fill, stroke, ...circle}: Props) => {
  const {maps} = useServices();
  const colors = useColors();
  return (
    <maps.Circle
      {...circle}
      fillColor={colors[fill]}
      strokeColor={colors[stroke]}
    />
  );
});

/** The disc around a public point that holds the true one. */
export function HomeArea(point: Point) {
  return (
    <MapDisc
      {...point}
      radiusM={APPROXIMATE_RADIUS_M}
      fill="areaFill"
      stroke="areaStroke"
    />
  );
}
