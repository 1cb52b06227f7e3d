import {tz} from '@date-fns/tz';
import {format} from 'date-fns/format';

interface Times {
  starts_at: Date | string;
  ends_at: Date | string;
  time_zone: string;
}

const dayOf = (instant: Date | string, zone: string) =>
  format(instant, 'EEE d MMM, ', {in: tz(zone)});

const timeOf = (instant: Date | string, zone: string) =>
  format(instant, 'h:mm aaa', {in: tz(zone)});

/** "8:00 am – 1:00 pm", or "8:00 am – Sun 10 Jan, 4:00 pm", in the event's own zone. */
export function formatHours({starts_at, ends_at, time_zone: zone}: Times) {
  const endDay = dayOf(ends_at, zone);
  const otherDay = endDay === dayOf(starts_at, zone) ? '' : endDay;
  return `${timeOf(starts_at, zone)} – ${otherDay}${timeOf(ends_at, zone)}`;
}

/** "Sun 3 Oct, 8:00 am – 1:00 pm". */
export function formatDayAndHours(times: Times) {
  return dayOf(times.starts_at, times.time_zone) + formatHours(times);
}
