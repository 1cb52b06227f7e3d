import {tz} from '@date-fns/tz';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {Instant} from '../../contract/zonedTime';
import {countOf} from './words';

const NEAR_DAYS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function formatSpan(minutes: number, whole: (value: number) => number) {
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = whole(minutes / 60);
  return hours < 24 ? `${hours} h` : countOf(whole(hours / 24), 'day');
}

/** "just now", "12 min ago", "2 h ago", "3 days ago". */
export function formatAgo(instant: Instant, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  return minutes < 1 ? 'just now' : `${formatSpan(minutes, Math.floor)} ago`;
}

/** "40 min", "3 h", "13 days". */
export function formatTimeLeft(instant: Instant, now: Date): string {
  return formatSpan(Math.max(1, differenceInMinutes(instant, now)), Math.round);
}

/** "Yesterday", "Today" or "Tomorrow", if it is one of them. */
export function nearDayName(
  zone: string,
  instant: Instant,
  now: Date,
): string | undefined {
  return NEAR_DAYS.get(differenceInCalendarDays(instant, now, {in: tz(zone)}));
}
