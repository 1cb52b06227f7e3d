import type {Feature} from '../feature';
import {followThreads} from './live';
import {routes} from './routes';

export const threads: Feature = {routes, live: followThreads};
