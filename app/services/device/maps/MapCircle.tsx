import {Circle} from 'react-native-maps';
import type {MapCircleProps} from '../../ports/maps';
import {toLatLng} from './coordinates';

export function MapCircle(props: MapCircleProps) {
  return (
    <Circle
      center={toLatLng(props)}
      radius={props.radiusM}
      fillColor={props.fillColor}
      strokeColor={props.strokeColor}
    />
  );
}
