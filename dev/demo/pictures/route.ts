import {memoize} from 'es-toolkit';
import {publicRoute} from '../../../server/http/route';
import {notFound} from '../../../server/problem';
import {PICTURE_LIBRARY} from './library';
import {paint} from './paint';

const paintOnce = memoize(paint);

/** Serves the pictures that the stand-in sign-in sheet and photo picker show. */
export const pictureRoute = publicRoute(
  'get',
  '/dev/pictures/:name',
  async (_work, {params}, response) => {
    const picture = PICTURE_LIBRARY.get(params.name ?? '');
    if (!picture) {
      throw notFound('picture');
    }
    response
      .type('jpeg')
      .set('Cache-Control', 'max-age=3600')
      .send(await paintOnce(picture));
  },
);
