import type {Feature} from '../feature';
import {followComments} from './live';
import {routes} from './routes';

export const comments: Feature = {routes, live: followComments};
