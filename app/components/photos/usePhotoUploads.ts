import {
  QueryObserver,
  queryOptions,
  useIsFetching,
  useQueryClient,
} from '@tanstack/react-query';
import {noop, omit} from 'es-toolkit';
import pLimit from 'p-limit';
import {z} from 'zod';
import {newIdempotencyKey} from '../../services/api/client';
import {ApiError, hasCode} from '../../services/api/errors';
import {uploadPhoto} from '../../services/api/uploadPhoto';
import {createCell} from '../../services/cell';
import {useUserStore} from '../../services/storage/hooks';
import {useServices} from '../../services/useServices';
import {filesOf, type DraftPhoto} from './draftPhoto';

/** Kept on the phone, so that a restored draft doesn't send its photos twice. */
const receiptSchema = z.object({
  key: z.string(),
  photoId: z.string().optional(),
});
const receiptOf = (file: string) => `upload/${file}`;

/** On a weak signal, six at once would all be half sent when it drops. */
const inTurn = pLimit(2);

/** How much of each file has been sent, from 0 to 1. */
export const uploadProgress = createCell<Record<string, number>>({});

export const useUploadsLeft = () => useIsFetching({queryKey: ['upload']});

/** An upload is a query, so its tile and the Post button share it and its three retries. */
export function usePhotoUploads() {
  const {photoFiles} = useServices();
  const store = useUserStore();
  const queryClient = useQueryClient();

  async function send(file: string, key: string, signal: AbortSignal) {
    if (!(await photoFiles.uriOf(file))) {
      throw new ApiError(
        'invalid',
        'A photo is no longer on this phone. Remove it and add it again.',
      );
    }
    store.write(receiptOf(file), {key});
    const {id} = await inTurn(uploadPhoto, photoFiles, file, {
      idempotencyKey: key,
      signal,
      onProgress: sent =>
        uploadProgress.set({...uploadProgress.get(), [file]: sent}),
    });
    store.write(receiptOf(file), {key, photoId: id});
    return id;
  }

  async function upload(file: string, signal: AbortSignal): Promise<string> {
    const {key = newIdempotencyKey(), photoId} =
      store.read(receiptOf(file), receiptSchema) ?? {};
    try {
      return photoId ?? (await send(file, key, signal));
    } catch (error) {
      if (!hasCode(error, 'not_found')) {
        throw error;
      }
      // The key names an upload that got through unseen, and has since expired.
      return send(file, newIdempotencyKey(), signal);
    }
  }

  const queryOf = (file: string) =>
    queryOptions({
      queryKey: ['upload', file],
      queryFn: ({signal}) => upload(file, signal),
      staleTime: Infinity,
      // Paused offline, it would hold the Post button, and post unasked much later.
      networkMode: 'always',
    });

  function idOf(file: string) {
    const query = queryOf(file);
    // A query is cancelled when nothing watches it, and the form may be closed.
    const unwatch = new QueryObserver(queryClient, query).subscribe(noop);
    return queryClient.fetchQuery(query).finally(unwatch);
  }

  function dropReceipt(file: string) {
    store.write(receiptOf(file), undefined);
    uploadProgress.set(omit(uploadProgress.get(), [file]));
  }

  return {
    queryOf,

    /** Waits for the uploads under way, and tries the failed ones again. */
    idsOf: (photos: DraftPhoto[]) =>
      Promise.all(
        photos.map(photo => ('file' in photo ? idOf(photo.file) : photo.id)),
      ),

    startAgain(photos: DraftPhoto[]) {
      for (const file of filesOf(photos)) {
        dropReceipt(file);
        void queryClient.resetQueries(queryOf(file));
      }
    },

    discard(photos: DraftPhoto[]) {
      const files = filesOf(photos);
      files.forEach(dropReceipt);
      // A copy that can't be removed now goes at sign-out.
      void Promise.allSettled(files.map(file => photoFiles.remove(file)));
    },
  };
}
