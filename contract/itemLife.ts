import {addHours} from 'date-fns/addHours';
import {min} from 'date-fns/min';
import type {ItemStatus, LocationType} from './items';

/** How long an item is listed, and how much Extend adds. */
export const LIFE_HOURS: Record<LocationType, number> = {
  kerb: 72,
  home: 14 * 24,
};

/** How long before its end an item is "ending soon", and its owner is reminded. */
export const ENDING_SOON_HOURS: Record<LocationType, number> = {
  kerb: 6,
  home: 24,
};

/** So many people saying Gone within so many hours end a kerb item. */
export const GONE_RULE = {reports: 3, withinHours: 24} as const;

/** An item is expired from the moment of its expiry, whatever is stored. */
export function statusAt(
  item: {status: ItemStatus; expires_at: Date | string},
  now: Date,
): ItemStatus {
  return item.status === 'active' && new Date(item.expires_at) <= now
    ? 'expired'
    : item.status;
}

export function endsSoon(
  item: {location_type: LocationType; expires_at: string},
  now: Date,
): boolean {
  const hours = ENDING_SOON_HOURS[item.location_type];
  return new Date(item.expires_at) <= addHours(now, hours);
}

interface Lifetime {
  location_type: LocationType;
  extended: boolean;
  created_at: Date;
  expires_at: Date;
}

/** When an item ends once it is offered as `type`. */
export function expiryAs(type: LocationType, item: Lifetime, now: Date): Date {
  if (type === item.location_type) {
    return item.expires_at;
  }
  return type === 'kerb'
    ? min([item.expires_at, addHours(now, LIFE_HOURS.kerb)])
    : addHours(item.created_at, LIFE_HOURS.home * (item.extended ? 2 : 1));
}
