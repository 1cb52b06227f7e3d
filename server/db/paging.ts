import {attempt} from 'es-toolkit';
import sql, {raw, type Sql} from 'sql-template-tag';
import {z} from 'zod';
import {idSchema} from '../../contract/fields';
import {LIMITS} from '../../contract/limits';
import {invalid} from '../problem';

/** One row more than a page shows whether another follows. */
const PAGE_LIMIT = raw(`limit ${LIMITS.pageSize + 1}`);

export interface RowPage<Row> {
  rows: Row[];
  next_cursor: string | null;
}

/** A cursor holds the sort key of the last row given, which the caller can read. */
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

const timeKeySchema = z.tuple([z.int().min(0).max(1e14), idSchema]);

export function timeKey(
  time: Date,
  id: string,
): z.output<typeof timeKeySchema> {
  return [time.getTime(), id];
}

/** Ends a `where` clause with one page in the order of `timeKey`. */
export function pageByTime(
  columns: {time: Sql; id: Sql},
  direction: 'asc' | 'desc',
  cursor: string | undefined,
): Sql {
  const {time, id} = columns;
  const way = raw(direction);
  const order = sql`order by ${time} ${way}, ${id} ${way} ${PAGE_LIMIT}`;
  if (!cursor) {
    return order;
  }
  const [lastTime, lastId] = readCursor(timeKeySchema, cursor);
  const beyond = raw(direction === 'asc' ? '>' : '<');
  return sql`and (${time}, ${id}) ${beyond} (${new Date(lastTime)}, ${lastId}) ${order}`;
}
