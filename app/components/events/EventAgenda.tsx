import {useMemo} from 'react';
import {useNow} from '../../services/useNow';
import {EmptyState, PagedList, SectionHeading} from '../../ui';
import {DistanceChip} from '../feeds/DistanceChip';
import {toAgenda} from './agenda';
import {EventCard} from './EventCard';
import {useNearbyEvents, type EventFilter} from './queries';
import {useNoEvents} from './useNoEvents';

export function EventAgenda(filter: EventFilter) {
  const now = useNow();
  const noEvents = useNoEvents(filter);
  const {query, events} = useNearbyEvents('/events', filter);
  const rows = useMemo(() => toAgenda(events, now), [events, now]);
  return (
    <PagedList
      // Another type is another list, which starts at its top.
      key={filter.type}
      query={query}
      rows={rows}
      keyExtractor={row => row.id}
      getItemType={row => ('heading' in row ? 'heading' : 'event')}
      renderItem={({item}) =>
        'heading' in item ? (
          <SectionHeading heading={item.heading} detail={item.detail} />
        ) : (
          <EventCard event={item} origin={filter.area.measureFrom} />
        )
      }
      {...(!query.hasNextPage && {ListFooterComponent: DistanceChip})}
      empty={
        <>
          <EmptyState {...noEvents} />
          <DistanceChip />
        </>
      }
    />
  );
}
