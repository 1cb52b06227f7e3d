import {z} from 'zod';
import {setOf, type Timestamp} from './fields';
import {pointSchema, radiusKmSchema} from './geo';
import {TEXT_LIMITS} from './limits';
import {itemFiltersSchema} from './nearby';
import {categorySchema} from './posts';
import type {Plan} from './products';
import {opaqueString, typedText} from './text';

export const purchaseSchema = z.object({
  signed_transaction: opaqueString(32_768),
});

export interface Subscription {
  /** In `grace`, a payment has failed and the store is still trying. */
  state: 'none' | 'renewing' | 'ending' | 'grace' | 'lapsed';
  plan: Plan | null;
  expires_at: Timestamp | null;
}

export const FILTER_NAME_LIMIT = {...TEXT_LIMITS.title, min: 1};

export const filterNameSchema = z.object({
  name: typedText('name', FILTER_NAME_LIMIT),
});

export const newSavedFilterSchema = itemFiltersSchema.extend(
  filterNameSchema.shape,
);
export type NewSavedFilter = z.output<typeof newSavedFilterSchema>;

export interface SavedFilter extends NewSavedFilter {
  id: string;
}

export const alertRuleSchema = pointSchema.extend({
  /** What the point follows: the phone, or the profile's home location. */
  centre: z
    .enum(['current', 'home'], 'The centre is current or home.')
    .default('current'),
  radius_km: radiusKmSchema,
  categories: setOf(categorySchema).min(1, 'Choose at least one category.'),
  enabled: z.boolean().default(true),
});
export type AlertRule = z.output<typeof alertRuleSchema>;
