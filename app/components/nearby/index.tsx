import type {AppFeature} from '../../navigation/feature';
import {NearbyScreen} from './NearbyScreen';

export const nearby: AppFeature = {Tab: NearbyScreen};
