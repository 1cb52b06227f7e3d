import fc from 'fast-check';
import {expect, it} from 'vitest';
import {conditionSchema} from '../../contract/items';
import {RECENCY_HOURS} from '../../contract/nearby';
import {isPro, proChoiceIn, withinFreeLimits} from '../../contract/tiers';

const FREE = {
  radius_km: 10,
  categories: ['books'],
  conditions: [],
  recency_hours: null,
};

it('is Pro only while the expiry is ahead', () => {
  const now = new Date('2027-03-06T09:00:00Z');
  expect(isPro('2027-03-06T09:00:01Z', now)).toBe(true);
  expect(isPro(now, now)).toBe(false);
  expect(isPro(null, now)).toBe(false);
});

it('leaves free filters as they are', () => {
  expect(withinFreeLimits(FREE)).toEqual(FREE);
});

it('falls back from any filters to ones that the server allows a free user', () => {
  const anyFilters = fc.record({
    radius_km: fc.double({min: 1, max: 25, noNaN: true}),
    categories: fc.subarray(['books', 'plants', 'other']),
    conditions: fc.subarray(conditionSchema.options),
    recency_hours: fc.constantFrom(null, ...RECENCY_HOURS),
  });
  fc.assert(
    fc.property(
      anyFilters,
      filters => proChoiceIn(withinFreeLimits(filters)) === null,
    ),
  );
});
