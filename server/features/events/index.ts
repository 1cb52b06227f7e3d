import type {Feature} from '../feature';
import {followEvents} from './live';
import {routes} from './routes';
import {archivePastEvents} from './writes';

export const events: Feature = {
  routes,
  sweeps: [archivePastEvents],
  live: followEvents,
};
