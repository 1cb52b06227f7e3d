import sql from 'sql-template-tag';
import {beforeAll, expect, it} from 'vitest';
import {categorySchema} from '../../contract/posts';
import {seedDemo} from '../../dev/demo/seed';
import {SEQUELS} from '../../dev/demo/sequels';
import {BLOCKS} from '../../dev/town/blocks';
import {housesOf} from '../../dev/town/houses';
import {LOCATIONS} from '../../dev/town/plan';
import {serverPerFile} from '../support/serverPerFile';

const {server, db, signUp, passHours} = await serverPerFile();
const here = LOCATIONS.ashvaneStreet;
const signInAs = name => signUp(name, {subject: name.toLowerCase()});

async function titles() {
  const {all} = await db.one(sql`
    select array(
      select title from items union all select title from events
      union all select title from requests order by 1) as all`);
  return all;
}

async function whatIsOn() {
  const maya = await signInAs('Maya');
  const {events} = await maya.get('/events', here);
  return {
    items: (await maya.get('/items/map', here)).total,
    events: events.length,
    isOneLive: events.some(event => event.status === 'live'),
    requests: (await maya.get('/requests', here)).requests.length,
    isPriyaPro: (await (await signInAs('Priya')).get('/me')).is_pro,
  };
}

const A_FULL_TOWN = {
  items: 55,
  events: 9,
  isOneLive: true,
  requests: 9,
  isPriyaPro: true,
};

beforeAll(() => seedDemo(server));

it('no two houses share an address', () => {
  const addresses = BLOCKS.flatMap(housesOf).map(
    ({number, street}) => `${number} ${street}`,
  );
  expect(new Set(addresses).size).toBe(addresses.length);
});

it('the town has things of every kind, and people talking about them', async () => {
  expect(await whatIsOn()).toEqual(A_FULL_TOWN);
  expect(await titles()).toEqual(expect.arrayContaining(Object.keys(SEQUELS)));

  const tom = await signInAs('Tom');
  for (const categories of categorySchema.options) {
    const {items} = await tom.get('/items', {...here, categories});
    expect(items.length).toBeGreaterThan(3);
    expect(
      items.filter(item => !item.photos[0] || !item.approx_address),
    ).toEqual([]);
  }
  expect((await tom.get('/threads')).threads[0]).toMatchObject({
    post: {title: 'Red commuter bike', state: 'reserved'},
    shared_place: {address: expect.stringMatching(/Quillet St, Wrenmoor$/)},
  });
});

it('seeding again adds nothing, and keeps a changed profile', async () => {
  const before = await titles();
  const maya = await signUp('Maya B', {subject: 'maya'});
  await seedDemo(server);
  expect(await titles()).toEqual(before);
  expect((await maya.get('/me')).display_name).toBe('Maya B');
});

it('over a year later it is full again, and nothing that a user made is lost', async () => {
  const sam = await signInAs('Sam');
  const [demoItem] = (await sam.get('/items', here)).items;
  const comment = await sam.post(`/items/${demoItem.id}/comments`, {
    body: 'Lovely!',
  });
  const own = await sam.postItem(here);

  await passHours(400 * 24);
  await seedDemo(server);

  expect(await whatIsOn()).toEqual(A_FULL_TOWN);
  const samAgain = await signInAs('Sam');
  expect((await samAgain.get('/me/items')).items).toMatchObject([{id: own.id}]);
  const {comments} = await samAgain.get(`/items/${demoItem.id}/comments`);
  expect(comments).toContainEqual(comment);
});
