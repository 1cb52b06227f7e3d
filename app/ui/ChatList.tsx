import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {StyleSheet, type LayoutChangeEvent} from 'react-native';
import {loadMore} from '../services/api/paging';
import {SPACE} from '../styles';
import {Button} from './Button';

interface Props<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: UseInfiniteQueryResult;
  /** Oldest first. */
  rows: readonly Row[];
  /** The key of the user's own last row. A new one brings the list to its end. */
  ownLastKey: string | undefined;
}

const FOLLOWS_THE_END = {autoscrollToBottomThreshold: 0.3};

/** Opens at its latest row, follows new ones, and loads earlier ones above. */
export function ChatList<Row>({query, rows, ownLastKey, ...list}: Props<Row>) {
  const ref = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    if (ownLastKey) {
      ref.current?.scrollToEnd({animated: false});
    }
  }, [ownLastKey]);

  // The keyboard, or a growing composer, would cover the latest rows.
  const lastHeight = useRef(0);
  function keepEndInView({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.height < lastHeight.current) {
      ref.current?.scrollToEnd({animated: false});
    }
    lastHeight.current = layout.height;
  }

  const loadEarlier = () => loadMore(query);

  return (
    <FlashList
      ref={ref}
      data={rows}
      initialScrollIndex={rows.length - 1}
      maintainVisibleContentPosition={FOLLOWS_THE_END}
      contentContainerStyle={styles.content}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        query.hasNextPage ? (
          <Button
            label={
              query.isFetchNextPageError
                ? 'Couldn’t load more. Retry'
                : 'Show earlier'
            }
            kind="plain"
            small
            busy={query.isFetchingNextPage}
            onPress={loadEarlier}
          />
        ) : null
      }
      onLayout={keepEndInView}
      onStartReached={loadEarlier}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm},
});
