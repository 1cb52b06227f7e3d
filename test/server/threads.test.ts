import {range} from 'es-toolkit';
import sql, {raw} from 'sql-template-tag';
import {describe, expect, it, vi} from 'vitest';
import {ask, messagesIn, say} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, db, signUp, signUpAll, passHours} = await serverPerFile();

async function scene(fields = {}) {
  const [maya, tom] = await signUpAll('Maya', 'Tom');
  const item = await maya.postItem({...freshSpot(), ...fields});
  return {maya, tom, item};
}

const tryOpening = (asker, item) =>
  asker.send('POST', '/threads', {parent_type: 'item', parent_id: item.id});
const trySaying = (sender, thread, body = 'Hello?', headers?) =>
  sender.send('POST', `${thread.path}/messages`, {body}, headers);

describe('a thread', () => {
  it('is one per post and asker, and is listed once it has a message', async () => {
    const {maya, tom, item} = await scene();
    const opened = await Promise.all(range(5).map(() => ask(tom, item)));
    expect(new Set(opened.map(({id}) => id)).size).toBe(1);
    expect((await maya.get('/threads')).threads).toEqual([]);

    await say(tom, opened[0], 'Is this still available?');
    expect(await maya.get('/threads')).toMatchObject({
      unread_count: 1,
      threads: [
        {
          mine: true,
          person: {display_name: 'Tom'},
          post: {title: item.title, state: 'open'},
          last_message: {body: 'Is this still available?', mine: false},
        },
      ],
    });
  });

  it('is not for the poster alone, nor for a third person', async () => {
    const {maya, tom, item} = await scene();
    const thread = await ask(tom, item, 'Hello');
    const leo = await signUp('Leo');
    expect((await tryOpening(maya, item)).status).toBe(403);
    expect((await leo.send('GET', `${thread.path}/messages`)).status).toBe(404);
    expect((await trySaying(leo, thread)).status).toBe(404);
    expect((await leo.send('GET', `/items/${item.id}/threads`)).status).toBe(
      403,
    );
  });

  it('carries on after its post ends, but none starts', async () => {
    const {maya, tom, item} = await scene();
    const [leo, isla] = await signUpAll('Leo', 'Isla');
    const started = await ask(tom, item, 'Hello');
    const unstarted = await ask(leo, item);
    await maya.post(`/items/${item.id}/taken`);

    expect((await tryOpening(tom, item)).body.post.state).toBe('taken');
    expect((await trySaying(tom, started)).status).toBe(200);
    expect((await trySaying(leo, unstarted)).status).toBe(409);
    expect((await tryOpening(isla, item)).status).toBe(409);
  });

  it('shows nothing of a post that was deleted', async () => {
    const {maya, tom, item} = await scene();
    const thread = await ask(tom, item, 'Hello');
    await maya.delete(`/items/${item.id}`);
    expect((await tom.get(thread.path)).post).toBeNull();
    expect(await messagesIn(thread, tom)).toHaveLength(1);
  });

  it('pages through the inbox by latest message, and askers in the order they asked', async () => {
    const {maya, item} = await scene();
    const askers = await Promise.all(range(33).map(n => signUp(`Asker ${n}`)));
    const threads = [];
    for (const asker of askers) {
      threads.push(await ask(asker, item, 'Me please'));
    }
    await say(maya, threads[0], 'You were first');
    const ids = threads.map(({id}) => id);
    const idsAt = async path => (await maya.getAll(path)).map(({id}) => id);

    expect(await idsAt(`/items/${item.id}/threads`)).toEqual(ids);
    expect(await idsAt('/threads')).toEqual([
      ids[0],
      ...ids.slice(1).reverse(),
    ]);
  });
});

describe('message permission', () => {
  const refusal = {status: 403, body: {error: {code: 'messaging_off'}}};

  it('refuses a thread while messages are off, and leaves none behind', async () => {
    const {tom, item} = await scene({allow_messages: false});
    expect(await tryOpening(tom, item)).toMatchObject(refusal);
    expect(
      await db.rows(sql`select id from threads where parent_id = ${item.id}`),
    ).toEqual([]);
  });

  it('lets only the threads that the owner wrote in carry on', async () => {
    const {maya, tom, item} = await scene();
    const leo = await signUp('Leo');
    const answered = await ask(tom, item, 'Hello');
    const unanswered = await ask(leo, item, 'Hello');
    await say(maya, answered, 'Come at 10');
    await maya.patch(`/items/${item.id}`, {allow_messages: false});

    expect((await trySaying(tom, answered)).status).toBe(200);
    expect(await trySaying(leo, unanswered)).toMatchObject(refusal);
    expect(await tryOpening(leo, item)).toMatchObject(refusal);
    expect(await messagesIn(unanswered, leo)).toHaveLength(1);

    await say(maya, unanswered, 'You’re next');
    expect((await trySaying(leo, unanswered)).status).toBe(200);
  });

  it('tells an open thread when messages go off and on again', async () => {
    const {maya, tom, item} = await scene();
    const thread = await ask(tom, item, 'Hello');
    const live = await tom.listen();
    await maya.patch(`/items/${item.id}`, {allow_messages: false});
    await live.next('thread.updated', frame => frame.thread.read_only);
    await maya.patch(`/items/${item.id}`, {allow_messages: true});
    await live.next('thread.updated', frame => !frame.thread.read_only);
    expect((await trySaying(tom, thread)).status).toBe(200);
  });

  it('is not given back by a notice that went to every asker', async () => {
    const {maya, tom, item} = await scene();
    const thread = await ask(tom, item, 'Hello');
    await maya.patch(`/items/${item.id}`, {allow_messages: false});
    await maya.post(`/items/${item.id}/taken`);
    expect(await trySaying(tom, thread)).toMatchObject(refusal);
  });
});

