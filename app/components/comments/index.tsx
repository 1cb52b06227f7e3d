import {useQueryClient} from '@tanstack/react-query';
import type {AppFeature} from '../../navigation/feature';
import {Stack} from '../../navigation/stack';
import {useLiveFrame} from '../../services/live/hooks';
import {CommentsScreen} from './CommentsScreen';
import {refreshComments, storeNewComment} from './queries';

function CommentEffects() {
  const queryClient = useQueryClient();
  useLiveFrame('comment.created', ({comment}) =>
    storeNewComment(queryClient, comment),
  );
  // These are rare, and may change the total through a page that isn't loaded.
  useLiveFrame('comment.updated', ({comment}) =>
    refreshComments(queryClient, comment.parent_id),
  );
  useLiveFrame('comment.removed', ({parent_id}) =>
    refreshComments(queryClient, parent_id),
  );
  return null;
}

export const comments: AppFeature = {
  Effects: CommentEffects,
  screens: <Stack.Screen name="Comments" component={CommentsScreen} />,
};
