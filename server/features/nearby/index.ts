import type {Feature} from '../feature';

export const nearby: Feature = {routes: []};
