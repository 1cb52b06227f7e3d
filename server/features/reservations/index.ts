import type {Feature} from '../feature';
import {remindCollectors} from './reminders';
import {routes} from './routes';

export const reservations: Feature = {routes, sweeps: [remindCollectors]};
