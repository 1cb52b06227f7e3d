import {freeAbandonedJobs} from '../../jobs/queue';
import type {Feature} from '../feature';
import {routes} from './routes';

export const health: Feature = {routes, sweeps: [freeAbandonedJobs]};
