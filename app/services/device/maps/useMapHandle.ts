import {useImperativeHandle, useRef, type Ref} from 'react';
import type NativeMap from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapHandle, MapRegion} from '../../ports/maps';
import {toRegion} from './coordinates';

const MOVE_MS = 350;

/** The native map jumps to its initial region when it first draws, so an earlier move waits. */
export function useMapHandle(ref: Ref<MapHandle> | undefined) {
  const map = useRef<NativeMap>(null);
  const isReady = useRef(false);
  const awaited = useRef<MapRegion>(null);
  const moveMs = useReducedMotion() ? 0 : MOVE_MS;

  useImperativeHandle(
    ref,
    () => ({
      moveTo(region, {animated}) {
        if (isReady.current) {
          map.current?.animateToRegion(toRegion(region), animated ? moveMs : 0);
        } else {
          awaited.current = region;
        }
      },
    }),
    [moveMs],
  );

  function onMapReady() {
    isReady.current = true;
    if (awaited.current) {
      map.current?.animateToRegion(toRegion(awaited.current), 0);
    }
  }

  return {map, onMapReady};
}
