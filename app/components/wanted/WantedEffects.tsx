import {useLiveFrame} from '../../services/live/hooks';
import {useCircle, useFeed} from '../feeds/useCircle';
import {useOrigin} from '../places/useOrigin';
import {useRematch, useStoreRequest} from './queries';

export function WantedEffects() {
  const store = useStoreRequest();
  const refreshMatches = useRematch('matches');
  const refreshSeekers = useRematch('seekers');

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
