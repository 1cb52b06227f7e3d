import type {Feature} from '../feature';
import {routes} from './routes';
import {expireItems, remindOwners} from './sweeps';

export const items: Feature = {routes, sweeps: [expireItems, remindOwners]};
