import type {Feature} from '../feature';
import {sendAlerts} from './delivery';
import {forgetOldAlerts} from './matchQueries';
import {routes} from './routes';

export const alerts: Feature = {
  routes,
  jobs: [sendAlerts],
  sweeps: [forgetOldAlerts],
};
