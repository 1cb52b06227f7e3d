import sql from 'sql-template-tag';
import type {Database} from '../../server/db/database';

/** Where the stand-ins keep what must survive a restart. */
export function createDevTables(db: Database): Promise<void> {
  return db.transaction(async tx => {
    await tx.run(sql`select pg_advisory_xact_lock(hashtext('dev'))`);
    await tx.run(sql`create schema if not exists dev`);
    await tx.run(
      sql`create table if not exists dev.clock as select 0::float8 as offset_ms`,
    );
    await tx.run(
      sql`create table if not exists dev.sales (customer text primary key, sale jsonb not null)`,
    );
  });
}
