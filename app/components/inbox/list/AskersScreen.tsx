import {useInfiniteQuery} from '@tanstack/react-query';
import {enAU} from 'date-fns/locale/en-AU';
import {StyleSheet} from 'react-native';
import {dotted} from '../../../format/words';
import type {ScreenProps} from '../../../navigation/routes';
import {SPACE} from '../../../styles';
import {
  Card,
  EmptyState,
  Header,
  OfflineNotice,
  PagedList,
  Screen,
} from '../../../ui';
import {threadPages} from '../cache';
import {PostStrip} from '../PostStrip';
import {askersQuery} from '../queries';
import {useMoments} from '../useMoments';
import {AskerRow} from './AskerRow';

/** Those who wrote about the user's post, first come first. */
export function AskersScreen({route, navigation}: ScreenProps<'Askers'>) {
  const moments = useMoments();
  const query = useInfiniteQuery(askersQuery(route.params));
  const threads = threadPages.entriesOf(query.data);
  const verb = route.params.type === 'request' ? 'offered' : 'asked';
  return (
    <Screen
      header={
        <Header title={`Who ${verb}`}>
          {threads[0] && <PostStrip thread={threads[0]} />}
          <OfflineNotice consequence="This list may be out of date." />
        </Header>
      }>
      <PagedList
        query={query}
        rows={threads}
        keyExtractor={({id}) => id}
        renderItem={({item: thread, index}) => (
          <Card style={styles.card}>
            <AskerRow
              thread={thread}
              moments={moments}
              when={dotted(
                enAU.localize.ordinalNumber(index + 1),
                thread.first_message_at &&
                  moments.brief(thread.first_message_at),
              )}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={`Nobody has ${verb} yet`}
            message="Neighbours who message you will be listed here, in the order that they wrote."
            action={{
              label: 'Back to your post',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2, paddingLeft: SPACE.sm},
});
