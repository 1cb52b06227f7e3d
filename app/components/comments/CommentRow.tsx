import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Comment} from '../../../contract/comments';
import {nameOf} from '../../../contract/posts';
import {formatAgo} from '../../format/time';
import {SPACE} from '../../styles';
import {
  Avatar,
  Badge,
  Icon,
  Inline,
  Text,
  Touchable,
  useLargeText,
} from '../../ui';

const OWNER_TAGS = {item: 'Giver', event: 'Host'};

interface Props {
  comment: Comment;
  now: Date;
  trailing?: ReactNode;
}

export function CommentRow({comment, now, trailing}: Props) {
  // An id, because a list reuses the row for other comments.
  const [unfoldedId, setUnfoldedId] = useState<string>();
  const large = useLargeText();

  if (comment.folded && unfoldedId !== comment.id) {
    return (
      <Inline>
        <Touchable
          style={styles.folded}
          onPress={() => setUnfoldedId(comment.id)}>
          <Icon name="ban-outline" color="muted" />
          <Text variant="detail" color="muted">
            From someone you blocked ·{' '}
            <Text variant="label" color="action">
              Show
            </Text>
          </Text>
        </Touchable>
        {trailing}
      </Inline>
    );
  }
  return (
    <View style={styles.row}>
      <Avatar person={comment.author} />
      <View style={styles.words}>
        <Inline gap={SPACE.xs} wrap={large}>
          <Text variant="label" numberOfLines={1}>
            {nameOf(comment.author)}
          </Text>
          {comment.by_owner && (
            <Badge label={OWNER_TAGS[comment.parent_type]} tone="action" />
          )}
          <Text variant="detail" color="muted" style={styles.age}>
            {!large && '· '}
            {formatAgo(comment.created_at, now)}
          </Text>
        </Inline>
        <Text selectable>{comment.body}</Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10, paddingVertical: SPACE.sm},
  words: {flex: 1, gap: 1},
  age: {flexShrink: 0},
  folded: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    paddingLeft: SPACE.sm,
  },
});
