import {pathId, publicRoute, route} from '../../http/route';
import {PHOTO_SIZES} from './files';
import {addPhoto, readPhoto, requirePhotoAllowance} from './service';
import {withUploadedFile} from './upload';

export const routes = [
  route('post', '/photos', (call, request, response) =>
    withUploadedFile(request, response, async path => {
      // Refuses before the costly part. `addPhoto` has the last word.
      await requirePhotoAllowance(call);
      return addPhoto(call, path);
    }),
  ),
  ...PHOTO_SIZES.map(size =>
    publicRoute(
      'get',
      `/photos/:id/${size}.jpg`,
      async (work, request, response) => {
        const bytes = await readPhoto(work, pathId(request), size);
        // Private, so that no proxy goes on serving a photo once it is hidden.
        response.set('Cache-Control', 'private, max-age=86400');
        response.set('X-Robots-Tag', 'noindex').type('jpeg').send(bytes);
      },
    ),
  ),
];
