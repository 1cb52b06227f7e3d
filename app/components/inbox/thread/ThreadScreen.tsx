import {useQuery} from '@tanstack/react-query';
import type {Thread} from '../../../../contract/threads';
import type {ScreenProps} from '../../../navigation/routes';
import {hasCode} from '../../../services/api/errors';
import {EmptyState, Header, QueryFallback, Screen} from '../../../ui';
import {threadQuery} from '../queries';
import {BubblesSkeleton} from './BubblesSkeleton';
import {MessageList} from './MessageList';
import {ThreadFooter} from './ThreadFooter';
import {ThreadHeader} from './ThreadHeader';
import {useMessages} from './useMessages';
import {useOutbox} from './useOutbox';

function Conversation({thread}: {thread: Thread}) {
  const {query, messages} = useMessages(thread);
  const outbox = useOutbox(thread.id, messages);
  return (
    <Screen
      header={<ThreadHeader thread={thread} />}
      footer={
        <ThreadFooter thread={thread} outbox={outbox} messages={messages} />
      }>
      <MessageList
        thread={thread}
        query={query}
        messages={messages}
        outbox={outbox}
      />
    </Screen>
  );
}

export function ThreadScreen({route, navigation}: ScreenProps<'Thread'>) {
  const query = useQuery(threadQuery(route.params.id));
  const isGone = hasCode(query.error, 'not_found');
  if (query.data && !isGone) {
    return <Conversation key={query.data.id} thread={query.data} />;
  }
  return (
    <Screen header={<Header title="Conversation" />}>
      {isGone ? (
        <EmptyState
          icon="chatbubbles-outline"
          tone="neutral"
          title="No longer available"
          message="If you blocked this person, you can undo that in Profile."
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      ) : (
        <QueryFallback query={query} skeleton={<BubblesSkeleton />} />
      )}
    </Screen>
  );
}
