import type {Feature} from '../feature';

export const items: Feature = {routes: []};
