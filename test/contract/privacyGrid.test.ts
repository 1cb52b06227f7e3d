import fc from 'fast-check';
import {expect, it} from 'vitest';
import {distanceMetres} from '../../contract/geo';
import {APPROXIMATE_RADIUS_M, snapToGrid} from '../../contract/privacyGrid';

const degrees = limit =>
  fc.integer({min: -limit * 1e7, max: limit * 1e7}).map(units => units / 1e7);
const anywhere = fc.record({lat: degrees(90), lng: degrees(180)});

it('keeps the true point inside the disc around its public point', () => {
  fc.assert(
    fc.property(fc.record({lat: degrees(89), lng: degrees(180)}), point => {
      const away = distanceMetres(point, snapToGrid(point));
      expect(away).toBeLessThan(APPROXIMATE_RADIUS_M);
    }),
    {numRuns: 2000},
  );
});

it('gives every point of a cell the same public point', () => {
  const nudge = fc.integer({min: -85, max: 85}).map(units => units / 1e5);
  fc.assert(
    fc.property(anywhere, nudge, nudge, (point, north, east) => {
      const centre = snapToGrid(point);
      const neighbour = {lat: centre.lat + north, lng: centre.lng + east};
      expect(snapToGrid(neighbour)).toEqual(centre);
    }),
    {numRuns: 2000},
  );
});
