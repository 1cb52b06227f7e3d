import {useImperativeHandle, useRef, type Ref} from 'react';
import type NativeMap from 'react-native-maps';
import type {MapHandle, MapRegion} from '../../ports/maps';
import {toRegion} from './coordinates';

const MOVE_MS = 350;

/** The native map jumps to its initial region when it first draws, so an earlier move waits. */
export function useMapHandle(ref: Ref<MapHandle> | undefined) {
  const map = useRef<NativeMap>(null);
  const isReady = useRef(false);
  const awaited = useRef<MapRegion>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(region, {animated}) {
        if (isReady.current) {
          map.current?.animateToRegion(
            toRegion(region),
            animated ? MOVE_MS : 0,
          );
        } else {
          awaited.current = region;
        }
      },
    }),
    [],
  );

  function onMapReady() {
    isReady.current = true;
    if (awaited.current) {
      map.current?.animateToRegion(toRegion(awaited.current), 0);
    }
  }

  return {map, onMapReady};
}
