import {reservationSchema} from '../../../contract/threads';
import {pathId, route} from '../../http/route';
import {parse} from '../../parse';
import {release, reserve} from './service';

export const routes = [
  route('put', '/threads/:id/reservation', (call, request) =>
    reserve(call, pathId(request), parse(reservationSchema, request.body)),
  ),
  route('delete', '/threads/:id/reservation', (call, request) =>
    release(call, pathId(request)),
  ),
];
