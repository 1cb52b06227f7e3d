import {z} from 'zod';
import {boundsQuerySchema} from './bounds';
import {
  pageQuerySchema,
  queryList,
  queryNumber,
  setOf,
  type Page,
  type Timestamp,
} from './fields';
import {circleQuerySchema, latSchema, lngSchema, radiusKmSchema} from './geo';
import {conditionSchema, type Item} from './items';
import {TEXT_LIMITS} from './limits';
import type {Markers, Placement} from './markers';
import type {RemovedPost} from './postFeeds';
import {categorySchema} from './posts';
import {typedText} from './text';

export const RECENCY_HOURS = [1, 24, 168] as const;

const recencySchema = z.literal(
  RECENCY_HOURS,
  'Recency is 1, 24 or 168 hours.',
);
const keywordsSchema = typedText('search', TEXT_LIMITS.keywords).default('');

/** What the Filters sheet sets, and a saved filter stores. */
export const itemFiltersSchema = z.object({
  radius_km: radiusKmSchema,
  categories: setOf(categorySchema).default([]),
  conditions: setOf(conditionSchema).default([]),
  recency_hours: recencySchema.nullable().default(null),
});
export type ItemFilters = z.output<typeof itemFiltersSchema>;

/** The query of `GET /items/map`. */
export const itemSearchSchema = circleQuerySchema.extend({
  categories: queryList(categorySchema).default([]),
  conditions: queryList(conditionSchema).default([]),
  recency_hours: queryNumber(recencySchema).nullable().default(null),
  q: keywordsSchema,
  /** Narrows the circle to a viewport, a cluster's cell or one spot. */
  bounds: boundsQuerySchema.optional(),
});
export type ItemSearch = z.output<typeof itemSearchSchema>;

/** The query of `GET /items`. */
export const itemListQuerySchema = itemSearchSchema.extend({
  ...pageQuerySchema.shape,
  sort: z
    .enum(['nearest', 'newest'], 'Sort by nearest or newest.')
    .default('nearest'),
  /** Where distances are measured from, if not from the circle's centre. */
  from_lat: queryNumber(latSchema).optional(),
  from_lng: queryNumber(lngSchema).optional(),
});
export type ItemListQuery = z.output<typeof itemListQuerySchema>;
export type ItemSort = ItemListQuery['sort'];

/** Changes to items are numbered in commit order. An answer holds those up to this. */
interface Revised {
  revision: number;
}

export type ItemPage = Page<'items', Item> & Revised;

export interface ItemMap extends Markers, Revised {
  total: number;
  /** Of the `MapGrid` that the clusters are cells of. */
  level: number;
  /** Items that had expired by this time aren't counted. */
  as_of: Timestamp;
}

export const subscribeFrameSchema = itemFiltersSchema
  .omit({radius_km: true})
  .extend({
    type: z.literal('subscribe'),
    lat: latSchema,
    lng: lngSchema,
    radius: radiusKmSchema,
    q: keywordsSchema,
  });

export type NearbyClientFrame = z.input<typeof subscribeFrameSchema>;

interface MoveEnd extends Placement {
  /** A kerb spot that has become a home, so it may not be in the cluster that counted it. */
  blurred?: true;
}

/** `from` and `to` are null where the item wasn't, or isn't, a result of the subscription. */
export interface ItemMove extends Revised {
  from: MoveEnd | null;
  to: MoveEnd | null;
}

export type ItemFrame =
  | ({type: 'item.created'; item: Item} & ItemMove)
  | ({type: 'item.updated'; item: Item | RemovedPost} & ItemMove);

export type NearbyServerFrame = ({type: 'subscribed'} & Revised) | ItemFrame;
