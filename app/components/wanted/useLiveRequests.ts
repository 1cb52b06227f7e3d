import type {RemovedPost} from '../../../contract/postFeeds';
import type {WantedRequest} from '../../../contract/requests';
import {useLiveFrame} from '../../services/live/hooks';
import {useCircle, useFeed} from '../feeds/useCircle';
import {useOrigin} from '../places/useOrigin';
import {useRematch, useStoreRequest} from './queries';

export function useLiveRequests(): void {
  const store = useStoreRequest();
  const refreshMatches = useRematch('matches');
  const refreshSeekers = useRematch('seekers');

  function onRequest({request}: {request: WantedRequest | RemovedPost}) {
    store(request);
    refreshSeekers();
  }

  useFeed('requests', useCircle(useOrigin().point));
  useLiveFrame('request.created', onRequest);
  useLiveFrame('request.updated', onRequest);
  useLiveFrame('item.created', refreshMatches);
  useLiveFrame('item.updated', refreshMatches);
}
