import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Logger} from 'pino';
import type {Context} from './context';
import {createDatabase, createPool} from './db/database';
import {migrate} from './db/migrate';
import {features} from './features';
import {createHttpApp} from './http/app';
import {createHttpServer} from './http/httpServer';
import type {Route} from './http/route';
import {startQueue} from './jobs/queue';
import {startSweeper} from './jobs/sweeper';
import type {Adapters} from './ports';
import {ChangeFeed} from './realtime/changeFeed';
import {startLiveServer} from './realtime/liveServer';
import {StartupError, type Settings} from './settings';

interface ServerOptions {
  settings: Settings;
  adapters: Adapters;
  log: Logger;
  /** Routes of the entry point's own. */
  extraRoutes?: Route[];
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Runs the work that has fallen due, without waiting for the next sweep. */
  sweepNow(): Promise<void>;
  /** Stops taking calls, and lets those under way finish. */
  close(): Promise<void>;
}

/** Migrates the database, then serves HTTP and sockets and works the job queue. */
export async function createServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {settings, adapters, log, extraRoutes = []} = options;
  await migrate(settings.DATABASE_URL);
  const pool = createPool(settings.DATABASE_URL, log);
  const db = createDatabase(pool);
  const changes = new ChangeFeed(settings.DATABASE_URL, log);
  const context = {...adapters, db, changes, log, settings};

  const routes = features.flatMap(feature => feature.routes);
  const http = createHttpServer(
    createHttpApp(context, [...routes, ...extraRoutes]),
  );
  const live = await startLiveServer(
    http,
    context,
    features.flatMap(feature => feature.live ?? []),
  );
  const queue = await startQueue(
    context,
    features.flatMap(feature => feature.jobs ?? []),
  );
  const sweeper = startSweeper(
    context,
    features.flatMap(feature => feature.sweeps ?? []),
  );

  async function close() {
    live.closeSockets();
    // A keep-alive connection that is busy just now would otherwise be served for ever.
    const closingIdle = setInterval(() => http.closeIdleConnections(), 50);
    await new Promise(resolve => http.close(resolve));
    clearInterval(closingIdle);
    await Promise.all([live.stop(), sweeper.stop(), queue.stop()]);
    await pool.end();
  }

  try {
    await once(http.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await close();
    throw new StartupError(
      `Port ${settings.PORT} can’t be used (${String(error)}). Choose another by putting PORT=${settings.PORT + 1} before the command.`,
    );
  }

  const {port} = http.address() as AddressInfo;
  const url = `http://${settings.HOST}:${port}`;
  return {url, context, sweepNow: sweeper.sweepNow, close};
}
