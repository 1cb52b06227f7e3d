import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {parseEnv, promisify} from 'node:util';
import {afterAll, expect, it, onTestFinished} from 'vitest';
import {
  dropDatabase,
  ensureDatabase,
  throwawayDatabaseUrl,
} from '../../dev/server/postgres';
import {devRoutes} from '../../dev/server/routes';
import {productionSettingsSchema} from '../../server/productionSettings';
import {createCaller} from '../support/caller';
import {openLiveSocket} from '../support/liveSocket';
import {buildForProduction} from '../support/productionInstall';
import {serverPerFile} from '../support/serverPerFile';
import {firstPeriod} from '../support/storePeriods';

const SERVICE_RESTART = 1012;

const {root, settings, start, remove} = await buildForProduction();
afterAll(remove);
const example = parseEnv(await readFile('.env.example', 'utf8'));

// Nobody can sign in to production here, so a dev server on its database makes the accounts.
const dev = await serverPerFile();
const shared = {
  ...settings,
  DATABASE_URL: dev.server.context.settings.DATABASE_URL,
};

it('lists every setting in .env.example', () => {
  expect(Object.keys(example).sort()).toEqual(
    Object.keys(productionSettingsSchema.shape).sort(),
  );
});

it('names every missing setting, and refuses to start', async () => {
  const server = start({});
  const blanks = Object.keys(example).filter(name => !example[name]);
  expect(await server.exitCode).toBe(1);
  expect(server.lines().sort()).toEqual(
    blanks.map(name => `${name} is not set.`).sort(),
  );
});

it('names every wrong setting', async () => {
  const wrong = {
    APNS_ENVIRONMENT: 'staging',
    APNS_KEY_FILE: 'root.cer',
    APPLE_ROOT_CERTIFICATE_FILE: 'nowhere.cer',
    APP_APPLE_ID: 'app.kerbfind',
    PHOTO_DIR: 'key.p8/photos',
    TRUSTED_PROXIES: 'true',
  };
  const server = start({...shared, ...wrong});
  expect(await server.exitCode).toBe(1);
  expect(
    server
      .lines()
      .map(line => line.split(':')[0])
      .sort(),
  ).toEqual(Object.keys(wrong));
});

it('migrates a new database when two start together', async () => {
  const DATABASE_URL = throwawayDatabaseUrl();
  await ensureDatabase(DATABASE_URL);
  onTestFinished(() => dropDatabase(DATABASE_URL));

  for (const server of [1, 2].map(() => start({...settings, DATABASE_URL}))) {
    const visitor = createCaller(await server.listening(), 'no-such-session');
    expect((await visitor.send('GET', '/healthz')).status).toBe(204);
    expect((await visitor.send('GET', '/me')).status).toBe(401);
  }
});

it('serves the API and its pages, with no dev route and no trust in the stand-in store', async () => {
  const {id, token} = await dev.signUp('Maya');
  const maya = createCaller(await start(shared).listening(), token);
  expect((await maya.get('/me')).display_name).toBe('Maya');
  expect(String((await maya.send('GET', '/privacy')).bytes)).toContain(
    settings.OPERATOR_NAME,
  );

  for (const {method, path} of devRoutes(dev.server, dev.server.sweepNow)) {
    expect((await maya.send(method, path)).status, path).toBe(404);
  }
  const signed_transaction = await dev.server.store.signTransaction(
    firstPeriod({id}, Date.now()),
  );
  expect(
    (await maya.send('POST', '/me/subscription', {signed_transaction})).status,
  ).toBe(400);
});

it('drains on SIGTERM: it finishes a call under way, and takes no new one', async () => {
  const {token} = await dev.signUp('Maya');
  const server = start(shared);
  const url = await server.listening();
  const live = await openLiveSocket(url);
  live.send({type: 'auth', token});
  await live.next('ready');
  const slowCall = request(`${url}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(slowCall, 'continue');

  server.terminate();
  expect(await live.closed).toBe(SERVICE_RESTART);
  await expect(fetch(`${url}/healthz`)).rejects.toThrow('fetch failed');

  slowCall.end(JSON.stringify({display_name: 'Maya R'}));
  const [answer] = await once(slowCall, 'response');
  expect(await json(answer)).toMatchObject({display_name: 'Maya R'});
  expect(await server.exitCode).toBe(0);
});

it('carries the address importer', async () => {
  await writeFile(
    `${root}/addresses.csv`,
    'LON,LAT,NUMBER,STREET,CITY\n151.2,-33.9,27,Ashvane St,Wrenmoor\n',
  );
  await promisify(execFile)(
    'node',
    ['dist/importPlaces.js', `${root}/addresses.csv`],
    {cwd: root, env: {...process.env, ...shared}},
  );
  const maya = await dev.signUp('Maya');
  expect(
    (await maya.patch('/me', {home_lat: -33.9, home_lng: 151.2})).home_suburb,
  ).toBe('Wrenmoor');
});
