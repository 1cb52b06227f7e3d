import type {Feature} from '../feature';
import {followRequests} from './live';
import {routes} from './routes';

export const requests: Feature = {routes, live: followRequests};
