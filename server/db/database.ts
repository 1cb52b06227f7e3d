import {hash} from 'node:crypto';
import pRetry from 'p-retry';
import pg from 'pg';
import type {Logger} from 'pino';
import sql, {type Sql} from 'sql-template-tag';
import {unavailable} from '../problem';

export interface QueryOptions {
  /** Plans a hot query once per connection. Its text must have few variants. */
  prepared?: boolean;
}

export interface Database {
  rows<Row extends object>(query: Sql, options?: QueryOptions): Promise<Row[]>;
  first<Row extends object>(
    query: Sql,
    options?: QueryOptions,
  ): Promise<Row | undefined>;
  /** For a query that always gives a row. */
  one<Row extends object>(query: Sql, options?: QueryOptions): Promise<Row>;
  /** Resolves how many rows were affected. */
  run(query: Sql): Promise<number>;
  /** Inside a transaction, this joins it. One that loses a race runs `steps` again. */
  transaction<Result>(
    steps: (db: Database) => Promise<Result>,
  ): Promise<Result>;
}

// Lost or refused connections, deadlocks, exhausted resources, shutdowns and time-outs.
const PASSING_FAULTS = /^(08|28|3D|40|53|55|57)/;

// A deadlock, or a row deleted just before it was referred to (an account, say).
const LOST_RACES = ['40P01', '23503'];

function lostARace(error: Error) {
  const fault = error.cause ?? error;
  return (
    fault instanceof pg.DatabaseError && LOST_RACES.includes(fault.code ?? '')
  );
}

function rethrowOutage(error: unknown): never {
  throw unavailable('Kerbfind', error);
}

function databaseOn(
  client: pg.Pool | pg.PoolClient,
  transaction: Database['transaction'],
): Database {
  async function send<Row extends object>(
    {text, values}: Sql,
    options?: QueryOptions,
  ) {
    const name = options?.prepared ? hash('sha1', text) : undefined;
    try {
      return await client.query<Row>({text, values, name});
    } catch (error) {
      if (
        error instanceof pg.DatabaseError &&
        !PASSING_FAULTS.test(error.code ?? '')
      ) {
        throw error;
      }
      rethrowOutage(error);
    }
  }

  return {
    transaction,
    rows: async <Row extends object>(query: Sql, options?: QueryOptions) =>
      (await send<Row>(query, options)).rows,
    first: async <Row extends object>(query: Sql, options?: QueryOptions) =>
      (await send<Row>(query, options)).rows[0],
    async one<Row extends object>(query: Sql, options?: QueryOptions) {
      const [row] = (await send<Row>(query, options)).rows;
      if (!row) {
        throw new Error(`No row came from: ${query.text}`);
      }
      return row;
    },
    run: async query => (await send(query)).rowCount ?? 0,
  };
}

async function transact<Result>(
  pool: pg.Pool,
  steps: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowOutage);
  const tx: Database = databaseOn(client, joined => joined(tx));
  try {
    await tx.run(sql`begin`);
    const result = await steps(tx);
    await tx.run(sql`commit`);
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error discards a connection that can't roll back.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

export function createDatabase(pool: pg.Pool): Database {
  // The next run sees what the winner did, and so succeeds or gives the right refusal.
  return databaseOn(pool, steps =>
    pRetry(() => transact(pool, steps), {
      retries: 2,
      minTimeout: 0,
      shouldRetry: lostARace,
    }),
  );
}

export function createPool(
  connectionString: string,
  log: Logger,
  {statement_timeout = 15_000, ...overrides}: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    statement_timeout,
    // A link that has gone silent can't carry PostgreSQL's own time-out.
    query_timeout: Number(statement_timeout) * 1.1,
    keepAlive: true,
    // Compiling a plan takes longer than any of our queries does.
    options: '-c jit=off',
    ...overrides,
  });
  const report = (err: Error) => log.warn({err}, 'Lost a database connection');
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  return pool;
}
