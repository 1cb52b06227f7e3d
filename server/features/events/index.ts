import type {Feature} from '../feature';
import {followEvents} from './live';
import {archivePastEvents} from './queries';
import {routes} from './routes';

export const events: Feature = {
  routes,
  sweeps: [archivePastEvents],
  live: followEvents,
};
