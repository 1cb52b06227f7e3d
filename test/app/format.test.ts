import {addMinutes} from 'date-fns/addMinutes';
import {expect, it} from 'vitest';
import {formatDistance} from '../../app/format/distance';
import {formatAgo, formatTimeLeft, nearDayName} from '../../app/format/time';

const now = new Date('2027-01-09T12:30:00Z');

it.each([
  [0, false, '10 m'],
  [347, false, '350 m'],
  [996, false, '1 km'],
  [1240, false, '1.2 km'],
  [12_400, false, '12 km'],
  [20, true, 'About 100 m'],
  [632, true, 'About 600 m'],
])('writes %d m (approximate: %s) as %s', (metres, approximate, words) => {
  expect(formatDistance(metres, approximate)).toBe(words);
});

it.each([
  [-5, 'just now', '1 min'],
  [12, '12 min ago', '12 min'],
  [170, '2 h ago', '3 h'],
  [72 * 60 - 1, '2 days ago', '3 days'],
])('writes %d minutes as %s, or %s left', (minutes, ago, left) => {
  expect(formatAgo(addMinutes(now, -minutes), now)).toBe(ago);
  expect(formatTimeLeft(addMinutes(now, minutes), now)).toBe(left);
});

it('names days by the clocks of the zone', () => {
  const inAnHour = addMinutes(now, 60);
  expect(nearDayName('Australia/Sydney', inAnHour, now)).toBe('Tomorrow');
  expect(nearDayName('Australia/Perth', inAnHour, now)).toBe('Today');
});
