import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {freshSpot, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {db, signUp, signUpAll, passHours} = await serverPerFile();

async function street(filters?) {
  const spot = freshSpot();
  const [maya, leo] = await signUpAll('Maya', 'Leo');
  return {spot, maya, leo, live: await leo.listen(spot, filters)};
}

const titlesHeard = live =>
  live.frames.flatMap(frame => frame.item?.title ?? []);

it('says where each change took an item from and to, in the order of the map’s revisions', async () => {
  const {spot, maya, leo, live} = await street({q: 'chairs'});
  const item = await maya.postItem(spot);
  const placement = {...spot, expires_at: item.expires_at};
  const created = await live.next('item.created');
  expect(created).toMatchObject({
    item: {id: item.id, mine: false},
    from: null,
    to: placement,
  });
  expect((await leo.get('/items/map', spot)).revision).toBe(created.revision);

  await maya.patch(`/items/${item.id}`, {title: 'Timber stool'});
  expect(await live.next('item.updated')).toMatchObject({
    revision: created.revision + 1,
    from: placement,
    to: null,
  });
  await maya.patch(`/items/${item.id}`, {title: 'A chair after all'});
  expect(await live.next('item.updated')).toMatchObject({
    from: null,
    to: placement,
  });
  await maya.post(`/items/${item.id}/taken`);
  expect(await live.next('item.updated')).toMatchObject({
    item: {status: 'taken'},
    to: null,
  });
});

it('keeps quiet about other places, other categories and blocked people', async () => {
  const {spot, maya, leo, live} = await street({categories: ['furniture']});
  const rude = await signUp('Rude');
  await db.run(sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    values (${leo.id}, ${rude.id}, now())`);
  await maya.postItem({...offset(spot, 5010), title: 'Too far'});
  await maya.postItem({...spot, title: 'Novels', category: 'books'});
  await rude.postItem({...spot, title: 'Named'});
  await rude.postItem({...spot, title: 'Anonymous', anonymous: true});

  await live.next('item.created');
  expect(titlesHeard(live)).toEqual(['Anonymous']);
});

it('tells of a moderator’s hiding with nothing but the id, and of an expiry', async () => {
  const {spot, maya, live} = await street();
  const [hidden, old] = [await maya.postItem(spot), await maya.postItem(spot)];
  await live.next('item.created', ({item}) => item.id === old.id);
  await db.run(sql`update items set hidden = true where id = ${hidden.id}`);
  const {item, to} = await live.next('item.updated');
  expect([item, to]).toEqual([{id: hidden.id, status: 'removed'}, null]);

  await passHours(73);
  expect(await live.next('item.updated')).toMatchObject({
    item: {id: old.id, status: 'expired'},
    from: {expires_at: old.expires_at},
    to: null,
  });
});

it('follows an open detail and the owner’s own items, wherever they are', async () => {
  const {maya, live} = await street();
  const own = await maya.listen();
  const {id} = await maya.postItem(freshSpot());
  live.send({type: 'post.watch', id});
  await live.next('post.watching');
  await maya.post(`/items/${id}/taken`);

  for (const [socket, mine] of [
    [live, false],
    [own, true],
  ]) {
    expect(await socket.next('item.updated')).toMatchObject({
      item: {id, status: 'taken', mine},
      from: null,
      to: null,
    });
  }
});

it('holds a socket to the free limits, also once Pro has lapsed', async () => {
  const {spot, maya, leo, live} = await street();
  const subscribe = {
    type: 'subscribe',
    ...spot,
    radius: 5,
    conditions: ['as_new'],
  };
  live.send(subscribe);
  expect(await live.next('error')).toMatchObject({code: 'pro_required'});

  await leo.post('/dev/pro', {expires_in_seconds: 3600});
  live.send(subscribe);
  await live.next('subscribed');
  await maya.postItem({...spot, title: 'Filtered out'});
  await maya.postItem({...spot, title: 'As new', condition: 'as_new'});
  await live.next('item.created');
  await passHours(2);
  await maya.postItem({...spot, title: 'After the lapse'});
  await live.next('item.created');
  expect(titlesHeard(live)).toEqual(['As new', 'After the lapse']);
});

it('judges a subscribe by the Pro that the user has at that moment', async () => {
  const {spot, leo, live} = await street();
  for (const seconds of [60, 0, 60, 0, 60, 0]) {
    await leo.post('/dev/pro', {expires_in_seconds: seconds});
    live.send({type: 'subscribe', ...spot, radius: 1});
    await live.next(seconds ? 'subscribed' : 'error');
  }
  expect(live.frames.filter(({code}) => code === 'pro_required')).toHaveLength(
    3,
  );
});
