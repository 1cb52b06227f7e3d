import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {searchWords} from '../../contract/searchWords';

/** Stores kerb items past the posting limit, as another process would. Resolves their ids. */
export async function insertItems(db, now, items) {
  const rows = items.map(({title = 'Timber chair', ...fields}) => ({
    id: randomUUID(),
    title,
    words: searchWords(title),
    category: 'furniture',
    condition: 'good',
    anonymous: false,
    created_at: now,
    expires_at: new Date(+now + 72 * 3600_000),
    ...fields,
  }));
  await db.run(sql`
    insert into items (
      id, owner_id, title, description, search_words, category, condition,
      location_type, lat, lng, address, public_lat, public_lng, approx_address,
      anonymous, allow_messages, created_at, expires_at)
    select id, owner_id, title, '', array_to_tsvector(words), category, condition,
      'kerb', lat, lng, '', lat, lng, '', anonymous, true, created_at, expires_at
    from json_to_recordset(${JSON.stringify(rows)}) as given (
      id uuid, owner_id uuid, title text, words text[], category category,
      condition item_condition, lat float8, lng float8, anonymous boolean,
      created_at timestamptz, expires_at timestamptz)`);
  return rows.map(row => row.id);
}
