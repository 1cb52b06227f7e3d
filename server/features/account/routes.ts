import {route} from '../../http/route';
import {deleteAccount} from './deletion';
import {getImpact} from './impact';

export const routes = [
  route('get', '/me/impact', getImpact),
  route('delete', '/me', deleteAccount),
];
