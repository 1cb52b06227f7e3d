import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

/**
 * The last answer that was on show, for while the next one loads or can't. It is
 * kept under a name of its own, because no two starts search from quite one point.
 */
export function useLastAnswer<Answer>(name: string) {
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['nearby', 'last', name],
    queryFn: skipToken,
    gcTime: Infinity,
    meta: {persist: true},
    notifyOnChangeProps: [],
  });
  const keep = useCallback(
    (answer: Answer | undefined) => {
      queryClient.setQueryData(['nearby', 'last', name], answer);
    },
    [queryClient, name],
  );
  return [
    queryClient.getQueryData<Answer>(['nearby', 'last', name]),
    keep,
  ] as const;
}
