import type {AppFeature} from '../../navigation/feature';
import {Stack} from '../../navigation/stack';
import {HomeLocationScreen} from './HomeLocationScreen';

export const places: AppFeature = {
  screens: (
    <Stack.Group>
      <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
    </Stack.Group>
  ),
};
