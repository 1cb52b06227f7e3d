import fc from 'fast-check';
import {expect, it} from 'vitest';
import {expiryAs, statusAt} from '../../contract/itemLife';

const HOUR = 3_600_000;
const at = hours => new Date(hours * HOUR);

it('is expired from the very moment of its expiry, and only if it was active', () => {
  const item = {status: 'active', expires_at: at(72)};
  expect(statusAt(item, new Date(72 * HOUR - 1))).toBe('active');
  expect(statusAt(item, at(72))).toBe('expired');
  expect(statusAt({...item, status: 'taken'}, at(73))).toBe('taken');
});

it('gains no time, and never ends at once, however often the type changes', () => {
  const shareOfTimeLeft = fc.double({min: 0, max: 0.99, noNaN: true});
  fc.assert(
    fc.property(fc.array(shareOfTimeLeft), waits => {
      let item = {
        location_type: 'kerb',
        extended: false,
        created_at: at(0),
        expires_at: at(72),
      };
      let now = 0;
      for (const wait of waits) {
        now += Math.floor((+item.expires_at - now) * wait);
        const type = item.location_type === 'kerb' ? 'home' : 'kerb';
        item = {
          ...item,
          location_type: type,
          expires_at: expiryAs(type, item, new Date(now)),
        };

        expect(+item.expires_at).toBeGreaterThan(now);
        expect(+item.expires_at).toBeLessThanOrEqual(
          Math.min(
            14 * 24 * HOUR,
            type === 'kerb' ? now + 72 * HOUR : Infinity,
          ),
        );
      }
    }),
  );
});
