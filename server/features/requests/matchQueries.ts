import sql from 'sql-template-tag';
import type {Circle} from '../../../contract/geo';
import {MATCH_RADIUS_KM} from '../../../contract/requests';
import type {Call} from '../../context';
import {withinCircle} from '../../db/circle';
import {pageByTime} from '../../db/paging';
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
  cursor: string | undefined,
): Promise<ItemRow[]> {
  const age = {time: sql`created_at`, id: sql`id`};
  // Materialised, or a request with no match walks every item, newest first.
  const matches = await call.db.rows<{id: string}>(sql`
    with matches as materialized (
      select items.id, items.created_at from requests, items
      where requests.id = ${request.id} and ${answersRequest(call.now)}
        and ${withinCircle('items', around(request))}
        and not ${blockedBy(call.viewer.id, 'items')})
    select id from matches where true ${pageByTime(age, 'desc', cursor)}`);
  return findItems(
    call,
    matches.map(item => item.id),
  );
}

export function findMatchingRequests(
  call: Call,
  item: ItemRow,
  cursor: string | undefined,
): Promise<RequestRow[]> {
  const wantsIt = sql`exists (
    select from items where items.id = ${item.id} and ${answersRequest(call.now)})`;
  return findOpenRequests(call, around(item), cursor, wantsIt);
}
