import {expect, it} from 'vitest';
import {ask} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {signUpAll} = await serverPerFile();

async function giverWithThreePosts() {
  const spot = freshSpot();
  const [giver, finder] = await signUpAll('Gus', 'Fay');
  const post = (title, anonymous) =>
    giver.postItem({...spot, title, anonymous, location_type: 'home'});
  return {
    spot,
    giver,
    finder,
    named: await post('Named', false),
    first: await post('First secret', true),
    second: await post('Second secret', true),
    block: item =>
      finder.post('/blocks', {target_type: 'item', target_id: item.id}),
    async titlesSeen() {
      const {items} = await finder.get('/items', spot);
      expect((await finder.get('/items/map', spot)).total).toBe(items.length);
      return items.map(item => item.title).sort();
    },
    async reserve(item) {
      const {id} = await ask(finder, item, 'Mine?');
      return giver.put(`/threads/${id}/reservation`, {});
    },
  };
}

it('blocking a named person hides no anonymous post', async () => {
  const {spot, giver, finder, named, block, titlesSeen} =
    await giverWithThreePosts();
  await giver.postRequest(spot);
  await block(named);
  expect(await titlesSeen()).toEqual(['First secret', 'Second secret']);
  expect((await finder.get('/requests', spot)).requests).toEqual([]);
});

it('blocking Anonymous hides no other post, even once that one is named', async () => {
  const {giver, finder, first, block, titlesSeen} = await giverWithThreePosts();
  await block(first);
  await giver.patch(`/items/${first.id}`, {anonymous: false});
  expect(await titlesSeen()).toEqual(['Named', 'Second secret']);
  expect((await finder.get('/blocks')).blocks).toMatchObject([
    {person: null, post_title: 'First secret'},
  ]);
});

it('lists a block once, and undoes it', async () => {
  const {finder, named, block, titlesSeen} = await giverWithThreePosts();
  const made = await block(named);
  expect(await block(named)).toEqual(made);
  expect(await finder.get('/blocks')).toEqual({
    blocks: [made],
    next_cursor: null,
  });
  await finder.delete(`/blocks/${made.id}`);
  expect(await titlesSeen()).toHaveLength(3);
});

it('is silent, and ends only the handovers that it hides', async () => {
  const {giver, finder, named, first, block, reserve} =
    await giverWithThreePosts();
  const [hidden, kept] = [await reserve(named), await reserve(first)];
  await block(named);
  const heard = (await finder.pushes()).length;

  await giver.post(`/threads/${hidden.id}/messages`, {body: 'Hello?'});
  expect(await finder.pushes()).toHaveLength(heard);
  expect((await finder.get('/threads')).threads).toMatchObject([{id: kept.id}]);
  expect((await giver.get(`/items/${named.id}`)).reserved).toBe(false);
  expect((await giver.get(`/items/${first.id}`)).reserved).toBe(true);
});

it('doesn’t give an anonymous blocker away by ending their named handovers too', async () => {
  const {giver, finder, named, first, reserve} = await giverWithThreePosts();
  await reserve(named);
  await giver.post(`/threads/${(await reserve(first)).id}/block`);
  expect((await finder.get(`/items/${first.id}`)).reserved).toBe(false);
  expect((await finder.get(`/items/${named.id}`)).reserved).toBe(true);
});
