import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';
import {millisecondsInDay} from 'date-fns/constants';
import type {Page} from '../../../contract/fields';
import type {Message} from '../../../contract/messages';
import type {PostRef} from '../../../contract/posts';
import type {Inbox, Thread} from '../../../contract/threads';
import {api} from '../../services/api/client';
import {BY_CURSOR} from '../../services/api/paging';

/** So that a collector with no signal still has the address. */
const KEPT_FOR_OFFLINE = {gcTime: millisecondsInDay, meta: {persist: true}};

export const inboxQuery = infiniteQueryOptions({
  ...BY_CURSOR,
  ...KEPT_FOR_OFFLINE,
  queryKey: ['threads', 'inbox'],
  queryFn: ({pageParam: cursor}) => api.get<Inbox>('/threads', {cursor}),
});

export const askersQuery = ({type, id}: PostRef) =>
  infiniteQueryOptions({
    ...BY_CURSOR,
    queryKey: ['threads', 'askers', id],
    queryFn: ({pageParam: cursor}) =>
      api.get<Page<'threads', Thread>>(`/${type}s/${id}/threads`, {cursor}),
  });

export const threadQuery = (id: string) =>
  queryOptions({
    ...KEPT_FOR_OFFLINE,
    queryKey: ['threads', 'detail', id],
    queryFn: () => api.get<Thread>(`/threads/${id}`),
  });

export const messagesQuery = (threadId: string) =>
  infiniteQueryOptions({
    ...BY_CURSOR,
    ...KEPT_FOR_OFFLINE,
    queryKey: ['threads', 'messages', threadId],
    queryFn: ({pageParam: cursor}) =>
      api.get<Page<'messages', Message>>(`/threads/${threadId}/messages`, {
        cursor,
      }),
  });

export function postOf(thread: Thread): PostRef {
  return {type: thread.parent_type, id: thread.parent_id};
}
