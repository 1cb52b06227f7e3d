import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {Timestamp} from '../../../contract/fields';
import {formatIn, formatTime} from '../../../contract/zonedTime';
import {nearDayName} from '../../format/time';
import {useNow} from '../../services/useNow';
import {useServices} from '../../services/useServices';

export interface Moments {
  /** "Today 9:12 am", "Sat 10:00 am", "9 Jan 10:00 am". */
  full(instant: Timestamp): string;
  /** Today's time, or another day's name. */
  brief(instant: Timestamp): string;
}

/** Names instants by the phone's own clock. */
export function useMoments(): Moments {
  const zone = useServices().clock.timeZone();
  const now = useNow();

  function dayOf(instant: Timestamp) {
    const withinWeek = Math.abs(differenceInCalendarDays(instant, now)) < 6;
    return (
      nearDayName(zone, instant, now) ??
      formatIn(zone, instant, withinWeek ? 'EEE' : 'd MMM')
    );
  }

  return {
    full: instant => `${dayOf(instant)} ${formatTime(zone, instant)}`,
    brief: instant =>
      dayOf(instant) === 'Today' ? formatTime(zone, instant) : dayOf(instant),
  };
}
