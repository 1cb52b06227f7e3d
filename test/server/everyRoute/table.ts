import {features} from '../../../server/features';
import {
  eventFields,
  itemFields,
  photoForm,
  plainImage,
} from '../../support/fixtures';

const jpeg = await plainImage().jpeg().toBuffer();

// What the owner, the other party, a stranger and someone signed out each get.
const OK = 'ok';
const EVERYONE = [OK, OK, OK, OK];
const USERS = [OK, OK, OK, 401];
const OWNER = [OK, 403, 403, 401];
const PRIVATE = [OK, 404, 404, 401];
const BOTH_SIDES = [OK, OK, 404, 401];
const GIVER = [OK, 403, 404, 401];

const near = ({spot}) => ({
  lat: Number(spot.lat.toFixed(2)),
  lng: Number(spot.lng.toFixed(2)),
});
const search = scene => ({
  ...near(scene),
  radius_km: 5,
  categories: 'furniture',
  q: 'chair',
});
const words = () => ({body: 'Hello there'});
const retitle = () => ({title: 'A new title'});
const forged = () => ({identity_token: 'a.b.c', nonce: 'n'});
const theItem = ({item}) => ({target_type: 'item', target_id: item.id});

/** Each route: who may call it, the scene's record that `:id` names, and a valid query or body. */
export const ROUTES = {
  'POST /auth/apple': [[401, 401, 401, 401], null, forged],
  'POST /auth/google': [[401, 401, 401, 401], null, forged],
  'GET /me': [USERS],
  'PATCH /me': [
    USERS,
    null,
    () => ({display_name: 'New name', home_lat: 1, home_lng: 2}),
  ],
  'GET /me/impact': [USERS],

  'POST /photos': [USERS, null, () => photoForm(jpeg)],
  'GET /photos/:id/full.jpg': [EVERYONE, 'photo'],
  'GET /photos/:id/thumb.jpg': [EVERYONE, 'photo'],
  'GET /places': [USERS, null, scene => ({...near(scene), q: 'wren'})],
  'GET /places/at': [USERS, null, near],

  'GET /items/map': [USERS, null, search],
  'GET /items': [USERS, null, scene => ({...search(scene), sort: 'newest'})],
  'POST /items': [
    USERS,
    null,
    scene => itemFields({...near(scene), photo_ids: [], address: '1 Main St'}),
  ],
  'GET /me/items': [USERS],
  'GET /items/:id': [USERS, 'item', near],
  'PATCH /items/:id': [
    OWNER,
    'item',
    scene => ({...near(scene), ...retitle()}),
  ],
  'DELETE /items/:id': [OWNER, 'item'],
  'POST /items/:id/taken': [OWNER, 'item'],
  'POST /items/:id/extend': [OWNER, 'item'],
  'POST /items/:id/gone': [USERS, 'item'],
  'POST /items/:id/still-there': [USERS, 'item'],
  'GET /items/:id/seekers': [OWNER, 'item'],

  'GET /items/:id/comments': [USERS, 'item'],
  'POST /items/:id/comments': [USERS, 'item', words],
  'GET /events/:id/comments': [USERS, 'event'],
  'POST /events/:id/comments': [USERS, 'event', words],
  'DELETE /comments/:id': [[OK, OK, 403, 401], 'comment'],

  'POST /threads': [
    [403, OK, OK, 401],
    null,
    ({item}) => ({parent_type: 'item', parent_id: item.id}),
  ],
  'GET /threads': [USERS],
  'GET /items/:id/threads': [OWNER, 'item'],
  'GET /events/:id/threads': [OWNER, 'event'],
  'GET /requests/:id/threads': [OWNER, 'request'],
  'GET /threads/:id': [BOTH_SIDES, 'thread'],
  'POST /threads/:id/read': [BOTH_SIDES, 'thread'],
  'GET /threads/:id/messages': [BOTH_SIDES, 'thread'],
  'POST /threads/:id/messages': [BOTH_SIDES, 'thread', words],
  'POST /threads/:id/share-address': [
    GIVER,
    'thread',
    scene => ({...near(scene), address: '1 Main St'}),
  ],
  'DELETE /threads/:id/share-address': [GIVER, 'thread'],
  'PUT /threads/:id/reservation': [
    GIVER,
    'thread',
    ({event}) => ({pickup_at: event.starts_at}),
  ],
  'DELETE /threads/:id/reservation': [BOTH_SIDES, 'thread'],

  'POST /events': [
    USERS,
    null,
    scene => eventFields(scene.item.created_at, near(scene)),
  ],
  'GET /events': [
    USERS,
    null,
    scene => ({...near(scene), types: 'garage_sale'}),
  ],
  'GET /events/map': [USERS, null, near],
  'GET /me/events': [USERS],
  'GET /events/:id': [USERS, 'event', near],
  'PATCH /events/:id': [
    OWNER,
    'event',
    ({event}) => ({ends_at: event.ends_at, time_zone: 'UTC'}),
  ],
  'POST /events/:id/cancel': [OWNER, 'event'],
  'POST /events/:id/calendar': [USERS, 'event'],

  'POST /requests': [
    USERS,
    null,
    scene => ({...near(scene), ...retitle(), category: 'books', note: 'Any'}),
  ],
  'GET /requests': [USERS, null, near],
  'GET /me/requests': [USERS],
  'GET /requests/:id': [USERS, 'request', near],
  'PATCH /requests/:id': [OWNER, 'request', retitle],
  'DELETE /requests/:id': [OWNER, 'request'],
  'POST /requests/:id/fulfilled': [OWNER, 'request'],
  'POST /requests/:id/closed': [OWNER, 'request'],
  'GET /requests/:id/matches': [OWNER, 'request'],

  // Only the owner has Pro.
  'GET /me/subscription': [USERS],
  'POST /me/subscription': [
    [400, 400, 400, 401],
    null,
    () => ({signed_transaction: 'a.b.c'}),
  ],
  'POST /app-store/notifications': [
    [400, 400, 400, 400],
    null,
    () => ({signedPayload: 'a.b.c'}),
  ],
  'GET /me/alert-rule': [USERS],
  'PUT /me/alert-rule': [
    OWNER,
    null,
    scene => ({...near(scene), radius_km: 2, categories: ['books']}),
  ],
  'PUT /me/alert-rule/current-location': [OWNER, null, near],
  'GET /me/saved-filters': [USERS],
  'POST /me/saved-filters': [
    OWNER,
    null,
    () => ({name: 'Near', radius_km: 1, recency_hours: 24}),
  ],
  'PATCH /me/saved-filters/:id': [OWNER, 'filter', () => ({name: 'Nearer'})],
  'DELETE /me/saved-filters/:id': [PRIVATE, 'filter'],

  'GET /share/item/:id': [EVERYONE, 'item'],
  'GET /share/event/:id': [EVERYONE, 'event'],
  'GET /.well-known/apple-app-site-association': [EVERYONE],
  'GET /terms': [EVERYONE],
  'GET /privacy': [EVERYONE],
  'GET /contact': [EVERYONE],
  'GET /healthz': [EVERYONE],

  // Last, because each changes what its caller receives afterwards.
  'POST /reports': [
    [403, OK, OK, 401],
    null,
    scene => ({...theItem(scene), reason: 'spam'}),
  ],
  'POST /blocks': [[403, OK, OK, 401], null, theItem],
  'POST /threads/:id/block': [BOTH_SIDES, 'thread'],
  'GET /blocks': [USERS],
  'DELETE /blocks/:id': [PRIVATE, 'block'],
  'PUT /me/push-token': [USERS, null, () => ({token: 'abc123'})],
  'POST /auth/sign-out': [USERS],
  'DELETE /me': [USERS],
};

/** After one of these routes, a scene must be set afresh. */
export const ENDS_SOMETHING =
  /^DELETE|\/(taken|cancel|fulfilled|closed|blocks?|sign-out)$/;

export const SERVED_ROUTES = features
  .flatMap(feature => feature.routes)
  .map(({method, path}) => `${method.toUpperCase()} ${path}`);

/** Calls a route with its valid input, or with what `alter` makes of that. */
export function callRoute(caller, name, scene, alter = parts => parts) {
  const [method, pattern] = name.split(' ');
  const [, record, inputOf] = ROUTES[name];
  const {id, input} = alter({id: scene[record]?.id, input: inputOf?.(scene)});
  const path = pattern.replace(':id', () => id);
  return method === 'GET'
    ? caller.send(method, `${path}?${new URLSearchParams(input)}`)
    : caller.send(method, path, input);
}
