import type {Page} from '../../../contract/fields';
import type {Point} from '../../../contract/geo';
import type {
  OwnRequestsQuery,
  RequestSearch,
  WantedRequest,
} from '../../../contract/requests';
import type {Call} from '../../context';
import type {RowPage} from '../../db/paging';
import {requireTierFor} from '../billing/tierGuard';
import {requireVisible} from '../posts/access';
import {viewpointOn} from '../posts/views';
import {
  findOpenRequests,
  findOwnRequests,
  findRequests,
  type RequestRow,
} from './queries';
import {requestView} from './views';

export function requestPage(
  call: Call,
  {rows, next_cursor}: RowPage<RequestRow>,
  origin?: Point,
): Page<'requests', WantedRequest> {
  const requests = rows.map(row =>
    requestView(row, viewpointOn(call, row, origin)),
  );
  return {requests, next_cursor};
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
  const request = await requireVisibleRequest(call, id);
  return requestView(request, viewpointOn(call, request, origin));
}

export async function listRequests(call: Call, search: RequestSearch) {
  requireTierFor(call, search);
  const found = await findOpenRequests(call, search, search.cursor);
  return requestPage(call, found, search);
}

export async function listOwnRequests(call: Call, query: OwnRequestsQuery) {
  return requestPage(call, await findOwnRequests(call, query));
}
