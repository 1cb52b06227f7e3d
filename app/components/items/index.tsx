import type {AppFeature} from '../../navigation/feature';

export const items: AppFeature = {};
