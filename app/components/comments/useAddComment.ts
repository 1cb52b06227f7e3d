import {useMutation, useQueryClient} from '@tanstack/react-query';
import {z} from 'zod';
import type {Comment, CommentParent} from '../../../contract/comments';
import {api} from '../../services/api/client';
import {retryIfPassing} from '../../services/api/errors';
import {storeNewComment} from './queries';

export const commentDraftSchema = z.object({body: z.string(), key: z.string()});
type CommentDraft = z.output<typeof commentDraftSchema>;

/** `onAdded` is called even if the user has left the screen by then. */
export function useAddComment(
  {type, id}: CommentParent,
  onAdded: (sent: CommentDraft) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({body, key}: CommentDraft) =>
      api.post<Comment>(`/${type}s/${id}/comments`, {body}, key),
    retry: retryIfPassing,
    onSuccess(comment, sent) {
      storeNewComment(queryClient, comment);
      onAdded(sent);
    },
  });
}
