import type {AppFeature} from '../../navigation/feature';
import {ItemEffects} from './ItemEffects';

export const items: AppFeature = {Effects: ItemEffects};
