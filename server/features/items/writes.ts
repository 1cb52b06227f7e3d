import sql, {join, raw, type Sql} from 'sql-template-tag';
import {searchWords} from '../../../contract/searchWords';
import type {Database} from '../../db/database';
import type {ItemColumns} from './queries';

type Defaulted =
  'status' | 'reserved' | 'extended' | 'gone_reports' | 'still_there_at';

type NewColumns = Omit<ItemColumns, Defaulted> & {
  search_words: Sql;
  title_words: string[];
  cover_photo_id: string | null;
};

export type ChangedColumns = Partial<
  ItemColumns & NewColumns & {expiry_reminded: boolean; taken_at: Date}
>;

export function wordColumnsOf(item: {title: string; description: string}) {
  const words = searchWords(`${item.title} ${item.description}`);
  return {
    search_words: sql`array_to_tsvector(${words}::text[])`,
    title_words: searchWords(item.title),
  };
}

export async function insertItem(db: Database, columns: NewColumns) {
  await db.run(sql`
    insert into items (${join(Object.keys(columns).map(raw))})
    values (${join(Object.values(columns))})`);
}

export async function updateItem(
  db: Database,
  id: string,
  columns: ChangedColumns,
) {
  const assignments = Object.entries(columns).map(
    ([name, value]) => sql`${raw(name)} = ${value}`,
  );
  await db.run(sql`update items set ${join(assignments)} where id = ${id}`);
}

/** Makes changes to one item take turns, until the transaction ends. */
export async function lockItem(db: Database, id: string) {
  await db.run(sql`select from items where id = ${id} for no key update`);
}
