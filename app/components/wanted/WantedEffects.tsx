import {useQueryClient} from '@tanstack/react-query';
import {useThrottledCallback} from 'use-debounce';
import {useLiveFrame} from '../../services/live/hooks';
import {useCircle, useFeed} from '../events/useCircle';
import {useOrigin} from '../places/useOrigin';
import {MATCHES, SEEKERS, useStoreRequest} from './queries';

/** A busy map sends many frames a second. */
const REMATCH_EVERY_MS = 5000;

function useRematch(key: string) {
  const queryClient = useQueryClient();
  return useThrottledCallback(() => {
    void queryClient.invalidateQueries({queryKey: [key]});
  }, REMATCH_EVERY_MS);
}

export function WantedEffects() {
  const store = useStoreRequest();
  const refreshMatches = useRematch(MATCHES);
  const refreshSeekers = useRematch(SEEKERS);

  function onRequest({request}: {request: Parameters<typeof store>[0]}) {
    store(request);
    refreshSeekers();
  }

  useFeed('requests', useCircle(useOrigin().point));
  useLiveFrame('request.created', onRequest);
  useLiveFrame('request.updated', onRequest);
  useLiveFrame('item.created', refreshMatches);
  useLiveFrame('item.updated', refreshMatches);
  return null;
}
