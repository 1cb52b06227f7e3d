import type {Feature} from '../feature';
import {routes} from './routes';

export const sharing: Feature = {routes};
