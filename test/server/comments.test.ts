import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {expect, it, vi} from 'vitest';
import {freshSpot} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, db, signUpAll} = await serverPerFile();

async function scene(fields = {}) {
  const [maya, tom, leo] = await signUpAll('Maya', 'Tom', 'Leo');
  const item = await maya.postItem({...freshSpot(), ...fields});
  const path = `/items/${item.id}/comments`;
  return {maya, tom, leo, item, path};
}

it('reaches the owner and whoever is watching or nearby, even with messages off', async () => {
  const {maya, tom, leo, item, path} = await scene({
    allow_messages: false,
  });
  const sockets = [
    await maya.listen(),
    await leo.watch(item),
    await leo.listen(item),
  ];
  const comment = await tom.post(path, {body: ' Is it still there? '});

  expect(comment).toMatchObject({body: 'Is it still there?', mine: true});
  for (const live of sockets) {
    expect((await live.next('comment.created')).comment).toEqual({
      ...comment,
      mine: false,
    });
  }
  expect(await maya.pushes()).toMatchObject([
    {
      title: `Tom commented on “${item.title}”`,
      data: {type: 'item', id: item.id, part: 'comments'},
    },
  ]);
});

it('tags an anonymous giver’s answer, and names nobody', async () => {
  const {maya, tom, item, path} = await scene({anonymous: true});
  const live = await tom.watch(item);
  await tom.post(path, {body: 'Still there?'});
  await maya.post(path, {body: 'Yes'});
  await live.next('comment.created', ({comment}) => comment.by_owner);

  const [page, pushes] = [await tom.get(path), await tom.pushes()];
  expect(page.comments[0]).toMatchObject({author: null, by_owner: true});
  expect(pushes[0].title).toMatch(/^Anonymous replied/);
  expect(JSON.stringify([page, pushes, live.frames])).not.toMatch(
    new RegExp(`Maya|${maya.id}`),
  );
});

it('pushes the giver’s answers to those who asked since the answer before', async () => {
  const {maya, tom, leo, path} = await scene();
  for (const [author, body] of [
    [tom, 'How tall?'],
    [maya, 'A metre'],
    [leo, 'Is it oak?'],
    [maya, 'Pine'],
    [maya, 'Stained pine'],
  ]) {
    await author.post(path, {body});
  }
  const pushed = async who => (await who.pushes()).map(({body}) => body).sort();
  expect(await pushed(tom)).toEqual(['A metre']);
  expect(await pushed(leo)).toEqual(['Pine', 'Stained pine']);
});

it('takes 300 characters as people see them, and not 301', async () => {
  const {tom, path} = await scene();
  const write = count => tom.send('POST', path, {body: '👍🏽'.repeat(count)});
  expect((await write(300)).status).toBe(200);
  expect((await write(301)).body.error.fields).toEqual({
    body: 'Keep the comment to 300 characters.',
  });
});

it('is made once per key, and no more once the item is taken', async () => {
  const {maya, tom, item, path} = await scene();
  const write = key =>
    tom.send('POST', path, {body: 'Hi'}, {'Idempotency-Key': key});
  const first = await write('one');
  await maya.post(`/items/${item.id}/taken`);
  expect((await write('one')).body.id).toBe(first.body.id);
  expect((await write('two')).status).toBe(409);
  expect((await tom.get(path)).total).toBe(1);
});

it('pages newest first, in order within one millisecond', async () => {
  const {tom, path} = await scene();
  const stopped = vi
    .spyOn(server.clock, 'now')
    .mockReturnValue(server.clock.now());
  const bodies = range(35).map(String);
  for (const body of bodies) {
    await tom.post(path, {body});
  }
  stopped.mockRestore();
  const listed = await tom.getAll(path);
  expect(listed.map(({body}) => body).reverse()).toEqual(bodies);
});

it('is removed by its author, the post’s owner or a moderator, and nobody else', async () => {
  const {maya, tom, leo, item, path} = await scene();
  const live = await leo.watch(item);
  for (const remove of [
    id => tom.delete(`/comments/${id}`),
    id => maya.delete(`/comments/${id}`),
    id => db.run(sql`update comments set hidden = true where id = ${id}`),
  ]) {
    const {id} = await tom.post(path, {body: 'Rude'});
    expect((await leo.send('DELETE', `/comments/${id}`)).status).toBe(403);
    await remove(id);
    await live.next('comment.removed', frame => frame.id === id);
    expect(await leo.get(path)).toMatchObject({comments: [], total: 0});
  }
});
