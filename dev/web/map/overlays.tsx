import {use} from 'react';
import type {
  MapCircleProps,
  MapMarkerProps,
} from '../../../app/services/ports/maps';
import {CameraContext, pointsPerMetre, project} from './camera';

export function Marker(props: MapMarkerProps) {
  const {accessibilityLabel, anchor, children, height, onPress, width} = props;
  const camera = use(CameraContext);
  if (!camera) {
    return null;
  }
  const {x, y} = project(camera, props);
  const top = y - (anchor === 'bottom' ? height : height / 2);
  const shared = {
    className: 'map-marker',
    'aria-label': accessibilityLabel,
    style: {width, height, translate: `${x - width / 2}px ${top}px`},
    children,
  };
  return onPress ? (
    <button type="button" onClick={() => onPress()} {...shared} />
  ) : (
    <div role="img" {...shared} />
  );
}

export function Circle(props: MapCircleProps) {
  const camera = use(CameraContext);
  if (!camera) {
    return null;
  }
  const {x, y} = project(camera, props);
  return (
    <svg className="map-layer map-circle" aria-hidden>
      <circle
        cx={x}
        cy={y}
        r={props.radiusM * pointsPerMetre(camera, props)}
        fill={props.fillColor}
        stroke={props.strokeColor}
      />
    </svg>
  );
}
