import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {StartupError} from '../../server/settings';

// Where Debian's and a Mac's builds of PostgreSQL put their socket.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const ALREADY_CREATED = ['42P04', '23505'];
const NOT_PERMITTED = '42501';
const BAD_PASSWORD = '28P01';
const BAD_ROLE = '28000';

const codeOf = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

function withDatabase(url: string, name: string) {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** A database on the server of `DATABASE_URL`, or else wherever a bare `psql` connects. */
export function databaseUrlFor(name: string): string {
  const {DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER} = process.env;
  if (DATABASE_URL) {
    return withDatabase(DATABASE_URL, name);
  }
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///${name}?${parameters}`;
}

export function throwawayDatabaseUrl(): string {
  return databaseUrlFor(`kerbfind_test_${randomBytes(6).toString('hex')}`);
}

function adviceFor(error: unknown, {user, host, port}: pg.Client): string {
  const onMac = process.platform === 'darwin';
  const asAdmin = onMac ? '' : 'sudo -u postgres ';
  const code = codeOf(error);
  if (code === BAD_ROLE && /does not exist/.test(String(error))) {
    return `PostgreSQL has no role "${user}". Create it with: ${asAdmin}createuser --createdb ${user}`;
  }
  if (code === NOT_PERMITTED) {
    return `The role "${user}" may not create databases. Allow it with: ${asAdmin}psql postgres -c 'alter role "${user}" createdb'`;
  }
  if ([BAD_ROLE, BAD_PASSWORD].includes(code) || /SASL/.test(String(error))) {
    return `PostgreSQL refused "${user}". Name a role that it accepts with: export DATABASE_URL=postgresql://USER:PASSWORD@localhost/kerbfind_dev`;
  }
  const start = onMac
    ? 'brew services start postgresql'
    : 'sudo service postgresql start';
  return `PostgreSQL doesn’t answer at ${host}, port ${port} (${code || String(error)}). Install it or set DATABASE_URL, or start it with: ${start}`;
}

async function runOn(connectionString: string, statement: string) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function administer(url: string, statement: (database: string) => string) {
  const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
  return runOn(withDatabase(url, 'postgres'), statement(name));
}

/** Creates the database if it isn't there. A failure says what to type. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runOn(url, 'select').catch((error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) {
        throw error;
      }
      // The C locale suits UTF-8 on every cluster, and the app folds case itself.
      return administer(
        url,
        name =>
          `create database ${name} template template0 encoding 'UTF8' locale 'C'`,
      );
    });
  } catch (error) {
    if (!ALREADY_CREATED.includes(codeOf(error))) {
      throw new StartupError(adviceFor(error, new pg.Client(url)));
    }
  }
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, name => `drop database if exists ${name}`);
}
