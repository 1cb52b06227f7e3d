import {TZDate} from '@date-fns/tz';
import {readFile} from 'node:fs/promises';
import CalendarEvents from 'react-native-calendar-events';
import {expect, it, vi} from 'vitest';
import {calendar} from '../../app/services/device/calendar';
import {nativeError} from './nativeEvents';

vi.mock('react-native-calendar-events', () => ({
  default: {
    requestPermissions: vi.fn(async () => 'authorized'),
    saveEvent: vi.fn(async () => 'event-id'),
  },
}));

const timeZone = 'Australia/Sydney';
// The clocks go forward between these two.
const entry = {
  title: 'Street clear-out',
  startsAt: new TZDate(2030, 9, 5, 18, 0, timeZone),
  endsAt: new TZDate(2030, 9, 6, 18, 0, timeZone),
  timeZone,
  location: '27 Ashvane St',
  notes: 'Bring a bag.',
};

it('saves instants in the one format that the library reads', async () => {
  expect(await calendar.add(entry)).toBe('added');
  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Street clear-out', {
    startDate: '2030-10-05T08:00:00.000Z',
    endDate: '2030-10-06T07:00:00.000Z',
    timeZone,
    location: '27 Ashvane St',
    notes: 'Bring a bag.',
  });
});

it('saves nothing without permission', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('denied');
  expect(await calendar.add(entry)).toBe('denied');
  expect(CalendarEvents.saveEvent).not.toHaveBeenCalled();
});

it('rejects when the save fails', async () => {
  CalendarEvents.saveEvent.mockRejectedValue(
    nativeError('error', 'No calendar has been set.'),
  );
  await expect(calendar.add(entry)).rejects.toThrow('No calendar');
});

it('is installed with the patch that iOS 17 needs', async () => {
  const source = await readFile(
    'node_modules/react-native-calendar-events/ios/RNCalendarEvents.m',
  );
  expect(source.includes('requestWriteOnlyAccessToEventsWithCompletion')).toBe(
    true,
  );
});
