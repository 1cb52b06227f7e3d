import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {pointSchema, type Point} from '../../../contract/geo';
import {placeSchema} from '../../../contract/places';
import {useMe} from '../../auth/me';
import {useStored} from '../../services/storage/hooks';
import {showToast} from '../../ui';
import {
  LAST_SEEN_KEY,
  SEARCHED_KEY,
  useFixQuery,
  WHY_NO_FIX,
} from './deviceLocation';

/** A suburb that the user chose holds until the phone next finds them. */
const SOURCES = ['search', 'device', 'home'] as const;

interface Origin {
  point: Point | null;
  source: (typeof SOURCES)[number] | null;
  status: 'locating' | 'found' | 'denied' | 'unavailable';
  /** Asks the phone again. When it has no answer, this says why and resolves null. */
  refresh(): Promise<Point | null>;
}

export function useHome(): Point | null {
  const {home_lat: lat, home_lng: lng} = useMe();
  return useMemo(
    () => (lat === null || lng === null ? null : {lat, lng}),
    [lat, lng],
  );
}

export function useSearchedPlace() {
  return useStored(SEARCHED_KEY, placeSchema);
}

/** Where "nearby" is measured from. */
export function useOrigin(): Origin {
  const {data: located, refetch} = useQuery(useFixQuery());
  const [device] = useStored(LAST_SEEN_KEY, pointSchema);
  const [search] = useSearchedPlace();
  const points = {search, device, home: useHome()};
  const source = SOURCES.find(name => points[name]) ?? null;

  const refresh = useCallback(async () => {
    const {data} = await refetch();
    if (data?.status === 'found') {
      return pointSchema.parse(data.fix);
    }
    showToast(WHY_NO_FIX[data?.status ?? 'unavailable'], 'error');
    return null;
  }, [refetch]);

  return {
    point: (source && points[source]) ?? null,
    source,
    status: located?.status ?? 'locating',
    refresh,
  };
}
