import {useQueryClient} from '@tanstack/react-query';
import {useLiveFrame} from '../../services/live/hooks';
import {refreshComments, storeNewComment} from './queries';

export function useLiveComments(): void {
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
}
