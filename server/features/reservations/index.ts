import type {Feature} from '../feature';

export const reservations: Feature = {routes: []};
