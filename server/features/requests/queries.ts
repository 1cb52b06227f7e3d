import sql, {empty, type Sql} from 'sql-template-tag';
import type {Circle} from '../../../contract/geo';
import type {
  NewRequest,
  OwnRequestsQuery,
  RequestStatus,
} from '../../../contract/requests';
import type {Call, Work} from '../../context';
import {withinRangeOf} from '../../db/circle';
import {findPage, newestFirst} from '../../db/paging';
import type {PublicPlace} from '../posts/place';
import type {PostColumns} from '../posts/queries';
import {blockedBy} from '../posts/visibility';
import type {PersonColumns} from '../users/views';

export interface RequestRow
  extends NewRequest, PublicPlace, PostColumns, PersonColumns {
  status: RequestStatus;
}

const REQUEST_ROWS = sql`
  select requests.id, owner_id, persona_id, title, category, note,
    lat, lng, public_lat, public_lng, approx_address, status, requests.created_at,
    display_name, avatar_photo_id,
    requests.hidden or author_hidden or deleted as withdrawn
  from requests join users on users.id = owner_id`;

/** In every state: the caller decides who may see them. */
export function findRequests({db}: Work, ids: string[]) {
  return db.rows<RequestRow>(
    sql`${REQUEST_ROWS} where requests.id = any(${ids})`,
  );
}

export function findOpenRequests(
  {db, viewer}: Call,
  circle: Circle,
  cursor: string | undefined,
  condition: Sql = sql`true`,
) {
  const query = sql`
    ${REQUEST_ROWS}
    where status = 'open' and not deleted and not requests.hidden and not author_hidden
      and ${condition} and ${withinRangeOf('requests', circle)}
      and not ${blockedBy(viewer.id, 'requests')}`;
  return findPage<RequestRow>(db, query, newestFirst('requests'), cursor);
}

export function findOwnRequests(
  {db, viewer}: Call,
  {status, cursor}: OwnRequestsQuery,
) {
  const query = sql`
    ${REQUEST_ROWS}
    where owner_id = ${viewer.id} and not deleted and not requests.hidden
      ${status ? sql`and status = ${status}` : empty}`;
  return findPage<RequestRow>(db, query, newestFirst('requests'), cursor);
}
