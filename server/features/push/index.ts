import type {Feature} from '../feature';
import {routes} from './routes';
import {sendPushes} from './service';

export const push: Feature = {routes, jobs: [sendPushes]};
