import {orderBy, sortBy} from 'es-toolkit';
import {useCallback, useMemo} from 'react';
import type {EventType, LocalEvent} from '../../../contract/events';
import type {Circle} from '../../../contract/geo';
import {createPostCache} from '../feeds/postCache';
import {isWithin} from '../feeds/useCircle';
import type {SearchArea} from '../map/useSearchArea';

const cache = createPostCache<'events', LocalEvent>('events');
export const {useOne: useEvent, useStore: useStoreEvent} = cache;
const {useList} = cache;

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
  const belongs = useCallback(
    (event: LocalEvent) =>
      event.status !== 'cancelled' &&
      (!type || event.type === type) &&
      isWithin(circle, event),
    [circle, type],
  );
  const {query, posts} = useList(path, {...circle, types: type}, belongs);
  const events = useMemo(() => sortBy(posts, ['starts_at', 'id']), [posts]);
  return {query, events};
}

export function useOwnEvents() {
  const {query, posts} = useList('/me/events', {}, event => event.mine);
  return {query, events: orderBy(posts, ['created_at'], ['desc'])};
}
