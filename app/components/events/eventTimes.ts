import {tzOffset} from '@date-fns/tz';
import {statusByClock} from '../../../contract/eventRules';
import type {EventStatus, LocalEvent} from '../../../contract/events';
import {formatIn} from '../../../contract/zonedTime';

type EventTimes = Pick<LocalEvent, 'starts_at' | 'ends_at' | 'time_zone'>;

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

/** "Sydney time". */
export function zoneName(zone: string): string {
  return `${zone.replace(/.*\//, '').replace(/_/g, ' ')} time`;
}

/** The zone's name, for a phone whose clock reads differently. */
export function zoneNote(times: EventTimes, phoneZone: string): string | null {
  const start = new Date(times.starts_at);
  return tzOffset(times.time_zone, start) === tzOffset(phoneZone, start)
    ? null
    : zoneName(times.time_zone);
}
