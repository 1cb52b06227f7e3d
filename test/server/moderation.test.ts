import sql, {raw} from 'sql-template-tag';
import {expect, it} from 'vitest';
import {SESSION_ENDED} from '../../contract/live';
import {messagesIn} from '../support/conversations';
import {setScene} from '../support/scene';
import {serverPerFile} from '../support/serverPerFile';

const {db, signUp, passHours} = await serverPerFile();
const setHidden = (table, {id}, hidden = true) =>
  db.run(sql`update ${raw(table)} set hidden = ${hidden} where id = ${id}`);
const statusOf = async (caller, path) =>
  (await caller.send('GET', path)).status;
const report = (by, target_type, {id}, reason) =>
  by.post('/reports', {target_type, target_id: id, reason});
const queued = ({id}) =>
  db.rows(sql`select * from moderation_queue where target_id = ${id}`);

it('queues each kind of record with its text, counting a person once', async () => {
  const {owner, other, stranger, item, event, request, comment, thread} =
    await setScene(signUp);
  await report(other, 'item', item, 'spam');
  await report(other, 'item', item, 'inappropriate');
  await report(stranger, 'item', item, 'unsafe');
  expect(await queued(item)).toMatchObject([
    {
      text: item.title,
      reasons: ['spam', 'unsafe'],
      report_count: 2,
      author_id: owner.id,
      hidden: false,
    },
  ]);

  for (const [by, type, record, text] of [
    [other, 'event', event, event.title],
    [other, 'request', request, request.title],
    [owner, 'comment', comment, comment.body],
    [owner, 'thread', thread, 'Is it free?'],
  ]) {
    await report(by, type, record, 'spam');
    expect(await queued(record)).toMatchObject([
      {target_type: type, text: expect.stringContaining(text)},
    ]);
  }
});

it('queues a thread with all that the reported person typed, though the reporter leaves', async () => {
  const {owner, other, thread} = await setScene(signUp);
  await report(other, 'thread', thread, 'unsafe');
  expect(await queued(thread)).toMatchObject([{text: null, hidden: false}]);

  await owner.put(`/threads/${thread.id}/reservation`, {});
  const {id} = await owner.post(`/threads/${thread.id}/share-address`, {
    address: 'Rude words',
  });
  expect(await queued(thread)).toMatchObject([{text: `${id} Rude words`}]);

  const threat = await owner.post(`/threads/${thread.id}/messages`, {
    body: 'Or else',
  });
  await owner.post(`/threads/${thread.id}/block`);
  await other.delete('/me');
  expect(await queued(thread)).toMatchObject([{text: `${threat.id} Or else`}]);
});

it('takes "already gone" as a Gone report, not the moderator’s', async () => {
  const {other, item} = await setScene(signUp);
  await report(other, 'item', item, 'already_gone');
  expect((await other.get(`/items/${item.id}`)).gone_reports).toBe(1);
  expect(await queued(item)).toEqual([]);
});

it('clears a hidden item from an open map, with its page and photo', async () => {
  const {stranger, spot, item, photo} = await setScene(signUp);
  const live = await stranger.listen(spot);
  expect((await stranger.get('/items/map', spot)).total).toBe(1);
  await setHidden('items', item);

  expect((await stranger.get('/items/map', spot)).total).toBe(0);
  const frame = await live.next(
    'item.updated',
    update => update.item.status === 'removed',
  );
  expect(frame.item).toEqual({id: item.id, status: 'removed'});
  for (const path of [
    `/items/${item.id}`,
    `/share/item/${item.id}`,
    photo.url,
    photo.thumb_url,
  ]) {
    expect(await statusOf(stranger, path)).toBe(404);
  }
});

it('promises the collector no pickup of a hidden item', async () => {
  const {owner, other, item, thread} = await setScene(signUp);
  await owner.put(`/threads/${thread.id}/reservation`, {});
  await setHidden('items', item);
  expect(await other.get(`/threads/${thread.id}`)).toMatchObject({
    post: null,
    reservation: null,
  });
});

it('sends no notice in a hidden user’s name when their reserved item expires', async () => {
  const {owner, other, thread} = await setScene(signUp);
  await owner.put(`${thread.path}/reservation`, {});
  await setHidden('users', owner);

  await passHours(14 * 24);

  expect(await messagesIn(thread, other)).toMatchObject([{mine: true}]);
  expect(await other.pushes()).toMatchObject([{body: 'It’s reserved for you'}]);
});

it('leaves a hidden user’s name out of the block list', async () => {
  const {owner, other, thread} = await setScene(signUp);
  await other.post(`${thread.path}/block`);

  await setHidden('users', owner);

  expect((await other.get('/blocks')).blocks).toMatchObject([
    {person: {display_name: 'Deleted user'}},
  ]);
});

it('signs out a hidden user for good and hides all they wrote, until undone', async () => {
  const {owner, other, spot, item, event, request, thread} =
    await setScene(signUp);
  const theirs = await other.postItem(spot);
  await owner.post(`/items/${theirs.id}/comments`, {body: 'Rude'});
  await owner.post(`/threads/${thread.id}/messages`, {body: 'Ruder'});
  await setHidden('events', event);
  const whatShows = async () => ({
    item: await statusOf(other, `/items/${item.id}`),
    event: await statusOf(other, `/events/${event.id}`),
    request: await statusOf(other, `/requests/${request.id}`),
    comments: (await other.get(`/items/${theirs.id}/comments`)).total,
    unread: (await other.get('/threads')).unread_count,
  });

  const live = await owner.listen();
  await setHidden('users', owner);
  expect(await statusOf(owner, '/me')).toBe(401);
  expect(await live.closed).toBe(SESSION_ENDED);
  await expect(signUp('Again', {subject: owner.subject})).rejects.toThrow(
    'account_suspended',
  );
  expect(await whatShows()).toEqual({
    item: 404,
    event: 404,
    request: 404,
    comments: 0,
    unread: 0,
  });

  await setHidden('users', owner, false);
  expect(await whatShows()).toEqual({
    item: 200,
    event: 404,
    request: 200,
    comments: 1,
    unread: 1,
  });
});
