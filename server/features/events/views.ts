import {statusByClock} from '../../../contract/eventRules';
import type {EventStatus, LocalEvent} from '../../../contract/events';
import {distanceMetres, type Point} from '../../../contract/geo';
import {photoView} from '../photos/views';
import {personView} from '../users/views';
import type {EventRow} from './queries';

interface Viewpoint {
  mine: boolean;
  now: Date;
  /** Where to measure `distance_m` from. */
  origin?: Point | null;
}

export function statusOf(event: EventRow, now: Date): EventStatus {
  return event.cancelled ? 'cancelled' : statusByClock(event, now);
}

export function eventView(
  event: EventRow,
  {mine, now, origin}: Viewpoint,
): LocalEvent {
  return {
    id: event.id,
    type: event.type,
    food_kind: event.food_kind,
    title: event.title,
    description: event.description,
    starts_at: event.starts_at.toISOString(),
    ends_at: event.ends_at.toISOString(),
    time_zone: event.time_zone,
    address: event.address,
    lat: event.lat,
    lng: event.lng,
    distance_m: origin ? Math.round(distanceMetres(origin, event)) : undefined,
    status: statusOf(event, now),
    anonymous: event.anonymous,
    allow_messages: event.allow_messages,
    created_at: event.created_at.toISOString(),
    photos: event.photos.map(photoView),
    poster: personView(event, event),
    mine,
  };
}
