import {range} from 'es-toolkit';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {distanceMetres} from '../../contract/geo';
import {snapToGrid} from '../../contract/privacyGrid';
import {sendAlerts} from '../../server/features/alerts/delivery';
import {freshSpot, offset} from '../support/fixtures';
import {anyPlace, between, travel} from '../support/globe';
import {serverPerFile} from '../support/serverPerFile';

const {db, signUp, passHours} = await serverPerFile();

const RULE = '/me/alert-rule';
const booksRule = (spot, changes?) => ({
  ...spot,
  radius_km: 2,
  categories: ['books'],
  enabled: true,
  ...changes,
});

async function subscriber() {
  const user = await signUp('Maya');
  await user.post('/dev/pro', {expires_in_seconds: 86_400});
  return user;
}

async function watcher(spot, changes?) {
  const user = await subscriber();
  await user.put(RULE, booksRule(spot, changes));
  return user;
}

const books = (spot, changes?) => ({
  ...spot,
  title: 'Box of paperbacks',
  category: 'books',
  ...changes,
});
const postBooks = async (spot, changes?) =>
  (await signUp('Tom')).postItem(books(spot, changes));
const alertedIds = async user =>
  (await user.pushes()).map(push => push.data.id);

describe('the alert rule', () => {
  it('is absent until it is set, and kept but locked after a lapse', async () => {
    const maya = await subscriber();
    expect((await maya.send('GET', RULE)).status).toBe(204);
    const rule = booksRule(freshSpot(), {centre: 'current'});
    expect(await maya.put(RULE, rule)).toEqual(rule);

    await maya.post('/dev/pro', {expires_in_seconds: 0});
    expect(
      (await maya.send('PUT', RULE, {...rule, radius_km: 5})).body.error.code,
    ).toBe('pro_required');
    expect(await maya.get(RULE)).toEqual(rule);
  });

  it.each([
    ['categories', []],
    ['radius_km', 0.5],
    ['centre', 'home'],
    ['lat', 91],
  ])('names a bad %s', async (field, value) => {
    const maya = await subscriber();
    const answer = await maya.send(
      'PUT',
      RULE,
      booksRule(freshSpot(), {[field]: value}),
    );
    expect(Object.keys(answer.body.error.fields)).toEqual([field]);
  });

  it('follows the phone', async () => {
    const [was, is] = [freshSpot(), freshSpot()];
    const maya = await watcher(was);
    await maya.put(`${RULE}/current-location`, is);
    await postBooks(was);
    const near = await postBooks(is);
    expect(await alertedIds(maya)).toEqual([near.id]);
  });
});

describe('an alert', () => {
  it('names the item and opens it, once even if its job runs again', async () => {
    const spot = freshSpot();
    const maya = await watcher(spot);
    const item = await postBooks(offset(spot, 1000), {address: '14 Pemble St'});
    await sendAlerts.enqueue(db, [{itemId: item.id}]);
    expect(await maya.pushes()).toEqual([
      {
        token: maya.pushToken,
        title: 'Free nearby: Box of paperbacks',
        body: 'On the kerb · 14 Pemble St',
        data: {type: 'item', id: item.id},
      },
    ]);
  });

  it('skips the poster, a lapsed subscriber, a disabled rule and another category', async () => {
    const spot = freshSpot();
    const [keen, poster, lapsed, disabled, gardener] = await Promise.all([
      watcher(spot),
      watcher(spot),
      watcher(spot),
      watcher(spot, {enabled: false}),
      watcher(spot, {categories: ['plants']}),
    ]);
    await lapsed.post('/dev/pro', {expires_in_seconds: 0});
    const item = await poster.postItem(books(spot));
    expect(
      await Promise.all(
        [keen, poster, lapsed, disabled, gardener].map(alertedIds),
      ),
    ).toEqual([[item.id], [], [], [], []]);
  });

  it('obeys a block without giving away who is anonymous', async () => {
    const spot = freshSpot();
    const [maya, tom] = await Promise.all([watcher(spot), signUp('Tom')]);
    const chair = await tom.postItem(spot);
    await maya.post('/blocks', {target_type: 'item', target_id: chair.id});
    await tom.postItem(books(spot));
    const unnamed = await tom.postItem(books(spot, {anonymous: true}));
    expect(await alertedIds(maya)).toEqual([unnamed.id]);
  });

  it('isn’t sent for an item that was hidden while its job waited', async () => {
    const spot = freshSpot();
    const maya = await subscriber();
    const item = await postBooks(spot);
    await maya.pushes();
    await maya.put(RULE, booksRule(spot));
    await db.run(sql`update items set hidden = true where id = ${item.id}`);
    await sendAlerts.enqueue(db, [{itemId: item.id}]);
    expect(await maya.pushes()).toEqual([]);
  });

  it('judges a home by its public point, and leaves out its address', async () => {
    const publicPoint = snapToGrid(freshSpot());
    const nearPublic = await watcher(offset(publicPoint, -1960));
    const nearTrue = await watcher(offset(publicPoint, 2040));
    await postBooks(offset(publicPoint, 80), {
      location_type: 'home',
      address: '18 Quillet St',
    });
    expect(await nearPublic.pushes()).toMatchObject([{body: 'From a home'}]);
    expect(await nearTrue.pushes()).toEqual([]);
  });

  it('fires inside the circle and not outside it, anywhere on Earth', async () => {
    const edge = fc.constantFrom(0.5, 0.999, 1.001);
    await fc.assert(
      fc.asyncProperty(
        anyPlace,
        between(1, 25),
        between(0, 360),
        edge,
        async (centre, radius_km, bearing, share) => {
          const maya = await watcher(centre, {radius_km});
          const item = await postBooks(
            travel(centre, bearing, radius_km * 1000 * share),
          );
          expect((await alertedIds(maya)).includes(item.id)).toBe(
            distanceMetres(centre, item) <= radius_km * 1000,
          );
        },
      ),
      {numRuns: 40},
    );
  });
});

