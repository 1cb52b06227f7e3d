import {
  eventChangesSchema,
  eventSearchSchema,
  newEventSchema,
} from '../../../contract/events';
import {originQuerySchema} from '../../../contract/geo';
import {pathId, route} from '../../http/route';
import {parse, parseCursor} from '../../parse';
import {followInCalendar} from './followers';
import {cancelEvent, changeEvent, createEvent} from './posting';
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
    listOwnEvents(call, parseCursor(query)),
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
