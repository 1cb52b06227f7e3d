import {useQueries} from '@tanstack/react-query';
import {explain} from '../../services/api/errors';
import {useOnline} from '../../services/useOnline';
import {filesOf, keyOf, type DraftPhoto} from './draftPhoto';
import type {UploadState} from './UploadingPhoto';
import {usePhotoUploads} from './usePhotoUploads';

interface PhotoUpload {
  photo: DraftPhoto;
  state: UploadState;
  /** Why it failed. */
  reason?: string;
  retry(): void;
}

/** Uploads a form's photos whenever there is a connection, and says how each is going. */
export function useUploadStates(photos: DraftPhoto[]): PhotoUpload[] {
  const {queryOf} = usePhotoUploads();
  const enabled = useOnline();
  const files = filesOf(photos);
  const queries = useQueries({
    queries: files.map(file => ({...queryOf(file), enabled})),
  });

  return photos.map(photo => {
    const query = queries[files.indexOf(keyOf(photo))];
    const upload = {photo, retry: () => query?.refetch()};
    if (!query || query.data) {
      return {...upload, state: 'uploaded'};
    }
    if (!enabled) {
      return {...upload, state: 'waiting'};
    }
    return query.isError
      ? {...upload, state: 'failed', reason: explain(query.error)}
      : {...upload, state: 'uploading'};
  });
}
