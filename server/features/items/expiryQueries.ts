import {addHours} from 'date-fns/addHours';
import sql, {join, type Sql} from 'sql-template-tag';
import {ENDING_SOON_HOURS} from '../../../contract/itemLife';
import type {Work} from '../../context';
import type {ItemColumns} from './queries';

/** Keeps each transaction short when much has fallen due at once. */
export const SWEEP_BATCH = 500;

export type EndingItem = Pick<
  ItemColumns,
  'id' | 'owner_id' | 'title' | 'extended'
>;

export function claimExpiredItems({db, now}: Work) {
  return db.rows<Pick<ItemColumns, 'id' | 'reserved'>>(sql`
    update items set status = 'expired'
    where id = any(array(
      select id from items where status = 'active' and expires_at <= ${now}
      limit ${SWEEP_BATCH} for no key update skip locked))
    returning id, reserved`);
}

function endingSoon(now: Date): Sql {
  const windows = Object.entries(ENDING_SOON_HOURS).map(
    ([type, hours]) =>
      sql`location_type = ${type} and expires_at <= ${addHours(now, hours)}`,
  );
  return sql`
    status = 'active' and not hidden and not author_hidden
    and expires_at > ${now} and (${join(windows, ' or ')})`;
}

/** Resolves an owner's id for each item whose reminder is now the caller's to send. */
export async function claimReminders({db, now}: Work): Promise<string[]> {
  const items = await db.rows<{owner_id: string}>(sql`
    update items set expiry_reminded = true
    where id = any(array(
      select id from items where ${endingSoon(now)} and not expiry_reminded
      order by owner_id limit ${SWEEP_BATCH} for no key update skip locked))
    returning owner_id`);
  return items.map(item => item.owner_id);
}

/** Each owner's item that ends first, and how many of theirs end soon. */
export function findEndingSoon({db, now}: Work, ownerIds: string[]) {
  return db.rows<EndingItem & {count: number}>(sql`
    select distinct on (owner_id) id, owner_id, title, extended,
      count(*) over (partition by owner_id)::int
    from items where owner_id = any(${ownerIds}) and ${endingSoon(now)}
    order by owner_id, expires_at`);
}
