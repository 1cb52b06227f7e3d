import {queryOptions} from '@tanstack/react-query';
import {distanceMetres, pointSchema} from '../../../contract/geo';
import {formatDistance} from '../../format/distance';
import type {Fix, LocateResult} from '../../services/ports/locator';
import {useUserStore} from '../../services/storage/hooks';
import type {UserStore} from '../../services/storage/UserStore';
import {useServices} from '../../services/useServices';

export const LAST_SEEN_KEY = 'origin/device';
export const SEARCHED_KEY = 'origin/searched';

/** GPS wanders this far while the phone lies still. */
export const JITTER_M = 25;
const COARSE_M = 50;
const STALE_MS = 2 * 60_000;

export const WHY_NO_FIX = {
  denied: 'Location is off for Kerbfind.',
  unavailable: 'Your phone can’t find you just now.',
};

/** Why a fix may not be where the user stands, if there is a reason. */
export function doubtAbout({accuracyM, ageMs}: Fix): string | null {
  if (accuracyM > COARSE_M) {
    return `Your location may be out by ${formatDistance(accuracyM)}.`;
  }
  return ageMs > STALE_MS ? 'Your location may be out of date.' : null;
}

function remember(store: UserStore, result: LocateResult) {
  if (result.status === 'denied') {
    store.write(LAST_SEEN_KEY, undefined);
  } else if (result.status === 'found') {
    const last = store.read(LAST_SEEN_KEY, pointSchema);
    if (!last || distanceMetres(last, result.fix) > JITTER_M) {
      store.write(LAST_SEEN_KEY, pointSchema.parse(result.fix));
    }
    store.write(SEARCHED_KEY, undefined);
  }
}

/** The query that asks the phone where it is, and remembers it for the next start. */
export function useFixQuery() {
  const {locator} = useServices();
  const store = useUserStore();
  return queryOptions({
    queryKey: ['fix'],
    async queryFn() {
      const result = await locator.locate();
      remember(store, result);
      return result;
    },
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
}
