import {useNavigation} from '@react-navigation/native';
import {EVENT_LOOKS} from './labels';
import type {EventFilter} from './queries';

/** What the list and the map both say when they are empty. */
export function useNoEvents({circle, type}: EventFilter) {
  const navigation = useNavigation();
  return {
    icon: 'calendar-outline',
    title: `No ${type ? EVENT_LOOKS[type].plural : 'events'} nearby yet`,
    message: `Be the first within ${circle.radius_km} km. Hosting is free, and keeps good things out of landfill.`,
    action: {
      label: 'Host an event',
      onPress: () => navigation.navigate('PostEvent'),
    },
  } as const;
}
