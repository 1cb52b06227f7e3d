import {z} from 'zod';
import {changesTo} from './changes';
import type {Timestamp} from './fields';
import type {Point} from './geo';
import type {Photo} from './photos';
import {placeSchema} from './places';
import {
  categorySchema,
  descriptionSchema,
  photoIdsSchema,
  titleSchema,
  type Category,
  type Person,
} from './posts';

export const conditionSchema = z.enum(
  ['as_new', 'good', 'worn', 'needs_repair'],
  'Choose a condition.',
);
export type Condition = z.output<typeof conditionSchema>;

export const locationTypeSchema = z.enum(
  ['kerb', 'home'],
  'Say whether it’s on the kerb or at your home.',
);
export type LocationType = z.output<typeof locationTypeSchema>;

export type ItemStatus = 'active' | 'taken' | 'expired' | 'removed';

const itemFields = z.object({
  title: titleSchema,
  description: descriptionSchema,
  category: categorySchema,
  condition: conditionSchema,
  location_type: locationTypeSchema,
  ...placeSchema.shape,
  anonymous: z.boolean(),
  allow_messages: z.boolean(),
  photo_ids: photoIdsSchema,
});

export const newItemSchema = itemFields.extend({
  description: descriptionSchema.default(''),
  address: itemFields.shape.address.default(''),
  anonymous: z.boolean().default(false),
  allow_messages: z.boolean().default(true),
  photo_ids: photoIdsSchema.default([]),
});
export type NewItem = z.output<typeof newItemSchema>;

export const itemChangesSchema = changesTo(itemFields);
export type ItemChanges = z.output<typeof itemChangesSchema>;

/** For anyone but its owner, a home item's point is its public point. */
export interface Item extends Point {
  id: string;
  title: string;
  description: string;
  category: Category;
  condition: Condition;
  location_type: LocationType;
  approximate: boolean;
  approx_address: string;
  /** Only for the owner, and for someone with whom they shared it. */
  address?: string;
  distance_m?: number;
  anonymous: boolean;
  allow_messages: boolean;
  status: ItemStatus;
  reserved: boolean;
  extended: boolean;
  gone_reports: number;
  still_there_at: Timestamp | null;
  created_at: Timestamp;
  expires_at: Timestamp;
  photos: Photo[];
  poster: Person | null;
  mine: boolean;
}

/** What `GET /items/:id` and every change to an item answer with. */
export interface ItemDetail extends Item {
  /** The place is the one that the giver sent to this viewer in a message. */
  address_shared: boolean;
  /** This viewer's Gone report is among `gone_reports`. */
  reported_gone: boolean;
}
