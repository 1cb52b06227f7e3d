import type {Page} from '../../../contract/fields';
import type {Point} from '../../../contract/geo';
import type {
  OwnRequestsQuery,
  RequestSearch,
  WantedRequest,
} from '../../../contract/requests';
import type {Call} from '../../context';
import {timeKey, toPage} from '../../db/paging';
import {requireTierFor} from '../billing/tierGuard';
import {requireVisible} from '../posts/access';
import {
  findOpenRequests,
  findOwnRequests,
  findRequests,
  type RequestRow,
} from './queries';
import {requestView} from './views';

function viewFor({viewer}: Call, origin?: Point | null) {
  return (request: RequestRow) =>
    requestView(request, {mine: request.owner_id === viewer.id, origin});
}

export function requestPage(
  call: Call,
  found: RequestRow[],
  origin?: Point,
): Page<'requests', WantedRequest> {
  const {rows, next_cursor} = toPage(found, request =>
    timeKey(request.created_at, request.id),
  );
  return {requests: rows.map(viewFor(call, origin)), next_cursor};
}

export async function requireVisibleRequest(call: Call, id: string) {
  const [request] = await findRequests(call, [id]);
  return requireVisible(call, 'request', request);
}

export async function getRequest(
  call: Call,
  id: string,
  origin?: Point | null,
): Promise<WantedRequest> {
  return viewFor(call, origin)(await requireVisibleRequest(call, id));
}

export async function listRequests(call: Call, search: RequestSearch) {
  requireTierFor(call, search);
  const found = await findOpenRequests(call, search, search.cursor);
  return requestPage(call, found, search);
}

export async function listOwnRequests(call: Call, query: OwnRequestsQuery) {
  return requestPage(call, await findOwnRequests(call, query));
}
