import type {Feature} from '../feature';
import {routes} from './routes';
import {sendPush} from './service';

export const push: Feature = {routes, jobs: [sendPush]};
