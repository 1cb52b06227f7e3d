import {statusAt} from '../../../contract/itemLife';
import type {Item} from '../../../contract/items';
import type {Place} from '../../../contract/places';
import {photoView} from '../photos/views';
import {distanceView, type Viewpoint} from '../posts/views';
import {personView} from '../users/views';
import type {ItemRow} from './queries';

export interface ItemViewpoint extends Viewpoint {
  /** The place that the giver sent to this viewer in a message. */
  shared?: Place | null;
}

function placeView(item: ItemRow, {mine, shared}: ItemViewpoint) {
  const exact = mine ? item : shared;
  return {
    lat: exact?.lat ?? item.public_lat,
    lng: exact?.lng ?? item.public_lng,
    approximate: !exact && item.location_type === 'home',
    approx_address: shared?.address ?? item.approx_address,
    address: exact?.address,
  };
}

export function itemView(item: ItemRow, viewpoint: ItemViewpoint): Item {
  const {mine, now} = viewpoint;
  const place = placeView(item, viewpoint);
  return {
    id: item.id,
    title: item.title,
    description: item.description,
    category: item.category,
    condition: item.condition,
    location_type: item.location_type,
    ...place,
    distance_m: distanceView(place, viewpoint),
    anonymous: item.anonymous,
    allow_messages: item.allow_messages,
    status: item.withdrawn ? 'removed' : statusAt(item, now),
    reserved: item.reserved,
    extended: item.extended,
    gone_reports: item.gone_reports,
    still_there_at: item.still_there_at?.toISOString() ?? null,
    created_at: item.created_at.toISOString(),
    expires_at: item.expires_at.toISOString(),
    photos: item.withdrawn ? [] : item.photos.map(photoView),
    poster: personView(item, item),
    mine,
  };
}
