import {useMutation} from '@tanstack/react-query';
import type {Place} from '../../../../contract/places';
import type {PostType} from '../../../../contract/posts';
import {api} from '../../../services/api/client';
import {ApiError, retryIfPassing} from '../../../services/api/errors';
import type {DraftPhoto} from '../../photos/draftPhoto';
import {usePhotoUploads} from '../../photos/usePhotoUploads';
import {createPost, type Submission} from './createPost';
import type {PostDraft} from './PostDraft';

/** A request's body, but for these two, which are still as the form holds them. */
export interface PostFields {
  place?: Place;
  photos?: DraftPhoto[];
}

/** Sends a post's photos and then the post, each with up to three retries. */
export function useSendPost<Saved extends {id: string}>(
  type: PostType,
  editId: string | undefined,
  draft: PostDraft,
) {
  const uploads = usePhotoUploads();
  const request = useMutation({
    mutationFn: (submission: Submission) =>
      editId
        ? api.patch<Saved>(`/${type}s/${editId}`, submission.body)
        : createPost<Saved>(`/${type}s`, submission, draft),
    retry: retryIfPassing,
    meta: {showsOwnError: true},
  });

  async function sendWithPhotos({place, photos, ...fields}: PostFields) {
    const photo_ids = photos && (await uploads.idsOf(photos));
    return request.mutateAsync({
      body: {...fields, ...place, photo_ids},
      resent: draft.tried,
    });
  }

  async function send(fields: PostFields): Promise<Saved> {
    try {
      return await sendWithPhotos(fields);
    } catch (error) {
      if (!(error instanceof ApiError && error.fields.photo_ids)) {
        throw error;
      }
      // The server keeps an unused photo for a day, and a draft can be older.
      uploads.startAgain(fields.photos ?? []);
      return sendWithPhotos(fields);
    }
  }

  return {send, retrying: request.isPending && request.failureCount > 0};
}
