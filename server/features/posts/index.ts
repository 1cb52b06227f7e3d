import type {Feature} from '../feature';
import {takeWatches} from './live';

export const posts: Feature = {routes: [], live: takeWatches};
