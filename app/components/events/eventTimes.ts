import {tzOffset} from '@date-fns/tz';
import {statusByClock} from '../../../contract/eventRules';
import type {EventStatus, LocalEvent} from '../../../contract/events';
import {formatIn, formatTime} from '../../format/time';

export type EventTimes = Pick<
  LocalEvent,
  'starts_at' | 'ends_at' | 'time_zone'
>;

/** The stored status ages, and no frame marks a start or an end. */
export function statusAt(event: LocalEvent, now: Date): EventStatus {
  return event.status === 'cancelled' ? 'cancelled' : statusByClock(event, now);
}

export function isStillOn(event: LocalEvent, now: Date): boolean {
  return ['upcoming', 'live'].includes(statusAt(event, now));
}

export function dayKey(zone: string, instant: Date | string): string {
  return formatIn(zone, instant, 'yyyy-MM-dd');
}

/** "8:00 am – 1:00 pm", or "8:00 am – Sun 10 Jan, 4:00 pm". */
export function formatHours({starts_at, ends_at, time_zone: zone}: EventTimes) {
  const oneDay = dayKey(zone, starts_at) === dayKey(zone, ends_at);
  const endDay = oneDay ? '' : formatIn(zone, ends_at, 'EEE d MMM, ');
  return `${formatTime(zone, starts_at)} – ${endDay}${formatTime(zone, ends_at)}`;
}

/** "Sydney time", for a phone whose clock reads differently. */
export function zoneNote(times: EventTimes, phoneZone: string): string | null {
  const start = new Date(times.starts_at);
  const city = times.time_zone.replace(/.*\//, '').replace(/_/g, ' ');
  return tzOffset(times.time_zone, start) === tzOffset(phoneZone, start)
    ? null
    : `${city} time`;
}
