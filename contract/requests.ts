import {z} from 'zod';
import {changesTo} from './changes';
import {pageQuerySchema, type Timestamp} from './fields';
import {circleQuerySchema, latSchema, lngSchema, type Point} from './geo';
import {TEXT_LIMITS} from './limits';
import type {FeedClientFrame, FeedServerFrame} from './postFeeds';
import {categorySchema, titleSchema, type Category, type Person} from './posts';
import {typedText} from './text';

/** How near an item must be to match a request. */
export const MATCH_RADIUS_KM = 5;

const requestStatusSchema = z.enum(
  ['open', 'fulfilled', 'closed'],
  'The status is open, fulfilled or closed.',
);
export type RequestStatus = z.output<typeof requestStatusSchema>;
export type RequestOutcome = Exclude<RequestStatus, 'open'>;

const requestFields = z.object({
  title: titleSchema,
  category: categorySchema,
  note: typedText('note', TEXT_LIMITS.description),
  lat: latSchema,
  lng: lngSchema,
});

export const newRequestSchema = requestFields.extend({
  note: requestFields.shape.note.default(''),
});
export type NewRequest = z.output<typeof newRequestSchema>;

export const requestChangesSchema = changesTo(requestFields);
export type RequestChanges = z.output<typeof requestChangesSchema>;

export const requestSearchSchema = circleQuerySchema.extend(
  pageQuerySchema.shape,
);
export type RequestSearch = z.output<typeof requestSearchSchema>;

export const ownRequestsQuerySchema = pageQuerySchema.extend({
  status: requestStatusSchema.optional(),
});
export type OwnRequestsQuery = z.output<typeof ownRequestsQuerySchema>;

/** A post on the Looking For board. Only its owner gets the true point. */
export interface WantedRequest extends Point {
  id: string;
  title: string;
  category: Category;
  note: string;
  approximate: boolean;
  /** The suburb, or empty where there is no address data. */
  approx_address: string;
  distance_m?: number;
  status: RequestStatus;
  created_at: Timestamp;
  poster: Person | null;
  mine: boolean;
}

export type RequestClientFrame = FeedClientFrame<'request'>;
export type RequestServerFrame = FeedServerFrame<'request', WantedRequest>;
