import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {SESSION_ENDED} from '../../../contract/live';
import {settleJobs} from '../../../dev/server/settle';
import {notify} from '../../../server/features/push/service';
import {createCaller} from '../../support/caller';
import {ask} from '../../support/conversations';
import {freshSpot, itemFields} from '../../support/fixtures';
import {serverPerFile} from '../../support/serverPerFile';
import {startServerProcess} from '../../support/serverProcess';

const {server, db, signUp, signUpAll, passHours} = await serverPerFile();
const {settings} = server.context;

it('carries posts, messages and sign-outs between two processes, and runs each job once', async () => {
  const second = await startServerProcess(settings);
  const spot = freshSpot();
  const [maya, tom] = await signUpAll('Maya', 'Tom');
  const [mayaThere, tomThere] = [maya, tom].map(({token}) =>
    createCaller(second.url, token),
  );
  const live = await tom.listen(spot);
  expect((await tom.get('/items/map', spot)).total).toBe(0);

  const item = await mayaThere.post('/items', itemFields(spot));
  expect((await tom.get('/items/map', spot)).total).toBe(1);
  expect((await live.next('item.created')).item.id).toBe(item.id);

  const thread = await ask(tom, item);
  const bodies = Array.from(
    {length: 12},
    (_, index) => `Message ${10 + index}`,
  );
  for (const body of bodies) {
    await tomThere.post(`/threads/${thread.id}/messages`, {body});
    await live.next('message.created', ({message}) => message.body === body);
  }
  // Both processes find the item about to expire.
  await passHours(67);
  await tomThere.post('/dev/clock', {advance_seconds: 0});
  const pushes = [
    ...(await maya.pushes()),
    ...(await tomThere.get('/dev/pushes')).pushes,
  ];
  const about = type => pushes.filter(push => push.data.type === type);
  expect(
    about('thread')
      .map(push => push.body)
      .sort(),
  ).toEqual(bodies);
  expect(about('item')).toHaveLength(1);

  await tomThere.post('/auth/sign-out');
  expect((await tom.send('GET', '/me')).status).toBe(401);
  expect(await live.closed).toBe(SESSION_ENDED);
});

it('keeps what a killed process acknowledged, and shows no half post', async () => {
  const doomed = await startServerProcess(settings);
  const spot = freshSpot();
  const maya = await signUp('Maya');
  const there = createCaller(doomed.url, maya.token);
  const titles = async () =>
    (await maya.get('/items', spot)).items.map(item => item.title).sort();
  await there.post('/items', itemFields({...spot, title: 'Acknowledged'}));

  const photo = await maya.uploadPhoto();
  const fields = itemFields({
    ...spot,
    title: 'Interrupted',
    photo_ids: [photo.id],
  });
  const post = caller =>
    caller.post('/items', fields, {'Idempotency-Key': 'draft'});
  await db.transaction(async tx => {
    // Stops the post at its last write, with the rest of its transaction done.
    await tx.run(sql`lock graphile_worker._private_jobs in share mode`);
    const outcome = post(there).catch(() => 'cut off');
    await expect
      .poll(() =>
        db.run(sql`
          select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock' and backend_xid is not null`),
      )
      .toBeGreaterThan(0);
    await doomed.kill();
    expect(await outcome).toBe('cut off');
  });
  expect(await titles()).toEqual(['Acknowledged']);

  expect((await post(maya)).photos).toEqual([photo]);
  expect(await titles()).toEqual(['Acknowledged', 'Interrupted']);
});

it('sends a push that a killed process had taken from the queue', async () => {
  const maya = await signUp('Maya');
  await db.transaction(async tx => {
    await notify(tx, [maya.id], {
      title: 'Rescued',
      body: '',
      data: {type: 'item', id: maya.id},
    });
    await tx.run(sql`
      update graphile_worker._private_jobs
      set locked_by = 'killed', locked_at = now() - interval '3 minutes'`);
  });
  await server.sweepNow();
  await settleJobs(db);
  expect(await maya.pushes()).toMatchObject([{title: 'Rescued'}]);
});
