import {distanceMetres, type Point} from '../../../contract/geo';
import type {Call} from '../../context';
import type {PostColumns} from './queries';

/** All that a post's view needs to know of who is looking. */
export interface Viewpoint {
  mine: boolean;
  now: Date;
  /** Where to measure `distance_m` from. */
  origin?: Point | null;
}

export function viewpointOn(
  {viewer, now}: Call,
  post: PostColumns,
  origin?: Point | null,
): Viewpoint {
  return {mine: post.owner_id === viewer.id, now, origin};
}

export function distanceView(shownPoint: Point, {origin}: Viewpoint) {
  return origin ? Math.round(distanceMetres(origin, shownPoint)) : undefined;
}
