import type {AppFeature} from '../../navigation/feature';

export const pro: AppFeature = {};
