import sql from 'sql-template-tag';
import type {
  Condition,
  ItemStatus,
  LocationType,
} from '../../../contract/items';
import type {Category} from '../../../contract/posts';
import type {Call, Work} from '../../context';
import {pageByTime} from '../../db/paging';
import {photosOf, type PhotoRow} from '../photos/queries';
import type {Attributed} from '../posts/visibility';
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

export interface ItemRow extends ItemColumns, Attributed, PersonColumns {
  /** Deleted by its owner, or hidden by a moderator. */
  withdrawn: boolean;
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

export function findOwnItems({db, viewer}: Call, cursor: string | undefined) {
  const newest = {time: sql`items.created_at`, id: sql`items.id`};
  return db.rows<ItemRow>(sql`
    select ${ITEM_ROW} from items join users on users.id = owner_id
    where owner_id = ${viewer.id} ${pageByTime(newest, 'desc', cursor)}`);
}
