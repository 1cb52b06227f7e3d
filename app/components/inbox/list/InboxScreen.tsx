import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useGoToMap} from '../../../navigation/shortcuts';
import {
  EmptyState,
  OfflineNotice,
  PagedList,
  Screen,
  TabHeader,
} from '../../../ui';
import {threadPages} from '../cache';
import {inboxQuery} from '../queries';
import {useMoments} from '../useMoments';
import {InboxEntry} from './InboxEntry';
import {toInboxRows} from './inboxRows';

export function InboxScreen() {
  const goToMap = useGoToMap();
  const moments = useMoments();
  const query = useInfiniteQuery(inboxQuery);
  const rows = useMemo(
    () => toInboxRows(threadPages.entriesOf(query.data)),
    [query.data],
  );
  return (
    <Screen
      header={
        <TabHeader title="Messages">
          <OfflineNotice consequence="New messages will come when you’re back." />
        </TabHeader>
      }>
      <PagedList
        query={query}
        rows={rows}
        keyExtractor={({type, thread}) =>
          type === 'post' ? thread.parent_id : thread.id
        }
        getItemType={({type}) => type}
        ItemSeparatorComponent={null}
        renderItem={({item}) => <InboxEntry row={item} moments={moments} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Ask about something you could use, or give something away. Every handover keeps a good thing out of landfill."
            action={{
              label: 'See what’s nearby',
              onPress: goToMap,
            }}
          />
        }
      />
    </Screen>
  );
}
