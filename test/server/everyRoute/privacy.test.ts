import {expect, it} from 'vitest';
import {distanceMetres} from '../../../contract/geo';
import {snapToGrid} from '../../../contract/privacyGrid';
import {createLog} from '../../../server/log';
import {addressCsv, loadPlaces} from '../../support/addresses';
import {ask} from '../../support/conversations';
import {plainImage} from '../../support/fixtures';
import {setScene} from '../../support/scene';
import {serverPerFile} from '../../support/serverPerFile';
import {callRoute, ROUTES} from './table';

const logLines = [];
const {server, signUp} = await serverPerFile({
  log: createLog('debug', {write: line => logLines.push(line)}),
});

const HOME = {lat: -33.8745713, lng: 151.2046829};
const NEARBY = {lat: -33.87, lng: 151.2};
const CAMERA = 'Telltale Camera Co';

await loadPlaces(
  server,
  addressCsv([
    {
      lat: -33.8746,
      lng: 151.2047,
      number: 18,
      street: 'Quillet St',
      suburb: 'Wrenmoor',
    },
  ]),
);

// The watcher listens and has an alert rule from before the first post.
const watcher = await signUp('Wendy');
await watcher.post('/dev/pro', {expires_in_seconds: 3600});
await watcher.put('/me/alert-rule', {
  ...NEARBY,
  radius_km: 2,
  categories: ['furniture'],
});
const sockets = [
  await watcher.listen(NEARBY),
  await watcher.follow('events', NEARBY),
  await watcher.follow('requests', NEARBY),
];

const scene = await setScene(signUp, {
  spot: HOME,
  post: {anonymous: true, address: '18 Quillet St, Wrenmoor'},
  photoBytes: await plainImage()
    .withExif({IFD0: {Make: CAMERA}})
    .jpeg()
    .toBuffer(),
});
const {owner, other, stranger, item, event, thread} = scene;
const avatar = await owner.uploadPhoto();
await owner.patch('/me', {
  avatar_photo_id: avatar.id,
  home_lat: HOME.lat,
  home_lng: HOME.lng,
});

async function ownerGetsBusy() {
  const chosen = await signUp('Cleo');
  const {id} = await ask(chosen, item, 'Me please');
  await owner.post(`/threads/${id}/share-address`, {address: '18 Quillet St'});
  await owner.put(`/threads/${id}/reservation`, {});
  await owner.delete(`/threads/${id}/reservation`);
  await owner.patch(`/items/${item.id}`, {description: 'Sturdy'});
  await owner.patch(`/events/${event.id}`, {description: 'Bring a bag'});
  await owner.post(`/items/${item.id}/comments`, {body: 'Yes it is'});
  await owner.post(`/events/${event.id}/comments`, {body: 'Rain or shine'});
  await owner.post(`/threads/${thread.id}/messages`, {body: 'Last word'});
}

/** All that three people who were given no address receive, by where it came from. */
async function collect() {
  const live = await other.listen(NEARBY);
  live.send({type: 'post.watch', id: item.id});
  await live.next('post.watching');
  await ownerGetsBusy();
  await live.next(
    'message.created',
    ({message}) => message.body === 'Last word',
  );

  const received = [];
  for (const person of [other, stranger, watcher]) {
    received.push(['pushes', JSON.stringify(await person.pushes())]);
    for (const name of Object.keys(ROUTES)) {
      const {bytes, headers} = await callRoute(person, name, scene);
      received.push([
        name,
        `${[...headers]} ${bytes}`.replaceAll(person.id, ''),
      ]);
    }
  }
  const frames = [...sockets, live].flatMap(socket => socket.frames);
  return [
    ...received,
    ...frames.map(frame => [frame.type, JSON.stringify(frame)]),
  ];
}

const received = await collect();
const sourcesOf = text =>
  received
    .filter(([, payload]) => payload.includes(text))
    .map(([source]) => source);
const distanceFrom = point =>
  `"distance_m":${Math.round(distanceMetres(NEARBY, point))}`;

it('shows strangers the public point and the suburb', () => {
  expect(sourcesOf(String(snapToGrid(HOME).lng))).toEqual(
    expect.arrayContaining([
      'GET /items',
      'GET /items/:id',
      'GET /requests',
      'item.created',
      'request.created',
    ]),
  );
  expect(sourcesOf(distanceFrom(snapToGrid(HOME)))).toContain('GET /items/:id');
  expect(sourcesOf('Wrenmoor')).toContain('GET /share/item/:id');
  expect(sourcesOf('Anonymous')).toContain('pushes');
});

it.each([
  ['the true latitude', '33.87457'],
  ['the true longitude', '151.20468'],
  ['the true distance', distanceFrom(HOME)],
  ['the street', 'Quillet'],
  ['the owner’s id', owner.id],
  ['the other party’s id', other.id],
  ['who it was reserved for', 'Cleo'],
  ['the photo’s metadata', CAMERA],
])('gives away %s by no route, frame or push', (_secret, text) => {
  expect(sourcesOf(text)).toEqual([]);
});

it.each([
  ['name', owner.name],
  ['avatar', avatar.id],
])(
  'shows the owner’s %s only on their request, which is not anonymous',
  (_secret, text) => {
    expect(sourcesOf(text)).toContain('GET /requests');
    expect(
      sourcesOf(text).filter(source => !source.includes('request')),
    ).toEqual([]);
  },
);

it('logs calls without their tokens or coordinates', () => {
  const log = logLines.join('');
  expect(log).toContain('GET /items/map');
  for (const secret of [
    owner.token,
    other.pushToken,
    '-33.87',
    '151.2046',
    'Quillet',
  ]) {
    expect(log).not.toContain(secret);
  }
});
