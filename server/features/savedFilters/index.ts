import type {Feature} from '../feature';

export const savedFilters: Feature = {routes: []};
