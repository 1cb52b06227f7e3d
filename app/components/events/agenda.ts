import {sortBy} from 'es-toolkit';
import {LISTED_AFTER_END_MS} from '../../../contract/eventRules';
import type {LocalEvent} from '../../../contract/events';
import {formatIn} from '../../../contract/zonedTime';
import {nearDayName} from '../../format/time';
import {dayKey, isStillOn, statusAt} from './eventTimes';

interface DayHeading {
  id: string;
  heading: string;
  detail: string;
}

export type AgendaRow = DayHeading | LocalEvent;

// Its id sorts after every date.
const ENDED = {id: 'ended', heading: 'Ended', detail: 'In the last 24 hours'};

function headingOf(event: LocalEvent, now: Date): DayHeading {
  const status = statusAt(event, now);
  if (status === 'ended') {
    return ENDED;
  }
  // An event that began days ago and is still on belongs to today.
  const day = status === 'live' ? now : event.starts_at;
  const zone = event.time_zone;
  const near = nearDayName(zone, day, now);
  return {
    id: dayKey(zone, day),
    heading: near ?? formatIn(zone, day, 'EEEE'),
    detail: formatIn(zone, day, near ? 'EEEE d MMMM' : 'd MMMM'),
  };
}

function isListed(event: LocalEvent, now: Date): boolean {
  return isStillOn(event, new Date(now.getTime() - LISTED_AFTER_END_MS));
}

/** Puts events under a heading for each day, with ended ones last. */
export function toAgenda(events: LocalEvent[], now: Date): AgendaRow[] {
  const entries = events
    .filter(event => isListed(event, now))
    .map(event => ({event, day: headingOf(event, now)}));
  return sortBy(entries, [({day}) => day.id]).flatMap(
    ({event, day}, index, all) =>
      all[index - 1]?.day.id === day.id ? [event] : [day, event],
  );
}
