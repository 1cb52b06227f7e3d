import type {AppFeature} from '../../navigation/feature';
import {Stack} from '../../navigation/stack';
import {SavedFiltersScreen} from './SavedFiltersScreen';

export const filters: AppFeature = {
  screens: <Stack.Screen name="SavedFilters" component={SavedFiltersScreen} />,
};
