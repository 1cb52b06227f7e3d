import type {AppFeature} from '../../navigation/feature';

export const places: AppFeature = {};
