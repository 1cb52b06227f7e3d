import {RADIUS_KM} from './limits';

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
