import type {EventSpan} from './eventRules';
import {formatIn, formatTime, type Instant} from './zonedTime';

interface Times extends EventSpan {
  time_zone: string;
}

const dayOf = (zone: string, instant: Instant) =>
  formatIn(zone, instant, 'EEE d MMM, ');

/** "8:00 am – 1:00 pm", or "8:00 am – Sun 10 Jan, 4:00 pm", in the event's own zone. */
export function formatHours({starts_at, ends_at, time_zone: zone}: Times) {
  const endDay = dayOf(zone, ends_at);
  const otherDay = endDay === dayOf(zone, starts_at) ? '' : endDay;
  return `${formatTime(zone, starts_at)} – ${otherDay}${formatTime(zone, ends_at)}`;
}

/** "Sun 3 Oct, 8:00 am – 1:00 pm". */
export function formatDayAndHours(times: Times) {
  return dayOf(times.time_zone, times.starts_at) + formatHours(times);
}
