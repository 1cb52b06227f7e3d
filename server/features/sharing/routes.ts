import {idSchema} from '../../../contract/fields';
import {
  SHARE_PATH,
  sharePath,
  type SharedPost,
} from '../../../contract/sharing';
import {publicRoute} from '../../http/route';
import {sendPage} from '../../pages/page';
import {postPage, UNAVAILABLE_PAGE} from './pages';
import {findPublicEvent, findPublicItem} from './service';

function pageRoute(type: SharedPost['type'], find: typeof findPublicItem) {
  const path = sharePath({type, id: ':id'});
  return publicRoute('get', path, async (work, request, response) => {
    const id = idSchema.safeParse(request.params.id).data;
    const post = id && (await find(work, id));
    if (post) {
      const origin = `${request.protocol}://${request.host}`;
      sendPage(response, postPage(post, origin));
    } else {
      sendPage(response.status(404), UNAVAILABLE_PAGE);
    }
  });
}

export const routes = [
  pageRoute('item', findPublicItem),
  pageRoute('event', findPublicEvent),
  // Tells iOS that the app, where it is installed, opens these pages' addresses.
  publicRoute(
    'get',
    '/.well-known/apple-app-site-association',
    async ({settings}) => ({
      applinks: {
        details: [
          {
            appIDs: [`${settings.APPLE_TEAM_ID}.${settings.APP_BUNDLE_ID}`],
            components: [{'/': `${SHARE_PATH}/*`}],
          },
        ],
      },
    }),
  ),
];
