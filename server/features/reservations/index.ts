import type {Feature} from '../feature';
import {routes} from './routes';
import {remindCollectors} from './sweeps';

export const reservations: Feature = {routes, sweeps: [remindCollectors]};
