import fc from 'fast-check';
import {expect, it} from 'vitest';
import {boundsAround} from '../../contract/bounds';
import {anyPlace, between, travel} from '../support/globe';

it('boxes in every point of a circle, at the poles and across longitude 180', () => {
  const onOrInside = fc.oneof(fc.constant(1), between(0, 1));
  fc.assert(
    fc.property(
      anyPlace,
      between(1, 25),
      between(0, 360),
      onOrInside,
      (centre, radius_km, bearing, share) => {
        const {lat, lng} = travel(centre, bearing, radius_km * 1000 * share);
        const holding = boundsAround({...centre, radius_km}).filter(
          ({south, west, north, east}) =>
            lat >= south && lat <= north && lng >= west && lng <= east,
        );
        expect(holding).toHaveLength(1);
      },
    ),
    {numRuns: 5000},
  );
});
