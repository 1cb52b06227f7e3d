import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import type {Page} from '../../../contract/fields';
import {nameOf} from '../../../contract/posts';
import type {Block} from '../../../contract/safety';
import {formatAgo} from '../../format/time';
import {api} from '../../services/api/client';
import {pagesFrom} from '../../services/api/paging';
import {useNow} from '../../services/useNow';
import {SPACE} from '../../styles';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Header,
  Inline,
  OfflineNotice,
  PagedList,
  Screen,
  Text,
} from '../../ui';

const blocksQuery = infiniteQueryOptions({
  queryKey: ['blocks'],
  ...pagesFrom<Page<'blocks', Block>>('/blocks'),
  select: ({pages}) => pages.flatMap(page => page.blocks),
});

function BlockRow({block}: {block: Block}) {
  const queryClient = useQueryClient();
  const now = useNow();
  const name = nameOf(block.person);
  const unblock = useMutation({
    mutationFn: (id: string) => api.delete(`/blocks/${id}`),
    onSuccess: () => queryClient.invalidateQueries(),
  });
  return (
    <Card>
      <Inline wrap gap={SPACE.md}>
        <Avatar person={block.person} size={44} />
        <View style={styles.words}>
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="muted">
            {block.post_title
              ? `On “${block.post_title}”`
              : `Blocked ${formatAgo(block.created_at, now)}`}
          </Text>
        </View>
        <Button
          label="Unblock"
          aria-label={`Unblock ${name}`}
          kind="outline"
          small
          busy={unblock.isPending && unblock.variables === block.id}
          onPress={() => unblock.mutate(block.id)}
        />
      </Inline>
    </Card>
  );
}

export function BlockedPeopleScreen() {
  const query = useInfiniteQuery(blocksQuery);
  return (
    <Screen
      header={
        <Header title="Blocked people">
          {query.data && (
            <OfflineNotice consequence="Unblocking needs a connection." />
          )}
        </Header>
      }>
      <PagedList
        query={query}
        rows={query.data ?? []}
        keyExtractor={block => block.id}
        renderItem={({item}) => <BlockRow block={item} />}
        empty={
          <EmptyState
            icon="happy-outline"
            tone="green"
            title="Nobody is blocked"
            message="If someone bothers you, choose Block from the ••• menu on their post, comment or message. They’re never told."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1, minWidth: '40%', alignItems: 'flex-start'},
});
