import {countBy, range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {distanceMetres} from '../../contract/geo';
import {snapToGrid} from '../../contract/privacyGrid';
import {addressCsv, loadPlaces} from '../support/addresses';
import {freshSpot, itemFields, lifeHours, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, signUp, passHours} = await serverPerFile();
const tom = await signUp('Tom');
const spot = freshSpot();

it('shows a kerb item at its exact spot, for 72 hours', async () => {
  const maya = await signUp('Maya');
  const photos = [await maya.uploadPhoto(), await maya.uploadPhoto()];
  const {id} = await maya.postItem({
    ...spot,
    title: '  Timber chair ',
    address: '27 Ashvane St',
    photo_ids: photos.map(photo => photo.id),
  });

  const seen = await tom.get(`/items/${id}`, offset(spot, 350));
  expect(seen).toMatchObject({
    ...spot,
    title: 'Timber chair',
    approximate: false,
    approx_address: '27 Ashvane St',
    distance_m: 350,
    status: 'active',
    allow_messages: true,
    photos,
    poster: {display_name: 'Maya', avatar_url: null},
    mine: false,
  });
  expect(lifeHours(seen)).toBe(72);
});

it('shows a home to its owner alone, and measures from the public point', async () => {
  const maya = await signUp('Maya');
  const own = await maya.postItem({
    ...spot,
    location_type: 'home',
    address: '18 Quillet St',
    anonymous: true,
  });
  expect(own).toMatchObject({...spot, address: '18 Quillet St', mine: true});
  expect(lifeHours(own)).toBe(14 * 24);

  const origin = offset(spot, 600);
  const seen = await tom.get(`/items/${own.id}`, origin);
  expect(seen).toMatchObject({
    ...snapToGrid(spot),
    approximate: true,
    approx_address: '',
    distance_m: Math.round(distanceMetres(origin, snapToGrid(spot))),
    poster: null,
  });
  expect(JSON.stringify(seen)).not.toMatch(
    new RegExp(`Quillet|Maya|${maya.id}`),
  );
});

it('looks up a kerb item’s street, but only a home’s suburb', async () => {
  const maya = await signUp('Maya');
  const house = freshSpot();
  await loadPlaces(
    server,
    addressCsv([
      {...house, number: '27', street: 'Ashvane St', suburb: 'Wrenmoor'},
    ]),
  );

  const kerb = await maya.postItem(house);
  const home = await maya.postItem({
    ...house,
    location_type: 'home',
    address: '27 Ashvane St, Elsewhere',
  });
  expect(kerb.approx_address).toBe('27 Ashvane St, Wrenmoor');
  expect(home.approx_address).toBe('Wrenmoor');
});

it.each([
  ['title', {title: undefined}],
  ['title', {title: '   '}],
  ['title', {title: 'x'.repeat(61)}],
  ['description', {description: '👍🏽'.repeat(501)}],
  ['category', {category: 'cars'}],
  ['location_type', {location_type: undefined}],
  ['lat', {lat: 91}],
  ['photo_ids', {photo_ids: range(7).map(() => randomUUID())}],
])('names the %s that it refuses (%#)', async (field, fields) => {
  const {status, body} = await tom.send(
    'POST',
    '/items',
    itemFields({...spot, ...fields}),
  );
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

it('takes a title with no word in it', async () => {
  expect(await tom.postItem({...spot, title: '???'})).toMatchObject({
    title: '???',
  });
});

it('refuses someone else’s photo, and posts nothing', async () => {
  const maya = await signUp('Maya');
  const photo_ids = [(await tom.uploadPhoto()).id];
  const {body} = await maya.send(
    'POST',
    '/items',
    itemFields({...spot, photo_ids}),
  );
  expect(body.error.fields).toHaveProperty('photo_ids');
  expect((await maya.get('/me/items')).items).toEqual([]);
});

it('posts once for one idempotency key, even at the same moment', async () => {
  const maya = await signUp('Maya');
  const answers = await Promise.all(
    range(4).map(() =>
      maya.post('/items', itemFields(spot), {'Idempotency-Key': 'one'}),
    ),
  );
  const {items} = await maya.get('/me/items');
  expect(items).toHaveLength(1);
  expect(answers.map(item => item.id)).toEqual(Array(4).fill(items[0].id));
});

it('makes ten of twenty simultaneous posts, and says when the next is possible', async () => {
  const maya = await signUp('Maya');
  const post = () => maya.send('POST', '/items', itemFields(spot));
  const answers = await Promise.all(range(20).map(post));
  expect(countBy(answers, answer => answer.status)).toEqual({200: 10, 429: 10});

  await passHours(22.5);
  expect((await post()).body.error.message).toContain('in 2 hours');
  await passHours(2);
  expect((await post()).status).toBe(200);
});

it('pages through the owner’s items, newest first', async () => {
  const maya = await signUp('Maya');
  const posted = [];
  for (const count of range(33)) {
    posted.unshift((await maya.postItem(spot)).id);
    if (count % 10 === 9) {
      await passHours(25);
    }
  }
  const first = await maya.get('/me/items');
  const second = await maya.get('/me/items', {cursor: first.next_cursor});
  expect([...first.items, ...second.items].map(item => item.id)).toEqual(
    posted,
  );
  expect(second.next_cursor).toBeNull();
});
