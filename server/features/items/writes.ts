import sql, {type Sql} from 'sql-template-tag';
import {searchWords} from '../../../contract/searchWords';
import type {Call} from '../../context';
import type {Database} from '../../db/database';
import {insertPost, updatePost} from '../posts/writes';
import type {ItemColumns} from './queries';

type Defaulted =
  | 'id'
  | 'owner_id'
  | 'created_at'
  | 'status'
  | 'reserved'
  | 'extended'
  | 'gone_reports'
  | 'still_there_at';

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

export function insertItem(tx: Call, id: string, columns: NewColumns) {
  return insertPost(tx, {type: 'item', id}, columns);
}

export function updateItem(db: Database, id: string, columns: ChangedColumns) {
  return updatePost(db, {type: 'item', id}, columns);
}
