import {profileChangesSchema} from '../../../contract/account';
import {route} from '../../http/route';
import {parse} from '../../parse';
import {changeProfile, getMe} from './service';

export const routes = [
  route('get', '/me', getMe),
  route('patch', '/me', (call, {body}) =>
    changeProfile(call, parse(profileChangesSchema, body)),
  ),
];
