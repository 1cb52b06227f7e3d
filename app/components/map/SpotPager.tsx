import {useRef, useState, type ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../styles';
import {IconButton, Inline, Text} from '../../ui';

interface Props<Post> {
  posts: readonly Post[];
  /** How many are on the spot, if not all have loaded yet. */
  count?: number;
  renderCard(post: Post): ReactElement;
  onEndReached?(): void;
}

/** The card at the foot of a map. It pages through the posts on one spot. */
export function SpotPager<Post extends {id: string}>({
  posts,
  count = posts.length,
  renderCard,
  onEndReached,
}: Props<Post>) {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const list = useRef<FlatList<Post>>(null);
  const [scrolledTo, setScrolledTo] = useState(0);
  const page = Math.max(0, Math.min(scrolledTo, posts.length - 1));
  const animated = !useReducedMotion();
  const turnTo = (index: number) =>
    list.current?.scrollToIndex({index, animated});

  return (
    <>
      {count > 1 && (
        <Inline gap={0} style={styles.turner}>
          <IconButton
            icon="chevron-back"
            label="Previous on this spot"
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <Text role="status" variant="label">
            {page + 1} of {count}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next on this spot"
            disabled={page >= posts.length - 1}
            onPress={() => turnTo(page + 1)}
          />
        </Inline>
      )}
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        data={posts}
        initialNumToRender={2}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_posts, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        renderItem={({item}) => (
          <View style={[styles.page, {width}]}>{renderCard(item)}</View>
        )}
        onScroll={({nativeEvent}) =>
          setScrolledTo(Math.round(nativeEvent.contentOffset.x / width))
        }
        onEndReached={onEndReached}
      />
    </>
  );
}

const useStyles = makeStyles(colors => ({
  turner: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  page: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
}));
