import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {meQuery} from '../../auth/me';
import {hasCode} from '../../services/api/errors';
import {useLiveFrame} from '../../services/live/hooks';

function lapse(queryClient: QueryClient) {
  queryClient.setQueryData(
    meQuery.queryKey,
    me => me && {...me, is_pro: false},
  );
  void queryClient.invalidateQueries(meQuery);
}

/** The server can see Pro end before the phone's clock does. Its refusal is then the news. */
export function useLapseWatch(): void {
  const queryClient = useQueryClient();

  useLiveFrame(
    'error',
    ({code}) => code === 'pro_required' && lapse(queryClient),
  );

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'error' &&
          hasCode(event.action.error, 'pro_required')
        ) {
          lapse(queryClient);
        }
      }),
    [queryClient],
  );
}
