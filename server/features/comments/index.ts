import type {Feature} from '../feature';

export const comments: Feature = {routes: []};
