import {hashKey} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import type {Point} from '../../../contract/geo';
import type {ItemSearch, ItemSort} from '../../../contract/nearby';
import {countOf} from '../../format/words';
import {SPACE} from '../../styles';
import {
  EmptyState,
  Inline,
  OfflineNotice,
  PagedList,
  Segmented,
  Text,
} from '../../ui';
import {NearbyCard} from './NearbyCard';
import {PostButton} from './PostButton';
import type {LiveItemList} from './useItemList';
import {useNothingFound} from './useNothingFound';

const SORTS = [
  {value: 'nearest', label: 'Nearest'},
  {value: 'newest', label: 'Newest'},
] as const;

interface Props {
  list: LiveItemList;
  search: ItemSearch;
  from: Point;
  total: number | undefined;
  sort: ItemSort;
  onSortChange(sort: ItemSort): void;
}

export function NearbyList({
  list,
  search,
  from,
  total,
  sort,
  onSortChange,
}: Props) {
  const nothingFound = useNothingFound(search.q);
  return (
    <View style={styles.fill}>
      <View style={styles.top}>
        {list.query.data && (
          <OfflineNotice consequence="This list may be out of date." />
        )}
        {total ? (
          <Inline spread wrap>
            <Text role="heading" variant="heading">
              {countOf(total, 'free thing')}
            </Text>
            <Segmented
              label="Sort by"
              options={SORTS}
              value={sort}
              onChange={onSortChange}
            />
          </Inline>
        ) : null}
      </View>
      <PagedList
        // Other results start from the top.
        key={hashKey([search, sort])}
        query={list.query}
        rows={list.items}
        keyExtractor={item => item.id}
        renderItem={({item}) => <NearbyCard item={item} from={from} />}
        empty={<EmptyState {...nothingFound} />}
      />
      <PostButton inCorner />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  top: {gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm},
});
