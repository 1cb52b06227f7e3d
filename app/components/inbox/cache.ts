import type {QueryClient} from '@tanstack/react-query';
import type {Timestamp} from '../../../contract/fields';
import type {Message} from '../../../contract/messages';
import type {Thread} from '../../../contract/threads';
import {livePages} from '../../services/api/livePages';
import {patchQuery} from '../../services/api/patchQuery';
import {
  askersQuery,
  inboxQuery,
  messagesQuery,
  postOf,
  threadQuery,
} from './queries';

const latestOf = (thread: Thread) => thread.last_message_at ?? '';

export const threadPages = livePages('threads', latestOf);
export const messagePages = livePages(
  'messages',
  (message: Message) => message.created_at,
);

function storeAsker(queryClient: QueryClient, thread: Thread) {
  const {queryKey} = askersQuery(postOf(thread));
  const listed = threadPages.entriesOf(queryClient.getQueryData(queryKey));
  if (thread.last_message && listed.some(({id}) => id === thread.id)) {
    patchQuery(queryClient, queryKey, list =>
      threadPages.map(list, known => (known.id === thread.id ? thread : known)),
    );
  } else {
    void queryClient.invalidateQueries({queryKey});
  }
}

export function storeThread(queryClient: QueryClient, thread: Thread): void {
  const {queryKey} = threadQuery(thread.id);
  const known = queryClient.getQueryData(queryKey);
  // A call's answer can come after a frame that is newer.
  if (known && latestOf(known) > latestOf(thread)) {
    return;
  }
  patchQuery(queryClient, queryKey, () => thread);
  patchQuery(queryClient, inboxQuery.queryKey, list =>
    thread.last_message
      ? threadPages.upsert(list, thread)
      : threadPages.without(list, thread.id),
  );
  storeAsker(queryClient, thread);
}

/** A step also changes the messages, which must show even if the socket is down. */
export function storeHandoverStep(queryClient: QueryClient, thread: Thread) {
  storeThread(queryClient, thread);
  void queryClient.invalidateQueries(messagesQuery(thread.id));
}

export function storeUnreadCount(
  queryClient: QueryClient,
  unread_count: number,
) {
  patchQuery(queryClient, inboxQuery.queryKey, list => ({
    ...list,
    pages: list.pages.map(page => ({...page, unread_count})),
  }));
}

export function storeMessage(queryClient: QueryClient, message: Message) {
  patchQuery(queryClient, messagesQuery(message.thread_id).queryKey, list =>
    messagePages.upsert(list, message),
  );
}

/** By the time that a send is answered, the socket may have told more: that it was read. */
export function storeSentMessage(queryClient: QueryClient, sent: Message) {
  patchQuery(queryClient, messagesQuery(sent.thread_id).queryKey, list =>
    messagePages.entriesOf(list).some(({id}) => id === sent.id)
      ? list
      : messagePages.upsert(list, sent),
  );
}

export function dropMessage(
  queryClient: QueryClient,
  threadId: string,
  id: string,
) {
  patchQuery(queryClient, messagesQuery(threadId).queryKey, list =>
    messagePages.without(list, id),
  );
}

export function storeReading(
  queryClient: QueryClient,
  threadId: string,
  read_at: Timestamp,
) {
  patchQuery(queryClient, messagesQuery(threadId).queryKey, list =>
    messagePages.map(list, message =>
      message.mine && !message.read_at && message.created_at <= read_at
        ? {...message, read_at}
        : message,
    ),
  );
}

/** Keeps only the latest page, or the next visit would fetch every page again. */
export function forgetEarlierMessages(
  queryClient: QueryClient,
  threadId: string,
) {
  patchQuery(queryClient, messagesQuery(threadId).queryKey, list => ({
    pages: list.pages.slice(0, 1),
    pageParams: list.pageParams.slice(0, 1),
  }));
}
