import {RADIUS_KM} from './limits';
import type {ItemFilters} from './nearby';

export function isPro(proExpiresAt: Date | string | null, now: Date): boolean {
  return proExpiresAt !== null && new Date(proExpiresAt) > now;
}

export interface TieredFilters {
  radius_km: number;
  categories?: readonly string[];
  conditions?: readonly string[];
  recency_hours?: number | null;
}

/** Names the first choice that only Pro has, or null if all are free. */
export function proChoiceIn(filters: TieredFilters): string | null {
  if (filters.radius_km < RADIUS_KM.freeMin) {
    return `A distance under ${RADIUS_KM.freeMin} km`;
  }
  if ((filters.categories?.length ?? 0) > 1) {
    return 'Choosing several categories';
  }
  if (filters.conditions?.length) {
    return 'Filtering by condition';
  }
  return filters.recency_hours ? 'Filtering by recency' : null;
}

/** What filters fall back to without Pro. Each only widens, so no find disappears. */
export function withinFreeLimits<Filters extends ItemFilters>(
  filters: Filters,
): Filters {
  return {
    ...filters,
    radius_km: Math.max(filters.radius_km, RADIUS_KM.freeMin),
    categories: filters.categories.length > 1 ? [] : filters.categories,
    conditions: [],
    recency_hours: null,
  };
}
