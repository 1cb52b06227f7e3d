import {statusByClock} from '../../../contract/eventRules';
import type {EventStatus, LocalEvent} from '../../../contract/events';
import {photoView} from '../photos/views';
import {distanceView, type Viewpoint} from '../posts/views';
import {personView} from '../users/views';
import type {EventRow} from './queries';

export function statusOf(event: EventRow, now: Date): EventStatus {
  return event.cancelled ? 'cancelled' : statusByClock(event, now);
}

export function eventView(event: EventRow, viewpoint: Viewpoint): LocalEvent {
  const {mine, now} = viewpoint;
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
    distance_m: distanceView(event, viewpoint),
    status: statusOf(event, now),
    anonymous: event.anonymous,
    allow_messages: event.allow_messages,
    created_at: event.created_at.toISOString(),
    photos: event.photos.map(photoView),
    poster: personView(event, event),
    mine,
  };
}
