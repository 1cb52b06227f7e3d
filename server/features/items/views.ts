import {distanceMetres, type Point} from '../../../contract/geo';
import {statusAt} from '../../../contract/itemLife';
import type {Item} from '../../../contract/items';
import {photoView} from '../photos/views';
import {personView} from '../users/views';
import type {ItemRow} from './queries';

/** Who is looking. Without `origin` and `shared`, there are only two kinds. */
export interface ItemViewpoint {
  mine: boolean;
  now: Date;
  /** Where to measure `distance_m` from. */
  origin?: Point | null;
  /** The place that the giver sent to this viewer in a message. */
  shared?: (Point & {address: string}) | null;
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
  const {mine, now, origin} = viewpoint;
  const place = placeView(item, viewpoint);
  return {
    id: item.id,
    title: item.title,
    description: item.description,
    category: item.category,
    condition: item.condition,
    location_type: item.location_type,
    ...place,
    distance_m: origin ? Math.round(distanceMetres(origin, place)) : undefined,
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
