import {millisecondsInDay} from 'date-fns/constants';
import type {FieldErrors} from './errors';
import {
  CHOOSE_FOOD_KIND,
  type EventStatus,
  type EventType,
  type FoodKind,
} from './events';

export const MOST_DAYS_AHEAD = 90;
const MOST_DAYS_LONG = 365;

/** How long an event stays on the list after its end. */
export const LISTED_AFTER_END_MS = millisecondsInDay;

export interface EventSpan {
  starts_at: Date | string;
  ends_at: Date | string;
}

interface Food {
  type: EventType | null;
  food_kind: FoodKind | null;
  food_confirmed: boolean;
}

/** The status of an event that wasn't cancelled. */
export function statusByClock(times: EventSpan, now: Date): EventStatus {
  if (now >= new Date(times.ends_at)) {
    return 'ended';
  }
  return now >= new Date(times.starts_at) ? 'live' : 'upcoming';
}

function timeFaults(times: EventSpan, now: Date): FieldErrors {
  const start = new Date(times.starts_at).getTime();
  const end = new Date(times.ends_at).getTime();
  if (start - now.getTime() > MOST_DAYS_AHEAD * millisecondsInDay) {
    return {
      starts_at: `The start can be up to ${MOST_DAYS_AHEAD} days ahead.`,
    };
  }
  if (end <= start) {
    return {ends_at: 'The end time must be after the start time.'};
  }
  if (end <= now.getTime()) {
    return {ends_at: 'The end time has already passed.'};
  }
  return end - start > MOST_DAYS_LONG * millisecondsInDay
    ? {ends_at: `An event can run for up to ${MOST_DAYS_LONG} days.`}
    : {};
}

function foodFaults({type, food_kind, food_confirmed}: Food): FieldErrors {
  if (type !== 'free_food') {
    return {};
  }
  return {
    ...(!food_kind && {food_kind: CHOOSE_FOOD_KIND}),
    ...(!food_confirmed && {
      food_confirmed:
        'Confirm that it’s only garden produce or sealed pantry food.',
    }),
  };
}

/** What the form and the server both refuse, in a new event or an edited one. */
export function eventFaults(event: EventSpan & Food, now: Date): FieldErrors {
  return {...timeFaults(event, now), ...foodFaults(event)};
}
