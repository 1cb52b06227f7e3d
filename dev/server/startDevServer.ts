import {homedir} from 'node:os';
import type {Logger} from 'pino';
import {createServer, type RunningServer} from '../../server/createServer';
import {createDiskPhotoStore} from '../../server/adapters/diskPhotoStore';
import {createDatabase, createPool} from '../../server/db/database';
import type {Route} from '../../server/http/route';
import {createLog} from '../../server/log';
import type {Adapters} from '../../server/ports';
import {readSettings, settingsSchema} from '../../server/settings';
import {loadMovableClock} from './clock';
import {startIdentityProvider} from './identityProvider';
import {databaseUrlFor, ensureDatabase} from './postgres';
import {createPushRecorder} from './pushRecorder';
import {devRoutes, type StandIns} from './routes';
import {createStandInStore} from './store/standInStore';
import {createDevTables} from './tables';

const DEV_SETTINGS = {
  // Like the database that names them, the photos outlast any one clone.
  PHOTO_DIR: `${homedir()}/.kerbfind/photos`,
  OPERATOR_NAME: 'Kerbfind (development)',
  CONTACT_EMAIL: 'hello@kerbfind.example',
  APPLE_TEAM_ID: 'DEVTEAM123',
  APP_BUNDLE_ID: 'app.kerbfind',
  LOG_LEVEL: 'warn',
};

export interface DevServerOptions {
  environment: Record<string, string | undefined>;
  /** Replace the usual stand-ins. */
  adapters?: Partial<Adapters>;
  extraRoutes?: Route[];
  log?: Logger;
}

export type DevServer = RunningServer & StandIns;

/** The real server, with stand-ins for Apple, Google and the clock. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  const {environment, extraRoutes = []} = options;
  const settings = readSettings(settingsSchema, {
    ...DEV_SETTINGS,
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || databaseUrlFor('kerbfind_dev'),
    // Anyone who reaches this server can sign in as anyone.
    HOST: '127.0.0.1',
  });
  const log = options.log ?? createLog(settings.LOG_LEVEL);

  await ensureDatabase(settings.DATABASE_URL);
  const pool = createPool(settings.DATABASE_URL, log);
  const db = createDatabase(pool);
  await createDevTables(db);
  const clock = await loadMovableClock(db);
  await pool.end();

  const standIns = {
    clock,
    identityProvider: await startIdentityProvider(settings, clock),
    pushRecorder: createPushRecorder(),
    store: await createStandInStore(settings.APP_BUNDLE_ID, clock),
  };
  const server: RunningServer = await createServer({
    settings,
    log,
    adapters: {
      clock,
      identity: standIns.identityProvider.verifiers,
      photoStore: createDiskPhotoStore(settings.PHOTO_DIR),
      pushSender: standIns.pushRecorder,
      store: standIns.store.verifier,
      ...options.adapters,
    },
    extraRoutes: [
      ...devRoutes(standIns, () => server.sweepNow()),
      ...extraRoutes,
    ],
  });

  return {
    ...server,
    ...standIns,
    async close() {
      await server.close();
      await standIns.identityProvider.close();
    },
  };
}
