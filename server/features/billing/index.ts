import type {Feature} from '../feature';
import {routes} from './routes';

export const billing: Feature = {routes};
