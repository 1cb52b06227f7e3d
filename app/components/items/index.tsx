import type {AppFeature} from '../../navigation/feature';
import {RISES, Stack} from '../../navigation/stack';
import {ItemDetailScreen} from './detail/ItemDetailScreen';
import {PostItemScreen} from './form/PostItemScreen';
import {ItemEffects} from './ItemEffects';

export const items: AppFeature = {
  Effects: ItemEffects,
  screens: (
    <Stack.Group>
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen
        name="PostItem"
        component={PostItemScreen}
        options={RISES}
      />
    </Stack.Group>
  ),
};
