import {z} from 'zod';
import {setOf} from './fields';
import {latSchema, lngSchema, radiusKmSchema} from './geo';
import {conditionSchema, type Item} from './items';
import {TEXT_LIMITS} from './limits';
import {categorySchema} from './posts';
import {typedText} from './text';

export const RECENCY_HOURS = [1, 24, 168] as const;

/** What the Filters sheet sets, and a saved filter stores. */
export const itemFiltersSchema = z.object({
  radius_km: radiusKmSchema,
  categories: setOf(categorySchema).default([]),
  conditions: setOf(conditionSchema).default([]),
  recency_hours: z
    .literal(RECENCY_HOURS, 'Recency is 1, 24 or 168 hours.')
    .nullable()
    .default(null),
});
export type ItemFilters = z.output<typeof itemFiltersSchema>;

export const subscribeFrameSchema = itemFiltersSchema
  .omit({radius_km: true})
  .extend({
    type: z.literal('subscribe'),
    lat: latSchema,
    lng: lngSchema,
    radius: radiusKmSchema,
    q: typedText('search', TEXT_LIMITS.keywords).default(''),
  });

export type NearbyClientFrame = z.input<typeof subscribeFrameSchema>;

export type NearbyServerFrame =
  | {type: 'subscribed'}
  | {type: 'item.created'; item: Item}
  | {type: 'item.updated'; item: Item | {id: string; status: 'removed'}};
