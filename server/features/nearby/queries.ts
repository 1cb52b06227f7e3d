import sql from 'sql-template-tag';
import type {Bounds} from '../../../contract/bounds';
import type {Database} from '../../db/database';
import type {ListingRow} from './listing';

export function findListings(db: Database, boxes: Bounds[]) {
  return db.rows<ListingRow>(sql`
    select id, owner_id, persona_id, listed, public_lat, public_lng,
      category, condition, search_words, created_at, expires_at
    from json_to_recordset(${JSON.stringify(boxes)})
      as boxes (south float8, west float8, north float8, east float8)
    join items on listed
      and point(public_lng, public_lat) <@ box(point(west, south), point(east, north))`);
}
