import type {AppFeature} from '../../navigation/feature';

export const events: AppFeature = {};
