import sql from 'sql-template-tag';
import type {Circle} from '../../../contract/geo';
import {MATCH_RADIUS_KM} from '../../../contract/requests';
import type {Call} from '../../context';
import {withinCircle} from '../../db/circle';
import {findPage, newestFirst, type RowPage} from '../../db/paging';
import {findItems, type ItemRow} from '../items/queries';
import {publicPointOf} from '../posts/place';
import {blockedBy} from '../posts/visibility';
import {findOpenRequests, type RequestRow} from './queries';

// Both directions measure between public points, so a match gives no home away.
function around(post: ItemRow | RequestRow): Circle {
  return {...publicPointOf(post), radius_km: MATCH_RADIUS_KM};
}

/** Whether a row of `items` answers a row of `requests`, distance aside. */
function answersRequest(now: Date) {
  return sql`
    items.category = requests.category and items.title_words && requests.match_words
    and items.owner_id <> requests.owner_id and requests.status = 'open'
    and items.listed and items.expires_at > ${now}`;
}

export async function findMatchingItems(
  call: Call,
  request: RequestRow,
  cursor?: string,
): Promise<RowPage<ItemRow>> {
  // Materialised, or a request with no match walks every item, newest first.
  const query = sql`
    with matches as materialized (
      select items.id, items.created_at from requests, items
      where requests.id = ${request.id} and ${answersRequest(call.now)}
        and ${withinCircle('items', around(request))}
        and not ${blockedBy(call.viewer.id, 'items')})
    select * from matches where true`;
  const {rows, next_cursor} = await findPage<{id: string; created_at: Date}>(
    call.db,
    query,
    newestFirst('matches'),
    cursor,
  );
  const ids = rows.map(({id}) => id);
  return {rows: await findItems(call, ids), next_cursor};
}

export function findMatchingRequests(
  call: Call,
  item: ItemRow,
  cursor?: string,
): Promise<RowPage<RequestRow>> {
  const wantsIt = sql`exists (
    select from items where items.id = ${item.id} and ${answersRequest(call.now)})`;
  return findOpenRequests(call, around(item), cursor, wantsIt);
}
