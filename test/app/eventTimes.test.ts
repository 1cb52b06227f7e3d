import {sortBy} from 'es-toolkit';
import {expect, it} from 'vitest';
import {toAgenda} from '../../app/components/events/agenda';
import {zoneNote} from '../../app/components/events/eventTimes';
import {blankEvent} from '../../app/components/events/form/eventValues';
import {formatHours} from '../../contract/eventHours';

const sale = (id, starts_at, ends_at, status = 'upcoming') => ({
  id,
  starts_at: new Date(starts_at).toISOString(),
  ends_at: new Date(ends_at).toISOString(),
  time_zone: 'Australia/Sydney',
  status,
});

it('names the end’s day when it is another, and the zone when the phone’s differs', () => {
  const weekend = sale('a', '2027-10-02T08:00+10:00', '2027-10-03T16:00+11:00');
  expect(formatHours(weekend)).toBe('8:00 am – Sun 3 Oct, 4:00 pm');
  expect(zoneNote(weekend, 'Australia/Perth')).toBe('Sydney time');
  expect(zoneNote(weekend, 'Australia/Melbourne')).toBeNull();
});

it('heads each day in the events’ own zone, with what is on under today', () => {
  const events = [
    sale('later', '2027-01-16T08:00+11:00', '2027-01-16T13:00+11:00'),
    sale('over', '2027-01-08T08:00+11:00', '2027-01-08T13:00+11:00'),
    sale('long over', '2027-01-08T08:00+11:00', '2027-01-08T09:41+11:00'),
    sale('dawn', '2027-01-10T00:30+11:00', '2027-01-10T09:00+11:00'),
    sale(
      'off',
      '2027-01-09T11:00+11:00',
      '2027-01-09T12:00+11:00',
      'cancelled',
    ),
    sale('afternoon', '2027-01-09T14:00+11:00', '2027-01-09T17:00+11:00'),
    sale('all week', '2027-01-04T08:00+11:00', '2027-01-10T17:00+11:00'),
  ];
  const rows = toAgenda(
    sortBy(events, ['starts_at']),
    new Date('2027-01-09T09:41+11:00'),
  );
  expect(
    rows.map(row => (row.heading ? `${row.heading}, ${row.detail}` : row.id)),
  ).toEqual([
    'Today, Saturday 9 January',
    'all week',
    'afternoon',
    'Tomorrow, Sunday 10 January',
    'dawn',
    'Saturday, 16 January',
    'later',
    'Ended, In the last 24 hours',
    'over',
  ]);
});

it('suggests 8 am on the coming Saturday, across a change of the clocks', () => {
  const clock = {
    now: () => new Date('2027-10-02T09:00+10:00'),
    timeZone: () => 'Australia/Sydney',
  };
  expect(blankEvent(clock)).toMatchObject({
    starts_at: '2027-10-08T21:00:00.000Z',
    ends_at: '2027-10-09T02:00:00.000Z',
  });
});
