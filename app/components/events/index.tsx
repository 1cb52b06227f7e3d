import type {AppFeature} from '../../navigation/feature';
import {RISES, Stack} from '../../navigation/stack';
import {EventDetailScreen} from './EventDetailScreen';
import {EventEffects} from './EventEffects';
import {EventsScreen} from './EventsScreen';
import {PostEventScreen} from './PostEventScreen';

export const events: AppFeature = {
  Tab: EventsScreen,
  Effects: EventEffects,
  screens: (
    <Stack.Group>
      <Stack.Screen
        name="EventDetail"
        component={EventDetailScreen}
        getId={({params}) => params.id}
      />
      <Stack.Screen
        name="PostEvent"
        component={PostEventScreen}
        options={RISES}
      />
    </Stack.Group>
  ),
};
