import type {Feature} from '../feature';
import {routes} from './routes';

export const savedFilters: Feature = {routes};
