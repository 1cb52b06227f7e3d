import type {Feature} from '../feature';
import {followItems} from './live';
import {routes} from './routes';

export const nearby: Feature = {routes, live: followItems};
