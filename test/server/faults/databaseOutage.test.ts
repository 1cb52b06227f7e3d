import pg from 'pg';
import sql from 'sql-template-tag';
import {expect, it, onTestFinished, vi} from 'vitest';
import {databaseUrlFor} from '../../../dev/server/postgres';
import {freshSpot, itemFields} from '../../support/fixtures';
import {serverPerFile} from '../../support/serverPerFile';

const SERVICE_RESTART = 1012;
const send = vi.fn(async (_token, _message) => 'sent');
const {server, db, visitor, signUpAll} = await serverPerFile({
  environment: {LOG_LEVEL: 'silent'},
  adapters: {pushSender: {send}},
});

async function controlDatabase() {
  const {database} = new pg.Client(server.context.settings.DATABASE_URL);
  const admin = new pg.Client(databaseUrlFor('postgres'));
  await admin.connect();
  onTestFinished(() => admin.end());
  const allow = allowed =>
    admin.query(`alter database ${database} allow_connections ${allowed}`);
  return {
    restore: () => allow(true),
    async cut(application = '%') {
      await allow(false);
      await admin.query(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = $1 and usename = current_user and application_name like $2`,
        [database, application],
      );
    },
  };
}

it('answers 503 while the database is cut off, then carries on with sockets and jobs', async () => {
  const database = await controlDatabase();
  const spot = freshSpot();
  const [maya, tom] = await signUpAll('Maya', 'Tom');
  const item = await maya.postItem(spot);
  const comment = body => tom.post(`/items/${item.id}/comments`, {body});
  const before = await tom.listen(spot);
  await tom.get('/items/map', spot);

  // The worst moment: a job has run, and its outcome is not yet recorded.
  let finishPush;
  send.mockImplementationOnce(
    () => new Promise(resolve => (finishPush = resolve)),
  );
  await comment('Before');
  await expect.poll(() => finishPush).toBeDefined();
  await database.cut();
  finishPush('sent');

  for (const answer of [
    await visitor.send('GET', '/healthz'),
    await tom.send('GET', `/items/map?${new URLSearchParams(spot)}`),
    await tom.send('POST', '/items', itemFields(spot)),
  ]) {
    expect([answer.status, answer.body.error.code]).toEqual([
      503,
      'unavailable',
    ]);
  }

  await database.restore();
  // Closing is how an app learns that it must refetch.
  expect(await before.closed).toBe(SERVICE_RESTART);
  const after = await tom.listen(spot);
  const next = await maya.postItem(spot);
  expect((await after.next('item.created')).item.id).toBe(next.id);
  expect((await tom.get('/items/map', spot)).total).toBe(2);

  await comment('After');
  await expect
    .poll(() => send.mock.calls.map(([, push]) => push.body))
    .toEqual(['Before', 'After']);
});

it('answers from the database, not its caches, while it can’t hear of changes', async () => {
  const database = await controlDatabase();
  const spot = freshSpot();
  const [maya, tom] = await signUpAll('Maya', 'Tom');
  const titles = async () =>
    (await tom.get('/items/map', spot)).pins.map(pin => pin.title).sort();
  const first = await maya.postItem({...spot, title: 'Armchair'});
  expect(await titles()).toEqual(['Armchair']);

  // With the pool's connections all open, the listening one is cut and can't come back.
  await Promise.all(Array.from({length: 10}, () => db.run(sql`select`)));
  await database.cut('kerbfind changes');

  await maya.postItem({...spot, title: 'Bookcase'});
  await maya.patch(`/items/${first.id}`, {title: 'Sofa'});
  expect(await titles()).toEqual(['Bookcase', 'Sofa']);
  await tom.post('/auth/sign-out');
  expect((await tom.send('GET', '/me')).status).toBe(401);
});
