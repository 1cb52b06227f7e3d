import {pushTokenSchema} from '../../../contract/push';
import {route} from '../../http/route';
import {parse} from '../../parse';
import {assignPushToken} from './queries';

export const routes = [
  route('put', '/me/push-token', ({db, viewer}, {body}) =>
    assignPushToken(db, viewer.sessionId, parse(pushTokenSchema, body).token),
  ),
];
