import type {Feature} from '../feature';
import {followViewers} from './live';
import {routes} from './routes';
import {endIdleSessions} from './service';

export const sessions: Feature = {
  routes,
  sweeps: [endIdleSessions],
  live: followViewers,
};
