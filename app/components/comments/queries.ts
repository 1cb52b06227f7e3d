import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {
  Comment,
  CommentPage,
  CommentParent,
} from '../../../contract/comments';
import {hasCode} from '../../services/api/errors';
import {livePages} from '../../services/api/livePages';
import {pagesFrom} from '../../services/api/paging';
import {patchQuery} from '../../services/api/patchQuery';
import {useWatchPost} from '../posts/useWatchPost';

const commentPages = livePages(
  'comments',
  (comment: Comment) => comment.created_at,
);

const keyOf = (postId: string) => ['comments', postId];

const commentsQuery = ({type, id}: CommentParent) =>
  infiniteQueryOptions({
    queryKey: keyOf(id),
    ...pagesFrom<CommentPage>(`/${type}s/${id}/comments`),
  });

/** A post's comments, oldest first. They are live while the screen is in front. */
export function useComments(post: CommentParent) {
  const enabled = useWatchPost(post.id);
  const query = useInfiniteQuery({...commentsQuery(post), enabled});
  const comments = useMemo(
    () => commentPages.entriesOf(query.data).reverse(),
    [query.data],
  );
  const isGone = hasCode(query.error, 'not_found');
  return {query, comments, summary: isGone ? undefined : query.data?.pages[0]};
}

export function storeNewComment(queryClient: QueryClient, comment: Comment) {
  const post = {type: comment.parent_type, id: comment.parent_id};
  patchQuery(queryClient, commentsQuery(post).queryKey, list => {
    if (commentPages.entriesOf(list).some(({id}) => id === comment.id)) {
      return list;
    }
    const pages = list.pages.map(page => ({...page, total: page.total + 1}));
    return commentPages.upsert({...list, pages}, comment);
  });
}

export function refreshComments(queryClient: QueryClient, postId: string) {
  return queryClient.invalidateQueries({queryKey: keyOf(postId)});
}
