import type {Feature} from '../feature';

export const threads: Feature = {routes: []};
