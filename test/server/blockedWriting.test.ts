import {expect, it} from 'vitest';
import {ask, messagesIn, say} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {signUpAll} = await serverPerFile();

const people = () => signUpAll('Maya', 'Tom', 'Leo');
const block = (blocker, target_type, {id}) =>
  blocker.post('/blocks', {target_type, target_id: id});

it('lets a blocked person write, while the blocker hears none of it', async () => {
  const [maya, tom, leo] = await people();
  const item = await maya.postItem(freshSpot());
  const thread = await ask(tom, item, 'Before');
  const live = await maya.listen();
  await maya.post(`${thread.path}/block`);
  await live.next('unread.updated', frame => frame.unread_count === 0);

  await say(tom, thread, 'Pest');
  await ask(leo, item, 'After');
  await live.next('message.created', ({message}) => message.body === 'After');
  const inbox = await maya.get('/threads');
  expect(inbox.unread_count).toBe(1);
  expect(
    JSON.stringify([live.frames, inbox, await maya.pushes()]),
  ).not.toContain('Pest');
  expect((await maya.send('POST', `${thread.path}/read`)).status).toBe(404);
  expect(await messagesIn(thread, tom)).toMatchObject([
    {read_at: null},
    {read_at: null},
  ]);
});

it('folds a blocked person’s comment on the blocker’s post, and leaves it out elsewhere', async () => {
  const [maya, tom, leo] = await people();
  const [hers, leos] = await Promise.all(
    [maya, leo].map(
      async user => `/items/${(await user.postItem(freshSpot())).id}/comments`,
    ),
  );
  await block(maya, 'comment', await tom.post(leos, {body: 'Pest'}));
  await tom.post(hers, {body: 'Pest'});

  expect((await maya.get(hers)).comments).toMatchObject([{folded: true}]);
  expect(await maya.get(leos)).toMatchObject({comments: [], total: 0});
  expect(await maya.pushes()).toEqual([]);
  expect((await tom.get(hers)).comments).toMatchObject([{folded: false}]);
});

it('keeps an anonymous giver audible to someone who blocked them by name', async () => {
  const [maya, tom] = await people();
  const item = await maya.postItem({...freshSpot(), anonymous: true});
  const comments = `/items/${item.id}/comments`;
  await block(tom, 'item', await maya.postItem(freshSpot()));
  await tom.post(comments, {body: 'Still there?'});
  await maya.post(comments, {body: 'Yes'});
  await say(maya, await ask(tom, item, 'Me please'), 'It’s yours');

  expect((await tom.get(comments)).total).toBe(2);
  expect(await tom.get('/threads')).toMatchObject({
    threads: [{person: null}],
    unread_count: 1,
  });
  expect(await tom.pushes()).toHaveLength(2);
});

it('silences Anonymous on that one post only', async () => {
  const [maya, tom] = await people();
  const named = await maya.postItem(freshSpot());
  const anonymous = await maya.postItem({...freshSpot(), anonymous: true});
  const [kept, blocked] = [
    await ask(tom, named, 'Hi'),
    await ask(tom, anonymous, 'Hi'),
  ];
  await tom.post(`/items/${anonymous.id}/comments`, {body: 'Still there?'});
  await tom.post(`${blocked.path}/block`);
  await maya.post(`/items/${anonymous.id}/comments`, {body: 'Unheard'});
  await say(maya, blocked, 'Unheard');
  await say(maya, kept, 'Heard');

  expect(await tom.get('/threads')).toMatchObject({
    threads: [{id: kept.id}],
    unread_count: 1,
  });
  expect(await tom.pushes()).toMatchObject([{body: 'Heard'}]);
});

it('keeps a blocked person’s messages away after they delete their account', async () => {
  const [maya, tom] = await people();
  const thread = await ask(tom, await maya.postItem(freshSpot()), 'Hello');
  await maya.post(`${thread.path}/block`);
  await say(tom, thread, 'Pest');
  await tom.delete('/me');

  expect(await maya.get('/threads')).toMatchObject({
    threads: [],
    unread_count: 0,
  });
});
