import {useMutation} from '@tanstack/react-query';
import type {LocalEvent} from '../../../contract/events';
import {api} from '../../services/api/client';
import {retryIfPassing} from '../../services/api/errors';
import {useCalendarEntry} from '../calendar/useCalendarEntry';

/** Adds an event to the phone's calendar, and asks to hear if it changes. */
export function useEventCalendar(event: LocalEvent) {
  const follow = useMutation({
    mutationFn: (id: string) => api.post(`/events/${id}/calendar`),
    // The calendar works offline, so this waits for the network.
    networkMode: 'online',
    retry: retryIfPassing,
  });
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
    () => follow.mutate(event.id),
  );
}
