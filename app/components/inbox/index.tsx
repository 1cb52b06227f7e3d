import type {AppFeature} from '../../navigation/feature';
import {Stack} from '../../navigation/stack';
import {AskersScreen} from './list/AskersScreen';
import {InboxScreen} from './list/InboxScreen';
import {UnreadBadge} from './list/UnreadBadge';
import {InboxEffects} from './InboxEffects';
import {ThreadScreen} from './thread/ThreadScreen';

export const inbox: AppFeature = {
  Tab: InboxScreen,
  TabBadge: UnreadBadge,
  Effects: InboxEffects,
  screens: (
    <Stack.Group>
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Askers" component={AskersScreen} />
    </Stack.Group>
  ),
};
