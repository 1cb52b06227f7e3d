import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {snapToGrid} from '../../contract/privacyGrid';
import {freshSpot, lifeHours, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {db, visitor, signUp, passHours} = await serverPerFile();
const tom = await signUp('Tom');
const spot = freshSpot();

async function posted(fields?) {
  const maya = await signUp('Maya');
  const item = await maya.postItem({...spot, ...fields});
  return {maya, item, path: `/items/${item.id}`};
}

it('changes only what an edit names', async () => {
  const {maya, item, path} = await posted({
    description: 'One wobbly leg',
    address: '27 Ashvane St',
    anonymous: true,
    allow_messages: false,
  });
  expect(await maya.patch(path, {})).toEqual(item);
  expect(
    await maya.patch(path, {title: 'Oak chair', status: 'taken', hidden: true}),
  ).toEqual({...item, title: 'Oak chair'});
});

it('reorders photos, and deletes those left out', async () => {
  const {maya, path} = await posted();
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map(() => maya.uploadPhoto()),
  );
  await maya.patch(path, {photo_ids: [first.id, second.id]});
  const {photos} = await maya.patch(path, {photo_ids: [third.id, second.id]});
  expect(photos).toEqual([third, second]);
  expect((await visitor.send('GET', first.url)).status).toBe(404);
});

it('hides the spot and the street when a kerb item becomes a home item', async () => {
  const {maya, path} = await posted({address: '27 Ashvane St'});
  const live = await tom.listen(spot);
  expect(lifeHours(await maya.patch(path, {location_type: 'home'}))).toBe(
    14 * 24,
  );

  const seen = await tom.get(path);
  expect(seen).toMatchObject({...snapToGrid(spot), approximate: true});
  const heard = await live.next('item.updated');
  expect(heard.from).toMatchObject({...snapToGrid(spot), blurred: true});
  expect(heard.to).toEqual({...snapToGrid(spot), expires_at: seen.expires_at});
  expect(JSON.stringify([seen, heard])).not.toContain('Ashvane');
});

it('gives an extended kerb item 28 days as a home item', async () => {
  const {maya, path} = await posted();
  await maya.post(`${path}/extend`);
  expect(lifeHours(await maya.patch(path, {location_type: 'home'}))).toBe(
    28 * 24,
  );
});

it.each([
  [24, 24 + 72],
  [13 * 24, 14 * 24],
])(
  'ends a home item put on the kerb after %i hours at %i hours',
  async (age, life) => {
    const {maya, path} = await posted({
      location_type: 'home',
      address: '18 Quillet St',
    });
    await passHours(age);
    expect(lifeHours(await maya.patch(path, {location_type: 'kerb'}))).toBe(
      life,
    );
    expect(await tom.get(path)).toMatchObject({
      ...spot,
      approx_address: '18 Quillet St',
    });
  },
);

it('drops the old address when the item moves, and refuses half a point', async () => {
  const {maya, path} = await posted({address: '27 Ashvane St'});
  expect(
    (await maya.send('PATCH', path, {lat: 1})).body.error.fields,
  ).toHaveProperty('lat');
  const elsewhere = offset(spot, 900);
  expect(await maya.patch(path, elsewhere)).toMatchObject({
    ...elsewhere,
    approx_address: '',
  });
});

it.each([
  ['PATCH', ''],
  ['DELETE', ''],
  ['POST', '/taken'],
  ['POST', '/extend'],
])('keeps %s /items/:id%s to the owner', async (method, action) => {
  const {maya, item, path} = await posted();
  expect(
    (await tom.send(method, path + action, {title: 'Mine now'})).status,
  ).toBe(403);
  expect(await maya.get(path)).toEqual(item);
  for (const id of [randomUUID(), 'nonsense']) {
    expect((await tom.send(method, `/items/${id}${action}`, {})).status).toBe(
      404,
    );
  }
});

it.each([
  ['deleted', (maya, id) => maya.delete(`/items/${id}`)],
  [
    'hidden',
    (_maya, id) => db.run(sql`update items set hidden = true where id = ${id}`),
  ],
])('shows a %s item only in its owner’s My posts', async (_how, remove) => {
  const {maya, item, path} = await posted();
  const photo = await maya.uploadPhoto();
  await maya.patch(path, {photo_ids: [photo.id]});
  await remove(maya, item.id);

  expect((await tom.send('GET', path)).status).toBe(404);
  expect((await maya.send('PATCH', path, {title: 'Back again'})).status).toBe(
    404,
  );
  expect((await visitor.send('GET', photo.url)).status).toBe(404);
  expect((await maya.get('/me/items')).items).toMatchObject([
    {id: item.id, status: 'removed', photos: []},
  ]);
});
