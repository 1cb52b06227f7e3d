import {useQueryClient} from '@tanstack/react-query';
import type {Message} from '../../../contract/messages';
import {useLiveFrame} from '../../services/live/hooks';
import {itemQuery} from '../items/queries';
import {
  dropMessage,
  storeMessage,
  storeReading,
  storeThread,
  storeUnreadCount,
} from './cache';

export function useLiveInbox(): void {
  const queryClient = useQueryClient();
  const onMessage = ({message}: {message: Message}) =>
    storeMessage(queryClient, message);

  useLiveFrame('message.created', onMessage);
  useLiveFrame('message.updated', onMessage);
  useLiveFrame('message.removed', ({thread_id, id}) =>
    dropMessage(queryClient, thread_id, id),
  );
  useLiveFrame('thread.read', ({thread_id, read_at}) =>
    storeReading(queryClient, thread_id, read_at),
  );
  useLiveFrame('unread.updated', ({unread_count}) =>
    storeUnreadCount(queryClient, unread_count),
  );
  useLiveFrame('thread.updated', ({thread}) => {
    storeThread(queryClient, thread);
    // Item detail and Directions follow the address that is shared in the thread.
    const {queryKey} = itemQuery(thread.parent_id);
    const wasShared = queryClient.getQueryData(queryKey)?.address_shared;
    if (!thread.mine && (thread.shared_place || wasShared)) {
      void queryClient.invalidateQueries({queryKey});
    }
  });
}
