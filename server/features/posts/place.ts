import type {Point} from '../../../contract/geo';
import {snapToGrid} from '../../../contract/privacyGrid';
import type {Database} from '../../db/database';
import {suburbAt} from '../places/lookup';

export interface PublicPoint {
  public_lat: number;
  public_lng: number;
}

/** What neighbours learn of where a post is. */
export interface PublicPlace extends PublicPoint {
  approx_address: string;
}

export function publicPointOf(post: PublicPoint): Point {
  return {lat: post.public_lat, lng: post.public_lng};
}

/** For a home, it all comes from its grid cell. */
export async function areaOf(db: Database, home: Point): Promise<PublicPlace> {
  const cell = snapToGrid(home);
  return {
    public_lat: cell.lat,
    public_lng: cell.lng,
    approx_address: await suburbAt(db, cell),
  };
}
