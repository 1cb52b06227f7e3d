import type {Feature} from '../feature';
import {revokeSignIn} from './deletion';
import {routes} from './routes';

export const account: Feature = {routes, jobs: [revokeSignIn]};
