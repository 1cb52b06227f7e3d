import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Message} from '../../../../contract/messages';
import type {Thread} from '../../../../contract/threads';
import {ChatList, EmptyState, QueryFallback} from '../../../ui';
import {useMoments} from '../useMoments';
import {BubblesSkeleton} from './BubblesSkeleton';
import {MessageRow} from './MessageRow';
import {toThreadRows} from './threadRows';
import {UnsentRow} from './UnsentRow';
import type {Outbox} from './useOutbox';

const OPENING_ADVICE = {
  item: 'Say when you could collect it. A friendly message with a time is the one most likely to get a yes.',
  event:
    'Ask the host anything. Only the two of you can see this conversation.',
  request:
    'Say what you have. Your address stays private until you choose to share it.',
};

interface Props {
  thread: Thread;
  query: UseInfiniteQueryResult;
  messages: Message[];
  outbox: Outbox;
}

export function MessageList({thread, query, messages, outbox}: Props) {
  const moments = useMoments();
  const {unsent} = outbox;
  const rows = useMemo(
    () => toThreadRows(messages, unsent),
    [messages, unsent],
  );
  const last = rows.at(-1);

  if (!last && !thread.last_message) {
    return (
      <ScrollView contentContainerStyle={styles.fill}>
        <EmptyState
          icon="hand-right-outline"
          title="Say hello"
          message={OPENING_ADVICE[thread.parent_type]}
        />
      </ScrollView>
    );
  }
  if (!last) {
    return <QueryFallback query={query} skeleton={<BubblesSkeleton />} />;
  }
  return (
    <ChatList
      query={query}
      rows={rows}
      ownLastKey={'unsent' in last || last.message.mine ? last.key : undefined}
      keyExtractor={({key}) => key}
      getItemType={row => ('unsent' in row ? 'text' : row.message.kind)}
      renderItem={({item: row}) =>
        'unsent' in row ? (
          <UnsentRow unsent={row.unsent} outbox={outbox} />
        ) : (
          <MessageRow row={row} thread={thread} moments={moments} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}});
