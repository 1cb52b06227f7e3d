import type {LocalEvent} from '../../../contract/events';
import {useCalendarEntry} from '../calendar/useCalendarEntry';
import {useNoteCalendarAdd} from './calendarAdds';

/** Adds an event to the phone's calendar, and asks to hear if it changes. */
export function useEventCalendar(event: LocalEvent) {
  const noteAdd = useNoteCalendarAdd(event.id);
  return useCalendarEntry(
    event.id,
    {
      title: event.title,
      startsAt: new Date(event.starts_at),
      endsAt: new Date(event.ends_at),
      timeZone: event.time_zone,
      location: event.address,
      notes: event.description,
    },
    noteAdd,
  );
}
