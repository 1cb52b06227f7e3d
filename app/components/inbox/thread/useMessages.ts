import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import type {Thread} from '../../../../contract/threads';
import {api} from '../../../services/api/client';
import {retryIfPassing} from '../../../services/api/errors';
import {useForeground} from '../../../services/useForeground';
import {useOnline} from '../../../services/useOnline';
import {forgetEarlierMessages, messagePages, storeThread} from '../cache';
import {messagesQuery} from '../queries';

/** A thread's messages, oldest first. They are marked read while the user can see them. */
export function useMessages({id, unread_count, last_message_at}: Thread) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(messagesQuery(id));
  const messages = useMemo(
    () => messagePages.entriesOf(query.data).reverse(),
    [query.data],
  );
  useEffect(
    () => () => forgetEarlierMessages(queryClient, id),
    [queryClient, id],
  );

  const {mutate: markRead} = useMutation({
    mutationFn: () => api.post<Thread>(`/threads/${id}/read`),
    retry: retryIfPassing,
    // If it fails, the badge stays, which says enough.
    meta: {showsOwnError: true},
    onSuccess: thread => storeThread(queryClient, thread),
  });
  const inView = [useIsFocused(), useForeground(), useOnline()].every(Boolean);
  const isDue =
    inView && query.isSuccess && !query.isRefetching && unread_count > 0;
  useEffect(() => {
    if (isDue) {
      markRead();
    }
  }, [isDue, last_message_at, markRead]);

  return {query, messages};
}
