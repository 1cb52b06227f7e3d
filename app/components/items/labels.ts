import {LIFE_HOURS} from '../../../contract/itemLife';
import type {Condition, Item, LocationType} from '../../../contract/items';
import {formatDistance} from '../../format/distance';
import {formatAgo} from '../../format/time';
import {countOf, dotted} from '../../format/words';

export const CONDITION_LABELS: Record<Condition, string> = {
  as_new: 'As new',
  good: 'Good',
  worn: 'Worn',
  needs_repair: 'Needs repair',
};

export const LOCATION_TYPES = {
  kerb: {label: 'On the kerb', icon: 'location', tone: 'action'},
  home: {label: 'From a home', icon: 'home', tone: 'blue'},
} as const;

export const STATE_BADGES = {
  reserved: {label: 'Reserved', icon: 'bookmark', tone: 'amber'},
  taken: {label: 'Taken', icon: 'checkmark-done', tone: 'green'},
  expired: {label: 'Expired', icon: 'hourglass-outline'},
  removed: {label: 'Removed', icon: 'trash-outline'},
} as const;

/** "3 days" or "14 days". */
export function lifeOf(type: LocationType): string {
  return countOf(LIFE_HOURS[type] / 24, 'day');
}

/** "About 600 m · posted 2 h ago". */
export function distanceAndAge(item: Item, now: Date): string {
  const age = formatAgo(item.created_at, now);
  return item.distance_m === undefined
    ? `Posted ${age}`
    : dotted(
        formatDistance(item.distance_m, item.approximate),
        `posted ${age}`,
      );
}
