import {AxiosError} from 'axios';
import type {Photo} from '../../../contract/photos';
import type {PhotoFiles, UploadRequest} from '../ports/photos';
import {callApi} from './client';

interface Options extends Partial<
  Pick<UploadRequest, 'signal' | 'onProgress'>
> {
  idempotencyKey: string;
}

/**
 * Uploads a kept photo. The phone's uploader serves as axios's transport, so the
 * bearer header, the errors and a 401 work as they do on any call.
 */
export function uploadPhoto(
  files: PhotoFiles,
  name: string,
  {idempotencyKey, signal, onProgress = () => {}}: Options,
): Promise<Photo> {
  return callApi({
    url: '/photos',
    async adapter(config) {
      const {status, body} = await files.upload(name, {
        url: `${config.baseURL}${config.url}`,
        headers: {
          Authorization: String(config.headers.Authorization),
          'Idempotency-Key': idempotencyKey,
        },
        field: 'photo',
        signal,
        onProgress,
      });
      const response = {
        status,
        statusText: '',
        headers: {},
        data: body,
        config,
      };
      if (!config.validateStatus?.(status)) {
        throw new AxiosError(
          'Upload refused',
          undefined,
          config,
          null,
          response,
        );
      }
      return response;
    },
  });
}
