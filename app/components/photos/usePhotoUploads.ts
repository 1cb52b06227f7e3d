import {queryOptions, useQueryClient} from '@tanstack/react-query';
import {omit} from 'es-toolkit';
import {z} from 'zod';
import {newIdempotencyKey} from '../../services/api/client';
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

/** How much of each file has been sent, from 0 to 1. */
export const uploadProgress = createCell<Record<string, number>>({});

/** An upload is a query, so its tile and the Post button share it and its three retries. */
export function usePhotoUploads() {
  const {photoFiles} = useServices();
  const store = useUserStore();
  const queryClient = useQueryClient();

  async function upload(file: string, signal: AbortSignal): Promise<string> {
    const receipt = store.read(receiptOf(file), receiptSchema);
    if (receipt?.photoId) {
      return receipt.photoId;
    }
    const key = receipt?.key ?? newIdempotencyKey();
    store.write(receiptOf(file), {key});
    const {id} = await uploadPhoto(photoFiles, file, {
      idempotencyKey: key,
      signal,
      onProgress: sent =>
        uploadProgress.set({...uploadProgress.get(), [file]: sent}),
    });
    store.write(receiptOf(file), {key, photoId: id});
    return id;
  }

  const queryOf = (file: string) =>
    queryOptions({
      queryKey: ['upload', file],
      queryFn: ({signal}) => upload(file, signal),
      staleTime: Infinity,
      // Paused offline, it would hold the Post button, and post unasked much later.
      networkMode: 'always',
    });

  function dropReceipt(file: string) {
    store.write(receiptOf(file), undefined);
    uploadProgress.set(omit(uploadProgress.get(), [file]));
  }

  return {
    queryOf,

    /** Waits for the uploads under way, and tries the failed ones again. */
    idsOf: (photos: DraftPhoto[]) =>
      Promise.all(
        photos.map(photo =>
          'file' in photo
            ? queryClient.fetchQuery(queryOf(photo.file))
            : photo.id,
        ),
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
