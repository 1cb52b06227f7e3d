import sql, {type Sql} from 'sql-template-tag';
import type {
  Condition,
  ItemStatus,
  LocationType,
} from '../../../contract/items';
import type {Category} from '../../../contract/posts';
import {searchWords} from '../../../contract/searchWords';
import type {Call, Work} from '../../context';
import type {Database} from '../../db/database';
import {findPage, newestFirst} from '../../db/paging';
import {photosOf, type PhotoRow} from '../photos/queries';
import {insertPost, updatePost, type PostColumns} from '../posts/queries';
import type {PersonColumns} from '../users/views';

export interface ItemColumns {
  id: string;
  owner_id: string;
  title: string;
  description: string;
  category: Category;
  condition: Condition;
  location_type: LocationType;
  lat: number;
  lng: number;
  address: string;
  public_lat: number;
  public_lng: number;
  approx_address: string;
  anonymous: boolean;
  allow_messages: boolean;
  /** As stored. `statusAt` allows for an expiry that no sweep has reached. */
  status: ItemStatus;
  reserved: boolean;
  extended: boolean;
  gone_reports: number;
  still_there_at: Date | null;
  created_at: Date;
  expires_at: Date;
}

export interface ItemRow extends ItemColumns, PostColumns, PersonColumns {
  photos: PhotoRow[];
}

const ITEM_ROW = sql`
  items.id, owner_id, persona_id, title, description, category, condition,
  location_type, lat, lng, address, public_lat, public_lng, approx_address,
  anonymous, allow_messages, status, reserved, extended, gone_reports,
  still_there_at, items.created_at, expires_at, display_name, avatar_photo_id,
  items.hidden or author_hidden or status = 'removed' as withdrawn,
  ${photosOf(sql`items.id`)} as photos`;

/** In the order of `ids`, and in every state: the caller decides who may see them. */
export async function findItems(
  {db}: Pick<Work, 'db'>,
  ids: string[],
): Promise<ItemRow[]> {
  if (ids.length === 0) {
    return [];
  }
  return db.rows<ItemRow>(
    sql`
      select ${ITEM_ROW}
      from unnest(${ids}::uuid[]) with ordinality wanted (id, rank)
      join items on items.id = wanted.id
      join users on users.id = owner_id
      order by rank`,
    {prepared: true},
  );
}

export function findOwnItems({db, viewer}: Call, cursor?: string) {
  const query = sql`
    select ${ITEM_ROW} from items join users on users.id = owner_id
    where owner_id = ${viewer.id}`;
  return findPage<ItemRow>(db, query, newestFirst('items'), cursor);
}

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
