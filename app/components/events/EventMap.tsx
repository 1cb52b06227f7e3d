import {useMemo} from 'react';
import {MOST_EVENTS_ON_MAP, type LocalEvent} from '../../../contract/events';
import {useNow} from '../../services/useNow';
import {Notice} from '../../ui';
import {MapNote} from '../map/MapNote';
import {MapStatus} from '../map/MapStatus';
import {PinMap} from '../map/PinMap';
import {SpotPager} from '../map/SpotPager';
import type {MapPin} from '../map/spots';
import {LocationBanner} from '../places/LocationBanner';
import {EventCard} from './EventCard';
import {isStillOn} from './eventTimes';
import {EVENT_LOOKS} from './labels';
import {useNearbyEvents, type EventFilter} from './queries';
import {useNoEvents} from './useNoEvents';

function toPin({id, lat, lng, title, photos, type}: LocalEvent): MapPin {
  const thumb_url = photos[0]?.thumb_url ?? null;
  return {id, lat, lng, title, thumb_url, icon: EVENT_LOOKS[type].icon};
}

export function EventMap(filter: EventFilter) {
  const {area, circle, type} = filter;
  const now = useNow();
  const noEvents = useNoEvents(filter);
  const {query, events} = useNearbyEvents('/events/map', filter);
  const pins = useMemo(
    () => events.filter(event => isStillOn(event, now)).map(toPin),
    [events, now],
  );
  const loaded = query.data && !query.isPlaceholderData;

  return (
    <PinMap
      area={area}
      circle={circle}
      points={pins}
      subject={loaded ? (type ?? 'all') : null}
      noun="event"
      notices={
        <>
          <MapStatus query={query} />
          <LocationBanner />
          {events.length >= MOST_EVENTS_ON_MAP && (
            <Notice
              icon="list"
              tone="blue"
              message="The map shows the soonest events. The list has them all."
            />
          )}
        </>
      }
      note={loaded && pins.length === 0 && <MapNote {...noEvents} />}
      renderSpot={spot => (
        <SpotPager
          posts={events.filter(({id}) => spot.pins.some(pin => pin.id === id))}
          renderCard={event => (
            <EventCard event={event} origin={area.measureFrom} dated floating />
          )}
        />
      )}
    />
  );
}
