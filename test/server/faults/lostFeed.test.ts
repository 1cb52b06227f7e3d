import pg from 'pg';
import sql from 'sql-template-tag';
import {expect, it, onTestFinished} from 'vitest';
import {databaseUrlFor} from '../../../dev/server/postgres';
import {freshSpot} from '../../support/fixtures';
import {serverPerFile} from '../../support/serverPerFile';

const {server, db, signUp} = await serverPerFile({
  environment: {LOG_LEVEL: 'silent'},
});

it('answers from the database, not its caches, while it can’t hear of changes', async () => {
  const spot = freshSpot();
  const [maya, tom] = [await signUp('Maya'), await signUp('Tom')];
  const titles = async () =>
    (await tom.get('/items/map', spot)).pins.map(pin => pin.title).sort();
  const first = await maya.postItem({...spot, title: 'Armchair'});
  expect(await titles()).toEqual(['Armchair']);

  // With the pool's connections all open, the listening one is cut and can't come back.
  await Promise.all(Array.from({length: 10}, () => db.run(sql`select`)));
  const {database} = new pg.Client(server.context.settings.DATABASE_URL);
  const admin = new pg.Client(databaseUrlFor('postgres'));
  await admin.connect();
  onTestFinished(() => admin.end());
  await admin.query(`alter database ${database} allow_connections false`);
  await admin.query(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = $1 and application_name = 'kerbfind changes'`,
    [database],
  );

  await maya.postItem({...spot, title: 'Bookcase'});
  await maya.patch(`/items/${first.id}`, {title: 'Sofa'});
  expect(await titles()).toEqual(['Bookcase', 'Sofa']);
  await tom.post('/auth/sign-out');
  expect((await tom.send('GET', '/me')).status).toBe(401);
});
