import {
  eventChangesSchema,
  eventSearchSchema,
  newEventSchema,
} from '../../../contract/events';
import {pageQuerySchema} from '../../../contract/fields';
import {originQuerySchema} from '../../../contract/geo';
import {pathId, route} from '../../http/route';
import {parse} from '../../parse';
import {cancelEvent, changeEvent, createEvent} from './hosting';
import {followInCalendar} from './notices';
import {getEvent, listEvents, listOwnEvents, mapEvents} from './reading';

export const routes = [
  route('post', '/events', (call, {body}) =>
    createEvent(call, parse(newEventSchema, body)),
  ),
  route('get', '/events', (call, {query}) =>
    listEvents(call, parse(eventSearchSchema, query)),
  ),
  route('get', '/events/map', (call, {query}) =>
    mapEvents(call, parse(eventSearchSchema, query)),
  ),
  route('get', '/me/events', (call, {query}) =>
    listOwnEvents(call, parse(pageQuerySchema, query).cursor),
  ),
  route('get', '/events/:id', (call, request) =>
    getEvent(call, pathId(request), parse(originQuerySchema, request.query)),
  ),
  route('patch', '/events/:id', (call, request) =>
    changeEvent(call, pathId(request), parse(eventChangesSchema, request.body)),
  ),
  route('post', '/events/:id/cancel', (call, request) =>
    cancelEvent(call, pathId(request)),
  ),
  route('post', '/events/:id/calendar', (call, request) =>
    followInCalendar(call, pathId(request)),
  ),
];