describe('a message', () => {
  it('arrives live, with the badge and a push, and is then seen to be read', async () => {
    const {maya, tom, item} = await scene();
    const [mayaLive, tomLive] = [await maya.listen(), await tom.listen()];
    const thread = await ask(tom, item, 'Still there?');

    expect((await mayaLive.next('message.created')).message).toMatchObject({
      body: 'Still there?',
      mine: false,
      sender: {display_name: 'Tom'},
    });
    expect((await mayaLive.next('unread.updated')).unread_count).toBe(1);
    expect(await maya.pushes()).toMatchObject([
      {
        title: `Tom · ${item.title}`,
        body: 'Still there?',
        data: {type: 'thread', id: thread.id},
      },
    ]);
    expect(await tom.pushes()).toEqual([]);

    await maya.post(`${thread.path}/read`);
    const {read_at} = await tomLive.next('thread.read');
    expect((await mayaLive.next('unread.updated')).unread_count).toBe(0);
    expect(await messagesIn(thread, tom)).toMatchObject([{read_at}]);
  });

  it('names nobody when its sender is anonymous', async () => {
    const {maya, tom, item} = await scene({
      anonymous: true,
      location_type: 'home',
    });
    const live = await tom.listen();
    const thread = await ask(tom, item, 'Hello');
    await say(maya, thread, 'It’s yours');
    await maya.put(`${thread.path}/reservation`, {});
    await maya.post(`/items/${item.id}/taken`);
    await live.next('message.created', ({message}) => message.kind === 'taken');

    const pushes = await tom.pushes();
    const received = JSON.stringify([
      live.frames,
      pushes,
      await tom.get('/threads'),
      await messagesIn(thread, tom),
    ]);
    expect(received).not.toMatch(new RegExp(`Maya|${maya.id}|${tom.id}`));
    expect(pushes.map(({title}) => title)).toEqual(
      Array(3).fill(`Anonymous · ${item.title}`),
    );
  });

  it('is sent once however often its key is, and only its sender sees the key', async () => {
    const {maya, tom, item} = await scene();
    const thread = await ask(tom, item);
    const tries = await Promise.all(
      range(4).map(() =>
        trySaying(tom, thread, 'Hi', {'Idempotency-Key': 'k1'}),
      ),
    );
    expect(tries.map(({body}) => body.send_key)).toEqual(Array(4).fill('k1'));
    expect(await messagesIn(thread, maya)).toMatchObject([{send_key: null}]);
    expect(await maya.pushes()).toHaveLength(1);
  });

  it.each([
    ['1000 characters as people see them', '👍🏽'.repeat(1000), 200],
    ['1001 characters', '👍🏽'.repeat(1001), 400],
    ['spaces', '   ', 400],
    ['a number', 7, 400],
  ])('of %s is judged by its length', async (_name, body, status) => {
    const {tom, item} = await scene();
    expect((await trySaying(tom, await ask(tom, item), body)).status).toBe(
      status,
    );
  });

  it('keeps its order within one millisecond, and stops at 60 a minute with comments', async () => {
    const {maya, tom, item} = await scene();
    const thread = await ask(tom, item);
    const stopped = vi
      .spyOn(server.clock, 'now')
      .mockReturnValue(server.clock.now());
    const bodies = range(59).map(String);
    for (const body of bodies) {
      await say(tom, thread, body);
    }
    await tom.post(`/items/${item.id}/comments`, {body: 'Sixtieth'});
    const refused = await trySaying(tom, thread);
    stopped.mockRestore();

    expect(refused.status).toBe(429);
    expect(refused.body.error.message).toContain('60 comments and messages');
    const listed = await maya.getAll(`${thread.path}/messages`);
    expect(listed.map(({body}) => body).reverse()).toEqual(bodies);
    await passHours(1 / 59);
    expect((await trySaying(tom, thread)).status).toBe(200);
  });

  it.each(['hidden', 'author_hidden'])(
    'leaves the thread and the badge while %s is set',
    async column => {
      const {maya, tom, item} = await scene();
      const live = await maya.listen();
      const thread = await ask(tom, item);
      const {id} = await say(tom, thread, 'Buy my pills');
      await live.next('unread.updated', frame => frame.unread_count === 1);
      const hide = value =>
        db.run(
          sql`update messages set ${raw(column)} = ${value} where id = ${id}`,
        );

      await hide(true);
      expect(await live.next('message.removed')).toMatchObject({id});
      expect((await live.next('unread.updated')).unread_count).toBe(0);
      expect(await maya.get('/threads')).toMatchObject({
        threads: [],
        unread_count: 0,
      });
      expect(await messagesIn(thread, maya)).toEqual([]);

      await hide(false);
      expect((await live.next('message.updated')).message.id).toBe(id);
      expect((await live.next('unread.updated')).unread_count).toBe(1);
    },
  );
});

it('tells an owner nothing of someone who opened a thread and never wrote', async () => {
  const {maya, tom, item} = await scene();
  await ask(tom, item);
  const live = await maya.listen();

  await maya.patch(`/items/${item.id}`, {title: 'Oak chair'});
  await live.next('item.updated');
  await ask(await signUp('Leo'), item, 'Me please');
  await live.next('unread.updated');

  expect(JSON.stringify(live.frames)).not.toContain('Tom');
});
