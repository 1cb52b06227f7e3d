import {tz} from '@date-fns/tz';
import {format} from 'date-fns';

export type Instant = Date | string;

/** Writes a date-fns pattern as the clocks of an IANA zone read. */
export function formatIn(
  zone: string,
  instant: Instant,
  pattern: string,
): string {
  return format(instant, pattern, {in: tz(zone)});
}

/** "8:00 am". */
export function formatTime(zone: string, instant: Instant): string {
  return formatIn(zone, instant, 'h:mm aaa');
}
