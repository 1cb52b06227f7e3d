import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import pg from 'pg';
import sql from 'sql-template-tag';
import {expect, it, onTestFinished} from 'vitest';
import {databaseUrlFor} from '../../../dev/server/postgres';
import {createDatabase, createPool} from '../../../server/db/database';
import {createLog} from '../../../server/log';

it('gives a 503 when the link to the database goes silent, and then uses a new one', async () => {
  const url = new URL(databaseUrlFor('postgres'));
  const {host, port} = new pg.Client(url.href);
  const links = [];
  const relay = createServer(link => {
    const database = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    links.push(link);
    pipeline(link, database, link, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', relay.address().port);
  const pool = createPool(url.href, createLog('silent'), {
    statement_timeout: 1000,
  });
  onTestFinished(async () => {
    await pool.end();
    links.forEach(link => link.destroy());
    relay.close();
  });
  const db = createDatabase(pool);

  await expect(
    db.transaction(tx => {
      links.forEach(link => link.unpipe());
      return tx.run(sql`select`);
    }),
  ).rejects.toMatchObject({status: 503});
  expect(await db.run(sql`select`)).toBe(1);
});
