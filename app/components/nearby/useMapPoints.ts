import {useMemo} from 'react';
import {contains} from '../../../contract/bounds';
import type {ItemSearch} from '../../../contract/nearby';
import type {MapRegion} from '../../services/ports/maps';
import type {MapPoint} from '../map/spots';
import {boundsAt, boundsInView} from '../places/regions';
import {useItemMap, type LiveItemMap} from './useItemMap';

/** Where the whole circle comes in clusters, the part in view is asked for in more detail. */
export function useMapPoints(
  search: ItemSearch,
  {markers: whole}: LiveItemMap,
  region: MapRegion | undefined,
): MapPoint[] {
  const bounds = useMemo(() => region && boundsInView(region), [region]);
  const wanted = Boolean(bounds && whole?.isClustered);
  const {markers: close} = useItemMap(
    'in view',
    {...search, bounds: bounds ?? boundsAt(search)},
    wanted,
  );

  return useMemo(() => {
    const all = whole?.points ?? [];
    const covered = wanted && close?.bounds;
    return covered
      ? [...close.points, ...all.filter(point => !contains(covered, point))]
      : all;
  }, [whole, close, wanted]);
}
