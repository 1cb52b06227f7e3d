import type {WantedRequest} from '../../../contract/requests';
import {publicPointOf} from '../posts/place';
import {distanceView, type Viewpoint} from '../posts/views';
import {personView} from '../users/views';
import type {RequestRow} from './queries';

export function requestView(
  request: RequestRow,
  viewpoint: Viewpoint,
): WantedRequest {
  const {mine} = viewpoint;
  const point = mine ? request : publicPointOf(request);
  return {
    id: request.id,
    title: request.title,
    category: request.category,
    note: request.note,
    lat: point.lat,
    lng: point.lng,
    approximate: !mine,
    approx_address: request.approx_address,
    distance_m: distanceView(point, viewpoint),
    status: request.status,
    created_at: request.created_at.toISOString(),
    poster: personView(request, {anonymous: false}),
    mine,
  };
}