describe('a rule centred on home', () => {
  const moveHome = (user, home) =>
    user.patch('/me', {home_lat: home.lat, home_lng: home.lng});

  it('moves with the home and not with the phone', async () => {
    const [oldHome, newHome, phone] = range(3).map(freshSpot);
    const maya = await subscriber();
    await moveHome(maya, oldHome);
    expect(
      await maya.put(RULE, booksRule(phone, {centre: 'home'})),
    ).toMatchObject(oldHome);
    await moveHome(maya, newHome);
    await maya.put(`${RULE}/current-location`, phone);

    const [near] = await Promise.all(
      [newHome, oldHome, phone].map(spot => postBooks(spot)),
    );
    expect(await alertedIds(maya)).toEqual([near.id]);
  });

  it('follows the phone once the home is removed, and forgets the exact spot', async () => {
    const home = freshSpot();
    const maya = await subscriber();
    await moveHome(maya, home);
    await maya.put(RULE, booksRule(home, {centre: 'home'}));
    await moveHome(maya, {lat: null, lng: null});
    expect(await maya.get(RULE)).toMatchObject({
      centre: 'current',
      ...snapToGrid(home),
    });
  });
});

it('sends twenty of twenty-five simultaneous posts, and drops the rest for good', async () => {
  const spot = freshSpot();
  const watchers = await Promise.all(range(4).map(() => watcher(spot)));
  const givers = await Promise.all(range(5).map(() => signUp('Tom')));
  const counts = () =>
    Promise.all(watchers.map(async user => (await user.pushes()).length));

  await Promise.all(
    range(25).map(index => givers[index % 5].postItem(books(spot))),
  );
  expect(await counts()).toEqual([20, 20, 20, 20]);

  await passHours(0.9);
  await postBooks(spot);
  expect(await counts()).toEqual([20, 20, 20, 20]);

  await passHours(0.1);
  await postBooks(spot);
  expect(await counts()).toEqual([21, 21, 21, 21]);
});

it('stops when the clock passes the end of Pro, and resumes with Pro', async () => {
  const spot = freshSpot();
  const maya = await watcher(spot);
  const before = await postBooks(spot);
  await passHours(24);
  await postBooks(spot);
  expect(await alertedIds(maya)).toEqual([before.id]);

  await maya.post('/dev/pro', {expires_in_seconds: 60});
  const after = await postBooks(spot);
  expect(await alertedIds(maya)).toEqual([before.id, after.id]);
});

it('keeps nothing of a deleted subscriber', async () => {
  const spot = freshSpot();
  const maya = await watcher(spot);
  await maya.post('/me/saved-filters', {name: 'Close by', radius_km: 1});
  await postBooks(spot);
  await maya.pushes();
  const traces = sql`
    select user_id from (
      select user_id from alert_rules union all select user_id from sent_alerts
      union all select user_id from saved_filters union all select holder_id from subscriptions
    ) everything where user_id = ${maya.id}`;

  expect(await db.rows(traces)).toHaveLength(4);
  await maya.delete('/me');
  expect(await db.rows(traces)).toEqual([]);
});
