import {attempt} from 'es-toolkit';
import sql, {empty, join, raw, type Sql} from 'sql-template-tag';
import {z} from 'zod';
import {idSchema} from '../../contract/fields';
import {LIMITS} from '../../contract/limits';
import {invalid} from '../problem';
import type {Database, QueryOptions} from './database';

export interface RowPage<Row> {
  rows: Row[];
  next_cursor: string | null;
}

/**
 * `found` has one row more than a page if another page follows. The cursor holds the
 * sort key of the last row given, which the caller can read.
 */
export function toPage<Row>(
  found: Row[],
  sortKeyOf: (row: Row) => unknown,
): RowPage<Row> {
  const rows = found.slice(0, LIMITS.pageSize);
  const last = found.length > rows.length ? rows.at(-1) : undefined;
  return {
    rows,
    next_cursor: last
      ? Buffer.from(JSON.stringify(sortKeyOf(last))).toString('base64url')
      : null,
  };
}

export function readCursor<Key>(schema: z.ZodType<Key>, cursor: string): Key {
  const [, json] = attempt((): unknown =>
    JSON.parse(Buffer.from(cursor, 'base64url').toString()),
  );
  const key = schema.safeParse(json);
  if (!key.success) {
    throw invalid({cursor: 'This cursor doesn’t belong to this list.'});
  }
  return key.data;
}

const timeKeySchema = z.tuple([
  z
    .int()
    .min(0)
    .max(1e14)
    .transform(time => new Date(time)),
  idSchema,
]);

/** By a time that `table` has and each row holds, and then by id. */
interface TimeOrder<Row> {
  table: string;
  column: keyof Row & `${string}_at`;
  direction: 'asc' | 'desc';
}

export function newestFirst(table: string) {
  return {table, column: 'created_at', direction: 'desc'} as const;
}

/** One page of a query that ends in its `where` clause. */
export async function findPage<Row extends {id: string}>(
  db: Database,
  query: Sql,
  {table, column, direction}: TimeOrder<Row>,
  cursor: string | undefined,
  options?: QueryOptions,
): Promise<RowPage<Row>> {
  const [time, id] = [raw(`${table}.${column}`), raw(`${table}.id`)];
  const [way, beyond] = [raw(direction), raw(direction === 'asc' ? '>' : '<')];
  const last = cursor && readCursor(timeKeySchema, cursor);
  const found = await db.rows<Row>(
    sql`${query}
      ${last ? sql`and (${time}, ${id}) ${beyond} (${join(last)})` : empty}
      order by ${time} ${way}, ${id} ${way} ${raw(`limit ${LIMITS.pageSize + 1}`)}`,
    options,
  );
  return toPage(found, row => [Number(row[column]), row.id]);
}
