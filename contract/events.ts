import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {changesTo} from './changes';
import {
  pageQuerySchema,
  queryList,
  timestampSchema,
  type Timestamp,
} from './fields';
import {circleQuerySchema, latSchema, lngSchema, type Point} from './geo';
import type {Photo} from './photos';
import {addressSchema} from './places';
import type {FeedClientFrame, FeedServerFrame} from './postFeeds';
import {
  descriptionSchema,
  photoIdsSchema,
  titleSchema,
  type Person,
} from './posts';

export const eventTypeSchema = z.enum(
  ['garage_sale', 'moving_sale', 'clear_out', 'free_food'],
  'Choose what kind of event it is.',
);
export type EventType = z.output<typeof eventTypeSchema>;

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  garage_sale: 'Garage sale',
  moving_sale: 'Moving sale',
  clear_out: 'Street clear-out',
  free_food: 'Free food',
};

export const CHOOSE_FOOD_KIND = 'Choose garden produce or sealed pantry food.';
export const foodKindSchema = z.enum(
  ['garden', 'sealed_pantry'],
  CHOOSE_FOOD_KIND,
);
export type FoodKind = z.output<typeof foodKindSchema>;

export type EventStatus = 'upcoming' | 'live' | 'ended' | 'cancelled';

// Intl also takes offsets and any capitals, which an iPhone's calendar doesn't.
const ZONE_NAME = /^[A-Z][\w+-]*(\/[A-Z][\w+-]*)*$/;

const timeZoneSchema = z
  .string('Give an IANA time zone, like Australia/Sydney.')
  .refine(timeZone => {
    const [unknown] = attempt(() => new Intl.DateTimeFormat('en', {timeZone}));
    return !unknown && ZONE_NAME.test(timeZone);
  }, 'This is not an IANA time zone, like Australia/Sydney.');

const eventFields = z.object({
  type: eventTypeSchema,
  food_kind: foodKindSchema.nullable(),
  food_confirmed: z.boolean(),
  title: titleSchema,
  description: descriptionSchema,
  starts_at: timestampSchema,
  ends_at: timestampSchema,
  time_zone: timeZoneSchema,
  address: addressSchema,
  lat: latSchema,
  lng: lngSchema,
  anonymous: z.boolean(),
  allow_messages: z.boolean(),
  photo_ids: photoIdsSchema,
});

/** Each field by itself. `eventFaults` holds the rules between them. */
export const newEventSchema = eventFields.extend({
  food_kind: foodKindSchema.nullable().default(null),
  food_confirmed: z.boolean().default(false),
  description: descriptionSchema.default(''),
  anonymous: z.boolean().default(false),
  allow_messages: z.boolean().default(true),
  photo_ids: photoIdsSchema.default([]),
});
export type NewEvent = z.output<typeof newEventSchema>;

export const eventChangesSchema = changesTo(eventFields);
export type EventChanges = z.output<typeof eventChangesSchema>;

export const eventSearchSchema = circleQuerySchema.extend({
  ...pageQuerySchema.shape,
  types: queryList(eventTypeSchema).default([]),
});
export type EventSearch = z.output<typeof eventSearchSchema>;

export interface LocalEvent extends Point {
  id: string;
  type: EventType;
  food_kind: FoodKind | null;
  title: string;
  description: string;
  starts_at: Timestamp;
  ends_at: Timestamp;
  time_zone: string;
  address: string;
  distance_m?: number;
  status: EventStatus;
  anonymous: boolean;
  allow_messages: boolean;
  created_at: Timestamp;
  photos: Photo[];
  poster: Person | null;
  mine: boolean;
}

/** A busier circle's map shows the soonest. Its list still has them all. */
export const MOST_EVENTS_ON_MAP = 200;

export type EventClientFrame = FeedClientFrame<'event'>;
export type EventServerFrame = FeedServerFrame<'event', LocalEvent>;
