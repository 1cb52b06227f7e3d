import {route} from '../../http/route';
import type {Feature} from '../feature';
import {deleteAccount, revokeSignIn} from './deletion';
import {getImpact} from './impact';

export const account: Feature = {
  routes: [
    route('get', '/me/impact', getImpact),
    route('delete', '/me', deleteAccount),
  ],
  jobs: [revokeSignIn],
};
