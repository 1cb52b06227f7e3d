import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';
import {millisecondsInDay} from 'date-fns/constants';
import type {Page} from '../../../contract/fields';
import type {Message} from '../../../contract/messages';
import type {PostRef} from '../../../contract/posts';
import type {Inbox, Thread} from '../../../contract/threads';
import {api} from '../../services/api/client';
import {pagesFrom} from '../../services/api/paging';

/** So that a collector with no signal still has the address. */
const KEPT_FOR_OFFLINE = {gcTime: millisecondsInDay, meta: {persist: true}};

export const inboxQuery = infiniteQueryOptions({
  ...KEPT_FOR_OFFLINE,
  queryKey: ['threads', 'inbox'],
  ...pagesFrom<Inbox>('/threads'),
});

export const askersQuery = ({type, id}: PostRef) =>
  infiniteQueryOptions({
    queryKey: ['threads', 'askers', id],
    ...pagesFrom<Page<'threads', Thread>>(`/${type}s/${id}/threads`),
  });

export const threadQuery = (id: string) =>
  queryOptions({
    ...KEPT_FOR_OFFLINE,
    queryKey: ['threads', 'detail', id],
    queryFn: () => api.get<Thread>(`/threads/${id}`),
  });

export const messagesQuery = (threadId: string) =>
  infiniteQueryOptions({
    ...KEPT_FOR_OFFLINE,
    queryKey: ['threads', 'messages', threadId],
    ...pagesFrom<Page<'messages', Message>>(`/threads/${threadId}/messages`),
  });

export function postOf(thread: Thread): PostRef {
  return {type: thread.parent_type, id: thread.parent_id};
}
