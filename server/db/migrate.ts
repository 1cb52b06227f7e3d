import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {assetPath} from '../assets';
import {StartupError} from '../settings';

const MIGRATION_LOCK = 5372_3463;
const quiet = () => {};

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(connectionString: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new StartupError(
      `DATABASE_URL: the database can’t be opened (${String(error)}).`,
    );
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({connectionString, logger: new Logger(() => quiet)});
    await runner({
      dbClient: client,
      dir: assetPath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: quiet,
    });
  } finally {
    await client.end();
  }
}
