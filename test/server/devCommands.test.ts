import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {afterAll, expect, it, onTestFinished} from 'vitest';
import {dropDatabase, throwawayDatabaseUrl} from '../../dev/server/postgres';
import {LOCATIONS} from '../../dev/town/plan';
import {createCaller} from '../support/caller';

const DEV = ['--import', 'tsx', 'dev/main.ts'];
const EMPTY_SERVER = ['--import', 'tsx', 'dev/server/main.ts', '--empty'];

const databaseUrl = throwawayDatabaseUrl();
const directory = await mkdtemp(path.join(tmpdir(), 'kerbfind-'));
afterAll(async () => {
  await dropDatabase(databaseUrl);
  await rm(directory, {recursive: true});
});

const withSettings = settings => ({
  env: {
    ...process.env,
    PORT: '0',
    DATABASE_URL: databaseUrl,
    PHOTO_DIR: directory,
    ...settings,
  },
});

async function adviceFrom(command, settings) {
  const failure = await promisify(execFile)(
    process.execPath,
    command,
    withSettings(settings),
  ).catch(error => error);
  expect(failure.code).toBe(1);
  return failure.stderr.trim();
}

async function listenOnAFreePort(onConnection?) {
  const listener = createServer(onConnection).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close());
  return listener.address().port;
}

/** The URL of a PostgreSQL that answers every client with one error. */
async function refusingPostgres(code, message) {
  const fields = Buffer.from(`SFATAL\0C${code}\0M${message}\0\0`);
  const header = Buffer.from('E0000');
  header.writeInt32BE(fields.length + 4, 1);
  const port = await listenOnAFreePort(socket =>
    socket.once('data', () => socket.end(Buffer.concat([header, fields]))),
  );
  return `postgresql://sam@127.0.0.1:${port}/kerbfind?sslmode=disable`;
}

it('npm run dev says how to start PostgreSQL when it is absent', async () => {
  const DATABASE_URL = `postgresql:///kerbfind?host=${directory}`;
  expect(await adviceFrom(DEV, {DATABASE_URL})).toMatch(
    /^PostgreSQL doesn’t answer .* start it with: .*postgresql.*$/,
  );
});

it.for([
  ['28000', 'role "sam" does not exist', /^.*createuser --createdb sam$/],
  ['28P01', 'password authentication failed', /^.*export DATABASE_URL=\S+$/],
])(
  'PostgreSQL’s refusal %s is answered with what to type',
  async ([code, message, advice]) => {
    const DATABASE_URL = await refusingPostgres(code, message);
    expect(await adviceFrom(EMPTY_SERVER, {DATABASE_URL})).toMatch(advice);
  },
);

it('a taken port is answered with another to try', async () => {
  const port = await listenOnAFreePort();
  expect(await adviceFrom(EMPTY_SERVER, {PORT: port})).toMatch(
    new RegExp(`^Port ${port} .* PORT=${port + 1} .*$`),
  );
});

it('--empty serves with no demo data, and stops cleanly', async () => {
  const server = spawn(process.execPath, EMPTY_SERVER, withSettings({}));
  onTestFinished(() => server.kill());
  const [greeting] = await once(server.stdout, 'data');
  const [url] = String(greeting).match(/http:\/\/127\.0\.0\.1:\d+/);

  const visitor = createCaller(url);
  const identity = {provider: 'apple', subject: 'maya'};
  const {token} = await visitor.post(
    '/auth/apple',
    await visitor.post('/dev/identity', identity),
  );
  const {items} = await createCaller(url, token).get(
    '/items',
    LOCATIONS.ashvaneStreet,
  );
  expect(items).toEqual([]);

  server.kill('SIGINT');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
