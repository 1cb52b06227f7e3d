import type {AppFeature} from '../../navigation/feature';

export const wanted: AppFeature = {};
