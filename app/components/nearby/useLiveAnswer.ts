import {
  useQueryClient,
  type DataTag,
  type QueryKey,
} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useRef} from 'react';
import {useThrottledCallback} from 'use-debounce';
import type {ItemFrame} from '../../../contract/nearby';
import {fetchUnderWay, patchQuery} from '../../services/api/patchQuery';
import {useLiveFrame} from '../../services/live/hooks';

const BATCH_MS = 50;

interface Rules<Answer> {
  revisionOf(answer: Answer): number;
  /** Must skip the frames that the answer already holds. */
  patch(answer: Answer, frames: ItemFrame[]): Answer;
}

/** Keeps a query's answer true from the socket's frames, a batch at a time. */
export function useLiveAnswer<Answer>(
  queryKey: DataTag<QueryKey, Answer, Error>,
  {revisionOf, patch}: Rules<Answer>,
): void {
  const queryClient = useQueryClient();
  const waiting = useRef<ItemFrame[]>([]);

  const flush = useThrottledCallback(
    () => {
      const frames = waiting.current.splice(0);
      patchQuery<Answer>(queryClient, queryKey, answer =>
        patch(answer, frames),
      );
    },
    BATCH_MS,
    {leading: false},
  );

  const refetch = () => queryClient.invalidateQueries({queryKey, exact: true});

  function collect(frame: ItemFrame) {
    if (frame.from?.blurred) {
      void refetch();
    }
    if (frame.from || frame.to) {
      waiting.current.push(frame);
      flush();
    }
  }
  useLiveFrame('item.created', collect);
  useLiveFrame('item.updated', collect);

  // No frame will tell of a change between an answer and the start of the subscription.
  useLiveFrame('subscribed', async ({revision}) => {
    await fetchUnderWay(queryClient, queryKey)?.catch(noop);
    const answer = queryClient.getQueryData<Answer>(queryKey);
    if (answer && revisionOf(answer) < revision) {
      await refetch();
    }
  });
}
