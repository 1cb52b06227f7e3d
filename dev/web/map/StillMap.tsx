import {Suspense, use} from 'react';
import type {MapViewProps} from '../../../app/services/ports/maps';
import {CameraContext, cameraFor, type Size} from './camera';
import {photographMap} from './photographer';
import {useStillRegion} from './useStillRegion';

function Photograph({url}: {url: Promise<string>}) {
  return <img className="map-layer" src={use(url)} alt="" />;
}

export function StillMap(props: MapViewProps & {size: Size}) {
  const {appearance, children, size} = props;
  const camera = cameraFor(useStillRegion(props, size), size);
  return (
    <div className="map-layer still-map">
      <Suspense fallback={<div data-map-drawing />}>
        <Photograph url={photographMap({...camera, appearance})} />
      </Suspense>
      <CameraContext value={camera}>{children}</CameraContext>
    </div>
  );
}
