import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {capitalize} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {PostType} from '../../../contract/posts';
import {hasCode} from '../../services/api/errors';
import {EmptyState, Header, QueryFallback, Screen, Skeleton} from '../../ui';

interface Props<Post> {
  query: UseQueryResult<Post>;
  noun: PostType;
  children(post: Post): ReactNode;
}

/** Shows a post's screen once there is a post, and until then why there isn't. */
export function PostLoader<Post extends {status: string}>({
  query,
  noun,
  children,
}: Props<Post>) {
  const navigation = useNavigation();
  const post = query.data;
  const removed =
    post?.status === 'removed' || hasCode(query.error, 'not_found');
  if (post && !removed) {
    return children(post);
  }
  return (
    <Screen header={<Header title={capitalize(noun)} />}>
      {removed ? (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title="No longer available"
          message={`This ${noun} has been removed.`}
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton hero cards={3} />} />
      )}
    </Screen>
  );
}
