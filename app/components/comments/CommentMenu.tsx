import {useMutation, useQueryClient} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import type {Comment} from '../../../contract/comments';
import {nameOf} from '../../../contract/posts';
import {api} from '../../services/api/client';
import {SPACE} from '../../styles';
import {confirm, IconButton, showMenu, type MenuAction} from '../../ui';
import {useSafetyActions} from '../reports/useSafetyActions';
import {refreshComments} from './queries';

interface Props {
  comment: Comment;
  onOwnPost: boolean;
  /** Blocking the poster hides the whole post. */
  onPosterBlocked(): void;
}

export function CommentMenu({comment, onOwnPost, onPosterBlocked}: Props) {
  const {id, author, mine} = comment;
  const queryClient = useQueryClient();
  const safety = useSafetyActions({
    target_type: 'comment',
    target_id: id,
    author,
    onBlocked: comment.by_owner ? onPosterBlocked : undefined,
  });
  const {mutate: remove} = useMutation({
    mutationFn: (commentId: string) => api.delete(`/comments/${commentId}`),
    onSettled: () => refreshComments(queryClient, comment.parent_id),
  });

  const verb = mine ? 'Delete' : 'Remove';
  const removal: MenuAction = {
    label: `${verb} comment`,
    icon: 'trash-outline',
    destructive: true,
    onPress() {
      confirm({
        title: `${verb} this comment?`,
        message: 'It will disappear for everyone.',
        confirmLabel: verb,
        destructive: true,
        onConfirm: () => remove(id),
      });
    },
  };
  const title = mine ? 'Your comment' : `Comment by ${nameOf(author)}`;
  const actions = [
    ...(mine || onOwnPost ? [removal] : []),
    ...(mine ? [] : safety),
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      iconColor="muted"
      label={`${title}: options`}
      style={styles.button}
      onPress={() => showMenu({title, actions})}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginTop: -SPACE.xs, marginRight: -SPACE.md},
});
