import type {AppFeature} from '../../navigation/feature';

export const inbox: AppFeature = {};
