import type {AppFeature} from '../../navigation/feature';

export const filters: AppFeature = {};
