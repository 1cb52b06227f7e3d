import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import pg from 'pg';

const MIGRATION_LOCK = 5372_3463;
const quiet = () => {};

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(connectionString: string): Promise<void> {
  const client = new pg.Client({connectionString});
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({connectionString, logger: new Logger(() => quiet)});
    await runner({
      dbClient: client,
      dir: `${import.meta.dirname}/../migrations`,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: quiet,
    });
  } finally {
    await client.end();
  }
}
