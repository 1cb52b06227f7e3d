import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Comment, CommentParent} from '../../../contract/comments';
import {newIdempotencyKey} from '../../services/api/client';
import {useOnline} from '../../services/useOnline';
import {Chip} from '../../ui';
import {useAddComment} from './useAddComment';

const QUESTION = 'Is it still there?';

interface Props {
  post: CommentParent;
  latest: Comment | undefined;
}

/** Asks in one tap, and steps aside while that question is the last word. */
export function StillThereChip({post, latest}: Props) {
  const online = useOnline();
  const [key, setKey] = useState(newIdempotencyKey);
  const {mutate, isPending} = useAddComment(post, () =>
    setKey(newIdempotencyKey()),
  );
  return latest?.mine && latest.body === QUESTION ? null : (
    <Chip
      label={`Ask “${QUESTION}”`}
      icon="chatbubble-ellipses-outline"
      disabled={!online || isPending}
      style={styles.chip}
      onPress={() => mutate({body: QUESTION, key})}
    />
  );
}

const styles = StyleSheet.create({chip: {alignSelf: 'flex-start'}});
