import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import type {MapRegion, MapViewProps} from '../../../app/services/ports/maps';
import {cameraFor, regionOf, type Size} from './camera';

/** The region that a still map was last told to show. It reports what that makes visible. */
export function useStillRegion(props: MapViewProps, size: Size): MapRegion {
  const [region, setRegion] = useState(props.initialRegion);
  useImperativeHandle(props.ref, () => ({moveTo: to => setRegion(to)}), []);

  const report = useEffectEvent((visible: MapRegion) =>
    props.onRegionChange?.(visible),
  );
  useEffect(() => {
    report(regionOf(cameraFor(region, size)));
  }, [region, size]);

  return region;
}
