import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import type {EventType, LocalEvent} from '../../../contract/events';
import type {Circle} from '../../../contract/geo';
import {createPostCache} from '../feeds/postCache';
import {isWithin} from '../feeds/useCircle';
import type {SearchArea} from '../map/useSearchArea';

export const {
  useList: useEventList,
  useOne: useEvent,
  useStore: useStoreEvent,
} = createPostCache<'events', LocalEvent>('events');

export interface EventFilter {
  area: SearchArea;
  circle: Circle;
  /** Null is every type. */
  type: EventType | null;
}

export function useNearbyEvents(
  path: '/events' | '/events/map',
  {circle, type}: EventFilter,
) {
  const {query, posts} = useEventList(path, {...circle, types: type});
  const events = useMemo(
    () =>
      sortBy(posts, ['starts_at', 'id']).filter(
        event => (!type || event.type === type) && isWithin(circle, event),
      ),
    [posts, circle, type],
  );
  return {query, events};
}
