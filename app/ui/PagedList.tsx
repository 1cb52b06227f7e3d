import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useRef, useState, type ReactNode} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {loadMore} from '../services/api/paging';
import {SPACE, useColors} from '../styles';
import {Button} from './Button';
import {QueryFallback} from './QueryFallback';

/** Clears the home bar and a floating button. */
const END_CLEARANCE = 96;

interface Props<Row> extends Omit<FlashListProps<Row>, 'data'> {
  query: UseInfiniteQueryResult;
  rows: readonly Row[];
  empty: ReactNode;
}

function Gap() {
  return <View style={styles.gap} />;
}

function NextPage({query}: {query: UseInfiniteQueryResult}) {
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.muted}
        style={styles.more}
      />
    );
  }
  return query.isFetchNextPageError ? (
    <Button
      label="Couldn’t load more. Retry"
      kind="plain"
      onPress={() => query.fetchNextPage()}
    />
  ) : null;
}

/** A virtualised list of an infinite query, with every state and pull to refresh. */
export function PagedList<Row>({query, rows, empty, ...list}: Props<Row>) {
  const [pulled, setPulled] = useState(false);
  const ref = useRef<FlashListRef<Row>>(null);
  useScrollToTop(ref);

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (rows.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}>
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={ref}
      data={rows}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      ListFooterComponent={<NextPage query={query} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Or a row that arrives at the top would be added out of sight.
      maintainVisibleContentPosition={{disabled: true}}
      refreshing={pulled && !query.isPaused}
      onRefresh={refresh}
      onEndReached={() => loadMore(query)}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: END_CLEARANCE,
  },
  empty: {flexGrow: 1},
  gap: {height: SPACE.sm},
  more: {padding: SPACE.lg},
});
