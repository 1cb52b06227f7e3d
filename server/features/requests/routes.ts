import {originQuerySchema} from '../../../contract/geo';
import {
  newRequestSchema,
  ownRequestsQuerySchema,
  requestChangesSchema,
  requestSearchSchema,
} from '../../../contract/requests';
import {pathId, route} from '../../http/route';
import {parse, parseCursor} from '../../parse';
import {listMatches, listSeekers} from './matches';
import {
  changeRequest,
  createRequest,
  deleteRequest,
  endRequest,
} from './posting';
import {getRequest, listOwnRequests, listRequests} from './reading';

export const routes = [
  route('post', '/requests', (call, {body}) =>
    createRequest(call, parse(newRequestSchema, body)),
  ),
  route('get', '/requests', (call, {query}) =>
    listRequests(call, parse(requestSearchSchema, query)),
  ),
  route('get', '/me/requests', (call, {query}) =>
    listOwnRequests(call, parse(ownRequestsQuerySchema, query)),
  ),
  route('get', '/requests/:id', (call, request) =>
    getRequest(call, pathId(request), parse(originQuerySchema, request.query)),
  ),
  route('patch', '/requests/:id', (call, request) =>
    changeRequest(
      call,
      pathId(request),
      parse(requestChangesSchema, request.body),
    ),
  ),
  route('delete', '/requests/:id', (call, request) =>
    deleteRequest(call, pathId(request)),
  ),
  route('post', '/requests/:id/fulfilled', (call, request) =>
    endRequest(call, pathId(request), 'fulfilled'),
  ),
  route('post', '/requests/:id/closed', (call, request) =>
    endRequest(call, pathId(request), 'closed'),
  ),
  route('get', '/requests/:id/matches', (call, request) =>
    listMatches(call, pathId(request), parseCursor(request.query)),
  ),
  route('get', '/items/:id/seekers', (call, request) =>
    listSeekers(call, pathId(request), parseCursor(request.query)),
  ),
];
