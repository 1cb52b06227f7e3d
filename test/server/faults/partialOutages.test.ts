import sql from 'sql-template-tag';
import {expect, it, vi} from 'vitest';
import {ask} from '../../support/conversations';
import {freshSpot, photoForm, plainImage} from '../../support/fixtures';
import {serverPerFile} from '../../support/serverPerFile';

const CLOSED_ABNORMALLY = 1006;
const {server, db, signUp, signUpAll} = await serverPerFile({
  environment: {LOG_LEVEL: 'silent'},
});

it('delivers messages while APNs is down, and their pushes when it is back', async () => {
  const [maya, tom] = await signUpAll('Maya', 'Tom');
  const item = await maya.postItem(freshSpot());
  const thread = await ask(tom, item);
  const live = await maya.listen();
  const down = vi
    .spyOn(server.pushRecorder, 'send')
    .mockRejectedValue(new Error('No answer'));

  await tom.post(`/threads/${thread.id}/messages`, {body: 'Hello'});
  expect((await live.next('message.created')).message.body).toBe('Hello');
  await expect.poll(() => down.mock.calls.length).toBeGreaterThan(0);
  down.mockRestore();
  await expect
    .poll(maya.pushes, {timeout: 20_000})
    .toMatchObject([{body: 'Hello'}]);
});

it('refuses only uploads while the photo disk is full, and keeps no part of one', async () => {
  const maya = await signUp('Maya');
  const earlier = await maya.uploadPhoto();
  const full = vi
    .spyOn(server.context.photoStore, 'write')
    .mockRejectedValue(new Error('ENOSPC'));

  const answer = await maya.send(
    'POST',
    '/photos',
    photoForm(await plainImage().jpeg().toBuffer()),
  );
  expect([answer.status, answer.body.error.message]).toEqual([
    503,
    expect.stringContaining('Saving photos'),
  ]);
  expect(
    await db.rows(sql`select id from photos where owner_id = ${maya.id}`),
  ).toEqual([{id: earlier.id}]);
  const item = await maya.postItem({...freshSpot(), photo_ids: [earlier.id]});
  expect((await maya.send('GET', item.photos[0].url)).status).toBe(200);
  full.mockRestore();
});

it('drops a socket that has stopped reading, while another hears everything', async () => {
  const spot = freshSpot();
  const [maya, tom] = await signUpAll('Maya', 'Tom');
  const item = await maya.postItem(spot);
  const [stalled, reading] = [await tom.listen(spot), await tom.listen(spot)];
  stalled.socket.on('error', () => {}).pause();

  // Frames far larger than any real one fill the system's buffers quickly.
  const ROUNDS = 40;
  for (let round = 0; round < ROUNDS; round += 1) {
    const title = `Round ${round}`;
    await db.run(
      sql`update items set title = ${title}, description = repeat('x', 500000) where id = ${item.id}`,
    );
    await reading.next('item.updated', frame => frame.item.title === title);
  }
  stalled.socket.resume();
  expect(await stalled.closed).toBe(CLOSED_ABNORMALLY);
  expect(stalled.frames.length).toBeLessThan(ROUNDS);
});
