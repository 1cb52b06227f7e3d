import type {AppFeature} from '../../navigation/feature';
import {RISES, Stack} from '../../navigation/stack';
import {LookingForScreen} from './LookingForScreen';
import {PostRequestScreen} from './PostRequestScreen';
import {RequestMatchesScreen} from './RequestMatchesScreen';
import {WantedEffects} from './WantedEffects';

export const wanted: AppFeature = {
  Tab: LookingForScreen,
  Effects: WantedEffects,
  screens: (
    <Stack.Group>
      <Stack.Screen name="RequestMatches" component={RequestMatchesScreen} />
      <Stack.Screen
        name="PostRequest"
        component={PostRequestScreen}
        options={RISES}
      />
    </Stack.Group>
  ),
};
