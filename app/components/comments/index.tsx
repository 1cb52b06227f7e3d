import type {AppFeature} from '../../navigation/feature';

export const comments: AppFeature = {};
