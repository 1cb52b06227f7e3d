import type {AppFeature} from '../../navigation/feature';

export const nearby: AppFeature = {};
