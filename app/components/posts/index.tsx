import type {AppFeature} from '../../navigation/feature';

export const posts: AppFeature = {};
