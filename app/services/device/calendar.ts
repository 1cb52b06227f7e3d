import CalendarEvents from 'react-native-calendar-events';
import type {Calendar} from '../ports/calendar';

/** Rests on patches/react-native-calendar-events, which asks for write-only access. */
export const calendar: Calendar = {
  async add({title, startsAt, endsAt, timeZone, location, notes}) {
    if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
      return 'denied';
    }
    await CalendarEvents.saveEvent(title, {
      startDate: toInstant(startsAt),
      endDate: toInstant(endsAt),
      timeZone,
      location,
      notes,
    });
    return 'added';
  },
};

/** UTC with milliseconds, as the library needs. A zoned date would write its own offset. */
function toInstant(date: Date): string {
  return new Date(date.getTime()).toISOString();
}
