import type {ScreenProps} from '../../navigation/routes';
import {useNow} from '../../services/useNow';
import {
  ChatList,
  EmptyState,
  Header,
  Notice,
  QueryFallback,
  Screen,
} from '../../ui';
import {CommentComposer} from './CommentComposer';
import {CommentMenu} from './CommentMenu';
import {CommentRow} from './CommentRow';
import {useComments} from './queries';

export function CommentsScreen({route, navigation}: ScreenProps<'Comments'>) {
  const parent = route.params;
  const now = useNow();
  const {query, comments, summary} = useComments(parent);

  if (!summary) {
    return (
      <Screen header={<Header title="Comments" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const {post} = summary;
  return (
    <Screen
      plain
      header={<Header title="Comments" subtitle={post.title} />}
      footer={
        post.open ? (
          <CommentComposer
            post={parent}
            autoFocus={parent.writing}
            asAnonymous={post.mine && post.anonymous}
          />
        ) : (
          <Notice
            icon="lock-closed-outline"
            tone="neutral"
            message={`This ${parent.type} has ended, so it takes no new comments.`}
          />
        )
      }>
      {comments.length === 0 ? (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="No comments yet"
          message={
            post.mine
              ? 'Neighbours’ questions will show here. You can add an update below.'
              : 'Ask a question below. The answer may help other neighbours too.'
          }
        />
      ) : (
        <ChatList
          query={query}
          rows={comments}
          ownLastKey={comments.at(-1)?.mine ? comments.at(-1)?.id : undefined}
          keyExtractor={({id}) => id}
          renderItem={({item: comment}) => (
            <CommentRow
              comment={comment}
              now={now}
              trailing={
                <CommentMenu
                  key={comment.id}
                  comment={comment}
                  onOwnPost={post.mine}
                  onPosterBlocked={() => navigation.popToTop()}
                />
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
