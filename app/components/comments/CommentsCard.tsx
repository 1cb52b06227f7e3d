import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {CommentParent} from '../../../contract/comments';
import {countOf} from '../../format/words';
import {useNow} from '../../services/useNow';
import {SPACE, useColors} from '../../styles';
import {Button, Card, Inline, Notice, Text} from '../../ui';
import {CommentRow} from './CommentRow';
import {useComments} from './queries';
import {StillThereChip} from './StillThereChip';

const MOST_SHOWN = 3;

interface Props {
  post: CommentParent;
  /** The post still takes comments. */
  open: boolean;
  mine: boolean;
}

function NotLoaded({query}: Pick<ReturnType<typeof useComments>, 'query'>) {
  const colors = useColors();
  if (query.isPaused) {
    return (
      <Text color="muted">Comments will load when you’re back online.</Text>
    );
  }
  return query.isError && !query.isFetching ? (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      message="The comments didn’t load."
      action={{label: 'Retry', onPress: () => query.refetch()}}
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading comments"
      color={colors.muted}
      style={styles.loading}
    />
  );
}

/** The latest comments, on an item's or an event's detail. */
export function CommentsCard({post, open, mine}: Props) {
  const navigation = useNavigation();
  const now = useNow();
  const {query, comments, summary} = useComments(post);
  const total = summary?.total ?? 0;

  if (!open && total === 0) {
    return null;
  }
  return (
    <Card
      style={[
        styles.card,
        summary &&
          total === 0 &&
          (mine || post.type === 'event') &&
          styles.bare,
      ]}>
      <Inline spread wrap gap={0}>
        <Text role="heading" strong style={styles.heading}>
          {total > 0 ? countOf(total, 'comment') : 'Comments'}
        </Text>
        <Button
          label={open ? 'Add a comment' : 'See all'}
          kind="plain"
          small
          onPress={() =>
            navigation.navigate('Comments', {...post, writing: open})
          }
        />
      </Inline>
      {!summary && <NotLoaded query={query} />}
      {total > MOST_SHOWN && (
        <Button
          label={`Show ${countOf(total - MOST_SHOWN, 'earlier comment')}`}
          kind="plain"
          tone="neutral"
          small
          style={styles.earlier}
          onPress={() => navigation.navigate('Comments', post)}
        />
      )}
      {comments.slice(-MOST_SHOWN).map(comment => (
        <CommentRow key={comment.id} comment={comment} now={now} />
      ))}
      {summary && open && !mine && post.type === 'item' && (
        <StillThereChip post={post} latest={comments.at(-1)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 0, paddingBottom: SPACE.sm},
  heading: {paddingVertical: SPACE.sm, paddingRight: SPACE.sm},
  bare: {paddingBottom: 0},
  earlier: {alignSelf: 'flex-start', marginVertical: -SPACE.sm},
  loading: {padding: SPACE.md},
});
