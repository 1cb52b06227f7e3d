import type {AppFeature} from '../../navigation/feature';
import {Stack} from '../../navigation/stack';
import {SavedFiltersScreen} from './SavedFiltersScreen';
import {useRememberFilters} from './useRememberFilters';

function Effects() {
  useRememberFilters();
  return null;
}

export const filters: AppFeature = {
  Effects,
  screens: <Stack.Screen name="SavedFilters" component={SavedFiltersScreen} />,
};
