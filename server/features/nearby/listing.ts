import {toRadians, type Point} from '../../../contract/geo';
import {conditionSchema, type Condition} from '../../../contract/items';
import type {Placement} from '../../../contract/markers';
import {categorySchema, type Category} from '../../../contract/posts';
import type {Attributed} from '../posts/visibility';

/** The columns of an item that its trigger announces. */
export interface ListingRow extends Attributed {
  owner_id: string;
  listed: boolean;
  public_lat: number;
  public_lng: number;
  category: Category;
  condition: Condition;
  /** A `tsvector` as text: each word in single quotes. */
  search_words: string;
  created_at: Date | string;
  expires_at: Date | string;
}

/** A point on the unit sphere. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** All that a search reads of a listed item. Its point is the public one. */
export interface Listing extends Attributed, Point, Vector {
  category: Category;
  condition: Condition;
  words: string;
  createdAt: number;
  expiresAt: number;
}

export function toVector(point: Point): Vector {
  const [lat, lng] = [toRadians(point.lat), toRadians(point.lng)];
  return {
    x: Math.cos(lat) * Math.cos(lng),
    y: Math.cos(lat) * Math.sin(lng),
    z: Math.sin(lat),
  };
}

/** Twice the root of the haversine: it orders as distance does, without trigonometry. */
export function chordBetween(a: Vector, b: Vector): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
}

export function toListing(row: ListingRow): Listing {
  const {public_lat: lat, public_lng: lng} = row;
  const {x, y, z} = toVector({lat, lng});
  return {
    id: row.id,
    persona_id: row.persona_id,
    lat,
    lng,
    x,
    y,
    z,
    // Shared strings, not each row's own copies: they are quicker to compare.
    category: categorySchema.enum[row.category],
    condition: conditionSchema.enum[row.condition],
    words: row.search_words,
    createdAt: new Date(row.created_at).getTime(),
    expiresAt: new Date(row.expires_at).getTime(),
  };
}

export function placementOf({lat, lng, expiresAt}: Listing): Placement {
  return {lat, lng, expires_at: new Date(expiresAt).toISOString()};
}
