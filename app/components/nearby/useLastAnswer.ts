import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import type {ItemSearch} from '../../../contract/nearby';
import {useNarrowing, type Narrowing} from './narrowing';

function useKept<Answer>(name: string, narrowing: Narrowing | null) {
  const queryClient = useQueryClient();
  const queryKey = useMemo(
    () => ['nearby', 'last', name, narrowing],
    [name, narrowing],
  );
  useQuery({
    queryKey,
    queryFn: skipToken,
    gcTime: narrowing ? 0 : Infinity,
    meta: {persist: true},
    notifyOnChangeProps: [],
  });
  const keep = useCallback(
    (answer: Answer | undefined) => {
      queryClient.setQueryData(queryKey, answer);
    },
    [queryClient, queryKey],
  );
  return [queryClient.getQueryData<Answer>(queryKey), keep] as const;
}

/**
 * What to show while an answer loads or can't: the last one with the same filters, or
 * else the last with none, narrowed here. It is kept under a name of its own, because
 * no two starts search from quite one point.
 */
export function useLastAnswer<Answer>(
  name: string,
  search: ItemSearch,
  narrowAnswer: (answer: Answer, narrowing: Narrowing) => Answer,
) {
  const narrowing = useNarrowing(search);
  const [unfiltered] = useKept<Answer>(name, null);
  const [last, keep] = useKept<Answer>(name, narrowing);
  const standIn = useMemo(
    () =>
      last ??
      (unfiltered && narrowing
        ? narrowAnswer(unfiltered, narrowing)
        : undefined),
    [last, unfiltered, narrowing, narrowAnswer],
  );
  return [standIn, keep] as const;
}
